import { act, fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { BackHandler, Linking, Platform } from 'react-native';
import { endSession } from '../src/session/sessionLifecycle';
import { renderApp, sampleServer } from './renderApp';

test("Sign-in asks for the server's address when the build has none", async () => {
  await renderApp({ person: null, path: '/sign-in', services: { defaultServerUrl: null } });
  fireEvent.changeText(await screen.findByLabelText('Server address'), ` ${sampleServer.url}/sign-in `);
  fireEvent.press(screen.getByText('Connect'));
  expect(await screen.findByText(sampleServer.url)).toBeOnTheScreen();
});

test('the password form leads back to the code form, by the back button on Android', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ person: null, path: '/sign-in' });
  fireEvent.press(await screen.findByText('Use a password'));
  if (Platform.OS === 'android') await act(async () => addBackListener.mock.lastCall[1]());
  else fireEvent.press(screen.getByText(/^Use a .*code/));
  expect(screen.getByText('Send code')).toBeOnTheScreen();
});

test('an open question closes when the session expires', async () => {
  await renderApp({ person: 'lucas', path: '/delete-account' });
  fireEvent.press(await screen.findByText('Delete my account'));
  await screen.findByText('Cancel');
  await act(() => endSession({ isExpired: true }));
  expect(screen.queryByText('Cancel')).not.toBeOnTheScreen();
});

test('denied location offers the system settings', async () => {
  const location = { getCurrentPosition: async () => ({ status: 'denied' }) };
  await renderApp({ person: 'lucas', path: '/punch', services: { location } });
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Platform.OS === 'android' ? startActivityAsync : Linking.openSettings).toHaveBeenCalledTimes(1);
});
