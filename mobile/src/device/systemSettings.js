import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { confirmAction } from '../feedback/confirmation';
import { i18n } from '../i18n/i18n';

/** A web page cannot open the browser's permission settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function openAppSettings() {
  if (Platform.OS !== 'android') return openSettings();
  return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${applicationId}`,
  });
}

/** Explains a refused permission with `{ title, message }`, and opens the settings if the user agrees. */
export async function offerAppSettings(explanation) {
  if (await confirmAction({ ...explanation, confirmLabel: i18n.t('common.openSettings') }))
    await openAppSettings();
}
