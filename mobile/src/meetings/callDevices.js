import { isRefusal } from '../api/httpClient';
import { setDeviceError, useCallStore } from './callStore';

/** Switches the devices of a call, and keeps the store and the server in step. `isActive()` is false once it closed. */
export function createCallDevices({ meetingClient, realtime }, isActive) {
  const switchByDevice = {
    microphone: (isOn) => meetingClient.setMute(!isOn),
    camera: (isOn) => meetingClient.setCamera(isOn),
    screen: (isOn) => meetingClient.setScreenShare(isOn),
  };
  const pendingDevices = new Set();

  /** Rejects only when the server refuses. After a lost connection, reportAllDevices repeats the report. */
  async function reportDevice(device) {
    const { devices, serverStatus } = useCallStore.getState();
    if (serverStatus !== 'connected') return;
    try {
      await realtime.send('call.device', { device, isOn: devices[device] });
    } catch (error) {
      if (isRefusal(error) && devices[device]) throw error;
    }
  }

  async function applyDevice(device, isOn) {
    await switchByDevice[device](isOn);
    if (!isActive()) return;
    useCallStore.setState(({ devices }) => ({ devices: { ...devices, [device]: isOn } }));
    await reportDevice(device);
  }

  async function handleDeviceError(device, error) {
    if (!isActive()) return;
    const isPickerDismissed = device === 'screen' && error.code === 'denied';
    if (!isPickerDismissed) setDeviceError(device, error);
    await applyDevice(device, false);
  }

  /** Ignores `operation` while an earlier one on `device` is pending, such as a permission prompt. */
  async function runDeviceOperation(device, operation) {
    if (!isActive() || pendingDevices.has(device)) return;
    pendingDevices.add(device);
    setDeviceError(device, null);
    await operation().catch((error) => handleDeviceError(device, error));
    pendingDevices.delete(device);
  }

  async function setDevice(device, isOn) {
    // Switching off is never deferred or ignored.
    if (isOn) await runDeviceOperation(device, () => applyDevice(device, true));
    else await applyDevice(device, false);
  }

  function reportAllDevices() {
    for (const device of Object.keys(switchByDevice))
      reportDevice(device).catch((error) => handleDeviceError(device, error));
  }

  async function setSpeaker(isSpeakerOn) {
    try {
      await meetingClient.setSpeaker(isSpeakerOn);
      useCallStore.setState({ isSpeakerOn });
    } catch {
      setDeviceError('speaker', { code: 'unavailable' });
    }
  }

  return {
    setDevice,
    setSpeaker,
    flipCamera: () => runDeviceOperation('camera', () => meetingClient.flipCamera()),
    reportAllDevices,
  };
}
