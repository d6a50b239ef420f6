export const { MediaStream, RTCPeerConnection } = globalThis;
// Undefined on a page that is served over plain HTTP.
export const { mediaDevices } = navigator;

export const CAPABILITIES = {
  canShareScreen: Boolean(mediaDevices?.getDisplayMedia),
  canFlipCamera: matchMedia('(pointer: coarse)').matches,
  hasEarpiece: false,
};

export function releaseStream(stream) {
  for (const track of stream.getTracks()) track.stop();
}
