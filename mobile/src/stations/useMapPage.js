import { useAssets } from 'expo-asset';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { PALETTES } from '../theme/tokens';

const MAP_PAGE_ASSET = require('../../assets/generated/stationMap.html');

/** The app's side of the map page's protocol; see mobile/map/mapPage.js. */
export function useMapPage({ stations, selectedId, position, onSelect }) {
  const { t, i18n } = useTranslation();
  const isDark = useTheme().dark;
  const [assets] = useAssets(MAP_PAGE_ASSET);
  // The system can reload a WebView at any time, after which the state must be sent again.
  const [loadCount, setLoadCount] = useState(0);

  const pageState = useMemo(() => {
    const zoomTitles = { zoomInTitle: t('stations.zoomIn'), zoomOutTitle: t('stations.zoomOut') };
    const colors = PALETTES[isDark ? 'dark' : 'light'];
    return loadCount > 0
      ? { stations, selectedId, position, locale: i18n.language, isDark, colors, zoomTitles }
      : null;
  }, [loadCount, stations, selectedId, position, isDark, i18n.language, t]);

  function handlePageMessage({ type, stationId }) {
    if (type === 'ready') setLoadCount((count) => count + 1);
    if (type === 'select') onSelect(stationId);
  }

  return { pageUri: assets?.[0].localUri, pageState, handlePageMessage };
}
