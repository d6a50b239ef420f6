import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { startRingtone } from '../meetings/ringtone';
import { setPlaybackMode, setRecordingMode } from './audioMode';

afterEach(() => setRecordingMode(false));

test('a ringtone obeys silent mode after a voice message has overridden it', async () => {
  createAudioPlayer.mockReturnValueOnce({ pause: () => {}, remove: () => {} });
  await setPlaybackMode({ playsInSilentMode: true });
  const stopRingtone = startRingtone();
  stopRingtone();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: false }]);
});

test('playing a sound does not stop a recording', async () => {
  await setRecordingMode(true);
  await setPlaybackMode({ playsInSilentMode: true });
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: true }]);
});
