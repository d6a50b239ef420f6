import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { setPlaybackMode } from '../device/audioMode';

const VIBRATION_PATTERN_MS = [0, 800, 1800];

/** Vibrates, and rings unless the phone is silenced, until the returned function is called. */
export function startRingtone() {
  // By default, iOS deactivates the audio session on pause, which would silence the call that follows.
  const player = createAudioPlayer(require('../../assets/sounds/ringtone.mp3'), {
    keepAudioSessionActive: true,
  });
  player.loop = true;
  let isRinging = true;
  // If the mode cannot be set, the phone only vibrates.
  setPlaybackMode({ playsInSilentMode: false }).then(
    () => isRinging && player.play(),
    () => {},
  );
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    isRinging = false;
    Vibration.cancel();
    player.pause();
    player.remove();
  };
}
