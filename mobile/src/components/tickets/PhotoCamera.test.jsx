import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function openCamera(permission) {
  useCameraPermissions.mockReturnValue([permission]);
  await renderApp({ person: 'lucas', path: '/tickets/new' });
  fireEvent.press(await screen.findByText('Add photos'));
  fireEvent.press(await screen.findByText('Take a photo'));
}

test('the shutter waits until the camera is ready', async () => {
  await openCamera({ granted: true });
  expect(await screen.findByLabelText('Shutter')).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'cameraReady');
  expect(screen.getByLabelText('Shutter')).toBeEnabled();
});

test('a denied camera offers the system settings', async () => {
  await openCamera({ granted: false });
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Platform.OS === 'android' ? startActivityAsync : Linking.openSettings).toHaveBeenCalledTimes(1);
});
