import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { prepareQrDecoder } from './qrDecoder';

async function requestCameraStatus() {
  if (globalThis.isSecureContext === false) return 'needsHttps';
  try {
    const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrDecoder()]);
    return granted ? 'ready' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the camera on mount. `status` is 'asking', 'ready', 'denied', 'needsHttps' or 'unavailable'. */
export function useCameraAccess() {
  const [status, setStatus] = useState('asking');

  useEffect(() => {
    if (status === 'asking') requestCameraStatus().then(setStatus);
  }, [status]);

  return { status, retry: () => setStatus('asking'), markUnavailable: () => setStatus('unavailable') };
}
