import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** A web page cannot open the browser's permission settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function openAppSettings() {
  if (Platform.OS !== 'android') return openSettings();
  return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${applicationId}`,
  });
}
