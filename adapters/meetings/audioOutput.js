import { setAudioModeAsync } from 'expo-audio';

const CALL_MODE = {
  playsInSilentMode: true,
  allowsRecording: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};
const IDLE_MODE = { playsInSilentMode: true, allowsRecording: false, shouldRouteThroughEarpiece: false };

/** react-native-webrtc plays remote audio by itself, but cannot route it. expo-audio sets the system's route. */
export function createAudioOutput() {
  let isSpeakerOn = true;

  const applyRoute = () => setAudioModeAsync({ ...CALL_MODE, shouldRouteThroughEarpiece: !isSpeakerOn });

  function setSpeaker(isOn) {
    isSpeakerOn = isOn;
    return applyRoute();
  }

  /** On iOS, WebRTC resets the audio session's options when playback starts, so the route is applied again. */
  function setTracks(tracks) {
    if (tracks.length > 0) applyRoute().catch(console.warn);
  }

  return { setSpeaker, setTracks, release: () => setAudioModeAsync(IDLE_MODE).catch(console.warn) };
}
