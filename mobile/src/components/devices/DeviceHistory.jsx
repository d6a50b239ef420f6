import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeviceHistory } from '../../devices/deviceResources';
import { AlertRow } from '../alerts/AlertRow';
import { TicketRow } from '../tickets/TicketRow';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ResourceView } from '../ui/ResourceView';

export function DeviceHistory({ deviceId }) {
  const { t } = useTranslation();
  const history = useDeviceHistory(deviceId);
  return (
    <ResourceView resource={history}>
      {({ alerts, tickets }) => (
        <>
          <Panel isList title={t('devices.tickets')}>
            {tickets.length === 0 && <ListRow title={t('devices.noTickets')} tone="neutral" />}
            {tickets.map((ticket) => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                onPress={() => router.push(`/tickets/${ticket.id}`)}
              />
            ))}
          </Panel>
          <Panel isList title={t('devices.alerts')}>
            {alerts.length === 0 && <ListRow title={t('devices.noAlerts')} tone="neutral" />}
            {alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </Panel>
        </>
      )}
    </ResourceView>
  );
}
