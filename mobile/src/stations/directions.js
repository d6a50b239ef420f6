import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the destination to the device's own map. A desktop browser has none, so it opens OpenStreetMap. */
export async function openDirections({ lat, lng }) {
  if (Platform.OS === 'ios') return openURL(`https://maps.apple.com/?daddr=${lat},${lng}`);
  if (Platform.OS === 'android') return openURL(`geo:${lat},${lng}?q=${lat},${lng}`);
  // expo-linking would replace the app's own tab.
  window.open(`https://www.openstreetmap.org/directions?to=${lat},${lng}`, '_blank', 'noopener,noreferrer');
}
