import { useIsFocused } from 'expo-router';
import { useDeviceStore } from '../device/deviceStore';

/** True while the calling screen is the one shown, with the app in the foreground. */
export function useIsOnScreen() {
  const isForeground = useDeviceStore((state) => state.isForeground);
  return useIsFocused() && isForeground;
}
