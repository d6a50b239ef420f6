import { create } from 'zustand';

export const INITIAL_CALL_STATE = {
  meetingId: null,
  /** The controls of the running call, or null once it is closed. */
  session: null,
  /** 'joining', 'connected' or 'reconnecting'. */
  serverStatus: 'joining',
  mediaStatus: 'connecting',
  joinedAt: null,
  /** `{ reason }` or `{ error }`, once the call is closed. */
  outcome: null,
  participants: [],
  speech: { remoteUserIds: [], isLocalSpeaking: false },
  devices: { microphone: false, camera: false, screen: false },
  deviceErrors: {},
  isSpeakerOn: true,
};

/** The one call that this device is in. It outlives the call screen, so that people can use the app meanwhile. */
export const useCallStore = create(() => INITIAL_CALL_STATE);

export function setDeviceError(device, error) {
  useCallStore.setState(({ deviceErrors }) => ({ deviceErrors: { ...deviceErrors, [device]: error } }));
}
