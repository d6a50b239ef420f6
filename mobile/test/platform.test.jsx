import { fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { renderApp, sampleServer } from './renderApp';

test("Sign-in asks for the server's address when the build has none", async () => {
  await renderApp({ person: null, path: '/sign-in', services: { defaultServerUrl: null } });
  fireEvent.changeText(await screen.findByLabelText('Server address'), ` ${sampleServer.url}/sign-in `);
  fireEvent.press(screen.getByText('Connect'));
  expect(await screen.findByText(sampleServer.url)).toBeOnTheScreen();
});

test('denied location offers the system settings', async () => {
  const location = { getCurrentPosition: async () => ({ status: 'denied' }) };
  await renderApp({ person: 'lucas', path: '/punch', services: { location } });
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Platform.OS === 'android' ? startActivityAsync : Linking.openSettings).toHaveBeenCalledTimes(1);
});
