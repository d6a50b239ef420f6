import { Asset } from 'expo-asset';

/** Rings until the returned function is called. */
export function startRingtone() {
  const audio = new Audio(Asset.fromModule(require('../../assets/sounds/ringtone.mp3')).uri);
  audio.loop = true;
  // A browser refuses sound before the first click on the page. The dialog still shows.
  audio.play().catch(() => {});
  return () => audio.pause();
}
