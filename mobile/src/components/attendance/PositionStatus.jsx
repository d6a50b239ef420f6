import { checkGeofence } from '@daybench/rules/attendance/geofence';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/formatDistance';
import { Notice } from '../ui/Notice';
import { LocationProblem } from './LocationProblem';

export function PositionStatus({ position, geofence, onRetry }) {
  const { t } = useTranslation();
  if (position.status === 'locating')
    return <Notice icon="crosshairs-gps" message={t('location.locating')} />;
  if (position.status !== 'located') return <LocationProblem status={position.status} onRetry={onRetry} />;
  if (!geofence) return <Notice icon="map-marker-outline" message={t('punch.noOffice')} />;

  const { inFence, distanceM } = checkGeofence(geofence, position);
  const distance = formatDistance(distanceM, t);
  if (inFence)
    return (
      <Notice tone="success" icon="map-marker-check-outline" message={t('punch.inside', { distance })} />
    );
  return (
    <Notice
      tone="warning"
      icon="map-marker-distance"
      message={t('punch.outside', { distance })}
      actionLabel={t('location.update')}
      onAction={onRetry}
    />
  );
}
