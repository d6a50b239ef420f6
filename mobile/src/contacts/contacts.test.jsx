import { once } from 'node:events';
import { createServer } from 'node:http';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createStandInBilling } from '../../../dev/app/standIns/standInBilling';
import { renderApp, sampleServer } from '../../test/renderApp';

test('an invite link that names another server asks before using it', async () => {
  const path = `/join?code=ABC234&server=${encodeURIComponent(sampleServer.url)}`;
  await renderApp({ person: null, path, services: { defaultServerUrl: null } });
  fireEvent.press(await screen.findByText('Use this server'));
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(screen.getByText(sampleServer.url)).toBeOnTheScreen();
});

test('the server of an invite link never gets the session token', async () => {
  const authorizations = [];
  const otherServer = createServer((request, response) => {
    authorizations.push(request.headers.authorization);
    response.writeHead(404, { Connection: 'close' }).end();
  });
  await once(otherServer.listen(0, '127.0.0.1').unref(), 'listening');
  const server = encodeURIComponent(`http://127.0.0.1:${otherServer.address().port}`);
  await renderApp({ person: 'lucas', path: `/join?code=ABC234&server=${server}` });
  fireEvent.press(await screen.findByText('Use this server'));
  await screen.findByText('No Daybench server answers at this address.');
  otherServer.close();
  expect(authorizations).toEqual([undefined]);
});

test('a scanned invite link opens Join with its code', async () => {
  await renderApp({ person: 'lucas', path: '/scan' });
  await screen.findByText(/Point the camera/);
  const data = `daybench://join?server=${encodeURIComponent(sampleServer.url)}&code=ABC234`;
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  expect(await screen.findByDisplayValue('ABC234')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp({ person: 'lucas', path: '/scan' });
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('a plan can be bought when the entry point hands in a Billing', async () => {
  await renderApp({ person: 'camille', path: '/admin', services: { billing: createStandInBilling() } });
  fireEvent.press(await screen.findByText('Plan'));
  fireEvent.press(await screen.findByText('Choose Yearly'));
  expect(await screen.findByText('Current plan')).toBeOnTheScreen();
});
