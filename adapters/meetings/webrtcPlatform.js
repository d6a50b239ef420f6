export { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';

export const CAPABILITIES = { canShareScreen: false, canFlipCamera: true, hasEarpiece: true };

/** In react-native-webrtc, `track.stop()` only disables a track. `release()` frees the device. */
export function releaseStream(stream) {
  stream.release();
}
