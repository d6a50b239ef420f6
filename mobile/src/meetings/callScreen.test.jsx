import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createStandInMeetingClient } from '../../../dev/app/standIns/standInMeetingClient';
import { renderApp } from '../../test/renderApp';
import { createMeeting } from '../api/meetingApi';
import { endSession } from '../session/sessionLifecycle';
import { openCallScreen } from './useStartCall';

async function renderCall(mode, clientOverrides) {
  const meetingClient = {
    ...createStandInMeetingClient(() => null),
    setSpeaker: jest.fn(),
    leave: jest.fn(),
    ...clientOverrides,
  };
  await renderApp({ person: 'oliver', path: '/meetings', services: { meetingClient } });
  await screen.findByText('Upcoming');
  const meeting = await createMeeting(null, { title: 'Site check', mode });
  act(() => openCallScreen(meeting.id));
  await screen.findByText('Nobody else is here.');
  return meetingClient;
}

test('a voice call starts on the earpiece, and Speaker moves it to the loudspeaker', async () => {
  const meetingClient = await renderCall('voice');
  fireEvent.press(screen.getByRole('switch', { name: 'Speaker', checked: false }));
  await screen.findByRole('switch', { name: 'Speaker', checked: true });
  expect(meetingClient.setSpeaker.mock.calls).toEqual([[false], [true]]);
});

test('a denied microphone offers the settings', async () => {
  async function setMute(isMuted) {
    if (!isMuted) throw Object.assign(new Error('Permission denied'), { code: 'denied' });
  }
  await renderCall('video', { setMute });
  expect(screen.getByText(/the microphone is blocked/)).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('going back minimises the call', async () => {
  const meetingClient = await renderCall('video');
  act(() => router.back());
  expect(await screen.findByText('Return to the call')).toBeOnTheScreen();
  expect(meetingClient.leave).not.toHaveBeenCalled();
});

test('signing out releases the devices', async () => {
  const meetingClient = await renderCall('video');
  await act(() => endSession({ isExpired: true }));
  await waitFor(() => expect(meetingClient.leave).toHaveBeenCalledTimes(1));
});
