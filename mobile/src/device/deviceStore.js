import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getDeviceTimeZone } from '../i18n/deviceLocale';

export const useDeviceStore = create(() => ({
  isOnline: true,
  isForeground: AppState.currentState !== 'background',
  timeZone: getDeviceTimeZone(),
}));

// `isInternetReachable` is ignored, because the server may be on a network without internet access.
function applyNetworkState({ isConnected }) {
  useDeviceStore.setState({ isOnline: isConnected !== false });
}

/** Keeps the store current, and returns the function that stops doing so. */
export function watchDeviceState() {
  getNetworkStateAsync().then(applyNetworkState);
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    useDeviceStore.setState({ isForeground: appState === 'active', timeZone: getDeviceTimeZone() });
    // A suspended app receives no network events.
    getNetworkStateAsync().then(applyNetworkState);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
