import { mediaDevices, releaseStream } from './webrtcPlatform';

const CAMERA_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
const SCREEN_CONSTRAINTS = { frameRate: 8 };
// Browsers use the first name, and react-native-webrtc the second.
const DENIAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

function createCaptureError(device, code, cause) {
  return Object.assign(new Error(`Capture failed: device=${device} code=${code}`, { cause }), { code });
}

async function captureStream(device, facingMode) {
  if (!mediaDevices) throw createCaptureError(device, 'insecureContext');
  try {
    if (device === 'screen') return await mediaDevices.getDisplayMedia({ video: SCREEN_CONSTRAINTS });
    const constraints =
      device === 'camera' ? { video: { ...CAMERA_CONSTRAINTS, facingMode } } : { audio: true };
    return await mediaDevices.getUserMedia(constraints);
  } catch (error) {
    throw createCaptureError(
      device,
      DENIAL_ERROR_NAMES.includes(error.name) ? 'denied' : 'unavailable',
      error,
    );
  }
}

/** Owns the captured 'microphone', 'camera' and 'screen'. `onChange()` follows each change of the tracks. */
export function createLocalMedia({ onChange, onDeviceEnded }) {
  const streamsByDevice = new Map();
  const capturesByDevice = new Map();
  let facingMode = 'user';

  const getTrack = (device) => streamsByDevice.get(device)?.getTracks()[0] ?? null;

  async function openDevice(device) {
    if (streamsByDevice.has(device)) return;
    const capture = captureStream(device, facingMode);
    capturesByDevice.set(device, capture);
    const stream = await capture;
    // The device was closed while the permission prompt was open.
    if (capturesByDevice.get(device) !== capture) return releaseStream(stream);
    streamsByDevice.set(device, stream);
    getTrack(device).addEventListener('ended', () => {
      closeDevice(device);
      onDeviceEnded(device);
    });
    onChange();
  }

  function closeDevice(device) {
    const stream = streamsByDevice.get(device);
    capturesByDevice.delete(device);
    if (!stream) return;
    streamsByDevice.delete(device);
    onChange();
    releaseStream(stream);
  }

  /** Muting keeps the microphone open, so that unmuting is immediate. */
  async function setMute(isMuted) {
    if (isMuted) capturesByDevice.delete('microphone');
    else await openDevice('microphone');
    const track = getTrack('microphone');
    if (track) track.enabled = !isMuted;
  }

  async function flipCamera() {
    // Most phones cannot open both cameras at once.
    closeDevice('camera');
    facingMode = facingMode === 'user' ? 'environment' : 'user';
    await openDevice('camera');
  }

  function closeAllDevices() {
    for (const device of ['microphone', 'camera', 'screen']) closeDevice(device);
    facingMode = 'user';
  }

  /** A shared screen takes the place of the camera. */
  function getOutgoingMedia() {
    const videoDevice = streamsByDevice.has('screen') ? 'screen' : 'camera';
    return {
      tracks: { audio: getTrack('microphone'), video: getTrack(videoDevice) },
      videoDevice,
      isFrontCamera: videoDevice === 'camera' && facingMode === 'user',
    };
  }

  return {
    setDevice: async (device, isOn) => (isOn ? openDevice(device) : closeDevice(device)),
    setMute,
    flipCamera,
    closeAllDevices,
    getOutgoingMedia,
  };
}
