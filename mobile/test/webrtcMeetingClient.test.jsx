import { createWebrtcMeetingClient } from '@daybench/adapters/meetings/webrtcMeetingClient';
import { setAudioModeAsync } from 'expo-audio';
import { mediaDevices } from 'react-native-webrtc';
import { createEchoRealtime } from './echoRealtime';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

const createClient = () => createWebrtcMeetingClient(createEchoRealtime());

function mockNextStream() {
  const track = { addEventListener: () => {} };
  const stream = { getTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValueOnce(stream);
  return stream;
}

test('turning the camera off releases its native stream', async () => {
  const client = createClient();
  const stream = mockNextStream();
  await client.setCamera(true);
  await client.setCamera(false);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('a microphone that is granted after leaving is released', async () => {
  const client = createClient();
  const stream = mockNextStream();
  const unmuting = client.setMute(false);
  client.leave();
  await unmuting;
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('a refused permission is reported as denied', async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError', message: 'Permission denied.' });
  await expect(createClient().setCamera(true)).rejects.toMatchObject({ code: 'denied' });
});

test('flipping opens the rear camera', async () => {
  mockNextStream();
  await createClient().flipCamera();
  expect(mediaDevices.getUserMedia.mock.lastCall).toMatchObject([{ video: { facingMode: 'environment' } }]);
});

test('switching the speaker off routes sound to the earpiece', async () => {
  await createClient().setSpeaker(false);
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { allowsRecording: true, shouldRouteThroughEarpiece: true },
  ]);
});
