import { Platform } from 'react-native';
import { openLink } from '../device/openLink';
import { i18n } from '../i18n/i18n';

/** Hands the destination to the device's own map. A desktop browser has none, so it opens OpenStreetMap. */
export function openDirections({ lat, lng }) {
  return openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
      web: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
    }),
    i18n.t('stations.noMapApp'),
  );
}
