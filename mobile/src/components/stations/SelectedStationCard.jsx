import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openDirections } from '../../stations/directions';
import { SPACING } from '../../theme/tokens';
import { openTicketForm } from '../../tickets/openTicketForm';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StationRow } from './StationRow';

export function SelectedStationCard({ station, now }) {
  const { t } = useTranslation();

  const createTicket = () => openTicketForm({ stationId: station.id, stationName: station.name });
  return (
    <Panel isList>
      <StationRow station={station} now={now} />
      <Row minItemWidth={130} style={styles.actions}>
        <ActionButton
          variant="secondary"
          label={t('stations.directions')}
          onPress={() => openDirections(station)}
        />
        <ActionButton label={t('stations.newTicket')} onPress={createTicket} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { padding: SPACING.sm },
});
