import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { createEchoRealtime } from '../../../test/echoRealtime';
import { renderApp, sampleServer } from '../../../test/renderApp';
import { createMeeting } from '../../api/meetingApi';
import { useDeviceStore } from '../../device/deviceStore';
import { openCallScreen } from '../../meetings/useStartCall';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const groupScreen = sampleServer.screens.find(({ name }) => name === 'chat-group');

/** Resolves with the spy of a socket that never acknowledges a frame. */
async function renderGroupChat(person = groupScreen.person) {
  const realtime = { ...createEchoRealtime(), send: jest.fn(() => new Promise(() => {})) };
  await renderApp({ path: groupScreen.path, person, services: { realtime } });
  await screen.findByText(groupScreen.expectedText);
  return realtime.send;
}

/** Gives the list and the row of `text` the layout that a phone would report. */
function showRow(text) {
  const buildEvent = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  const list = screen.getByTestId('message-list');
  fireEvent(list, 'layout', buildEvent(700));
  fireEvent(list, 'contentSizeChange', 390, 700);
  fireEvent(screen.getByText(text), 'layout', buildEvent(80));
}

test('a visible message is read only once the app is in the foreground', async () => {
  const sendFrame = await renderGroupChat('oliver');
  act(() => useDeviceStore.setState({ isForeground: false }));
  showRow(groupScreen.expectedText);
  expect(sendFrame).not.toHaveBeenCalled();
  act(() => useDeviceStore.setState({ isForeground: true }));
  expect(sendFrame).toHaveBeenCalledWith('message.read', expect.anything());
});

test('an own message shows with a clock before the server has it', async () => {
  await renderGroupChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
});

test('the members sheet lists the group', async () => {
  await renderGroupChat();
  fireEvent.press(screen.getByLabelText('Members'));
  expect(await screen.findByLabelText('Remove Oliver Hughes')).toBeOnTheScreen();
});

test('a denied microphone offers the settings', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await renderGroupChat();
  fireEvent.press(screen.getByLabelText('Record a voice message'));
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Cancel'));
});

/** Resolves with the recorder. */
async function startRecording() {
  const recorder = {
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: 1000 }),
  };
  useAudioRecorder.mockReturnValue(recorder);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  await renderGroupChat();
  fireEvent.press(screen.getByLabelText('Record a voice message'));
  await waitFor(() => expect(recorder.record).toHaveBeenCalled());
  return recorder;
}

test('discarding a recording releases the microphone', async () => {
  const recorder = await startRecording();
  fireEvent.press(screen.getByLabelText('Discard the recording'));
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('joining a call takes the microphone from a recording', async () => {
  const recorder = await startRecording();
  const meeting = await createMeeting(null, { title: 'Site check', mode: 'voice' });
  act(() => openCallScreen(meeting.id));
  await waitFor(() => expect(recorder.stop).toHaveBeenCalledTimes(1));
});
