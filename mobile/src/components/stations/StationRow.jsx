import { isStationOpen } from '@daybench/rules/stations/openingHours';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/formatDistance';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function StationRow({ station, now, onPress }) {
  const { t } = useTranslation();
  const isOpen = isStationOpen(station, now);
  return (
    <ListRow
      title={station.name}
      subtitle={station.services.join(' · ')}
      value={station.distanceM === undefined ? undefined : formatDistance(station.distanceM, t)}
      trailing={null}
      onPress={onPress}
    >
      <Row>
        <StatusTag
          tone={isOpen ? 'success' : 'neutral'}
          label={t(isOpen ? 'stations.open' : 'stations.closed')}
        />
        <AppText variant="bodySmall" tone="neutral">
          {station.hours}
        </AppText>
      </Row>
    </ListRow>
  );
}
