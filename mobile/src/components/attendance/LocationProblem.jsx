import { useTranslation } from 'react-i18next';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../device/systemSettings';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

function getMessageKey(status) {
  if (globalThis.isSecureContext === false) return 'location.needsHttps';
  if (status === 'unavailable') return 'location.unavailable';
  return CAN_OPEN_SETTINGS ? 'location.denied' : 'location.deniedInBrowser';
}

/** Explains a 'denied' or 'unavailable' position, and offers the way out. */
export function LocationProblem({ status, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" icon="map-marker-off-outline" message={t(getMessageKey(status))} />
      <Row minItemWidth={200}>
        {status === 'denied' && CAN_OPEN_SETTINGS && (
          <ActionButton label={t('common.openSettings')} onPress={openAppSettings} />
        )}
        <ActionButton variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </Row>
    </>
  );
}
