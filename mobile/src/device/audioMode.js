import { setAudioModeAsync } from 'expo-audio';

// Each call replaces the whole mode, and on iOS a mode without `allowsRecording` stops a running recorder.
let isRecording = false;

/** Prepares for a sound. One that the user asked for `playsInSilentMode`, and a ringtone does not. */
export function setPlaybackMode({ playsInSilentMode }) {
  return setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: playsInSilentMode || isRecording,
  });
}

export function setRecordingMode(isOn) {
  isRecording = isOn;
  return setPlaybackMode({ playsInSilentMode: true });
}
