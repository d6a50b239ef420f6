import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

const VIBRATION_PATTERN_MS = [0, 800, 1800];

/** Rings and vibrates until the returned function is called. */
export function startRingtone() {
  // By default, iOS deactivates the audio session on pause, which would silence the call that follows.
  const player = createAudioPlayer(require('../../assets/sounds/ringtone.mp3'), {
    keepAudioSessionActive: true,
  });
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
  };
}
