import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens `url` outside the app. Rejects when the device has no app for its scheme. */
export async function openLink(url) {
  // On the web, expo-linking would replace the app's own tab with the page.
  if (Platform.OS === 'web' && /^https?:/i.test(url)) window.open(url, '_blank', 'noopener,noreferrer');
  else await openURL(url);
}
