import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deleteCredentials, loadCredentials, saveCredentials } from './credentialStorage';
import { usePreferenceStore } from './preferenceStore';
import { SIGNED_OUT_STATE, useSessionStore } from './sessionStore';
import { clearUserStorage } from './userStorage';

const sessionEndListeners = new Set();

/** Registers `listener({ isExpired })`, by which a module drops what it holds of the user. */
export function onSessionEnd(listener) {
  sessionEndListeners.add(listener);
  return () => {
    sessionEndListeners.delete(listener);
  };
}

function getBuildServerUrl() {
  return Platform.OS === 'web' ? window.location.origin : (Constants.expoConfig?.extra?.serverUrl ?? null);
}

/** Reads the device only, so that starting offline keeps the session. */
export async function restoreSession(defaultServerUrl = getBuildServerUrl()) {
  const [credentials] = await Promise.all([
    // An unreadable keychain entry, as after a device restore, counts as signed out.
    loadCredentials().catch(() => null),
    usePreferenceStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstall, so credentials without a stored user are stale.
  const isSignedIn = credentials && useSessionStore.getState().user;
  const signedOutState = {
    ...SIGNED_OUT_STATE,
    serverUrl: usePreferenceStore.getState().serverUrl ?? defaultServerUrl,
  };
  useSessionStore.setState({ ...(isSignedIn ? credentials : signedOutState), isRestored: true });
}

/** Only while signed out, because a token may go only to the server that issued it. */
export function setServerUrl(serverUrl) {
  if (useSessionStore.getState().token) throw new Error('serverUrl cannot change during a session');
  usePreferenceStore.setState({ serverUrl });
  useSessionStore.setState({ serverUrl });
}

export async function startSession({ token, user }) {
  const { serverUrl } = useSessionStore.getState();
  await clearUserStorage({ serverUrl, user });
  await saveCredentials({ serverUrl, token });
  useSessionStore.setState({ ...SIGNED_OUT_STATE, token, user });
}

/** `isExpired` is true after a 401, which keeps the user's unsent messages. */
export async function endSession({ isExpired }) {
  const { token, serverUrl, user } = useSessionStore.getState();
  if (!token) return;
  const listeners = [...sessionEndListeners];
  useSessionStore.setState(SIGNED_OUT_STATE);
  await Promise.allSettled(listeners.map(async (listener) => listener({ isExpired })));
  await Promise.all([deleteCredentials(), clearUserStorage(isExpired ? { serverUrl, user } : null)]);
}
