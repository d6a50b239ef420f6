import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';

/** Opens `url` outside the app, or shows `failureMessage` when the device has no app for its scheme. */
export function openLink(url, failureMessage = i18n.t('contacts.noAppForLink')) {
  // On the web, expo-linking would replace the app's own tab with the page.
  if (Platform.OS === 'web' && /^https?:/i.test(url)) window.open(url, '_blank', 'noopener,noreferrer');
  else openURL(url).catch(() => showErrorToast(failureMessage));
}
