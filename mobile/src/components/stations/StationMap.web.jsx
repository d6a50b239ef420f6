import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapPage } from '../../stations/useMapPage';
import { LoadingState } from '../ui/LoadingState';

export function StationMap(props) {
  const { t } = useTranslation();
  const frameRef = useRef(null);
  const { pageUri, pageState, handlePageMessage } = useMapPage(props);
  const handleMessage = useEffectEvent((event) => {
    if (event.source === frameRef.current?.contentWindow) handlePageMessage(event.data);
  });

  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  useEffect(() => {
    // A sandboxed frame has an opaque origin, which only '*' matches.
    if (pageState) frameRef.current.contentWindow.postMessage(pageState, '*');
  }, [pageState]);

  if (!pageUri) return <LoadingState />;
  return (
    <iframe
      ref={frameRef}
      title={t('stations.map')}
      src={pageUri}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  );
}
