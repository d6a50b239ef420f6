import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { TicketRow } from './TicketRow';

const MAX_ROW_COUNT = 3;

const isWaitingOnCustomer = ({ status }) => status === 'quoted' || status === 'awaiting_confirm';

export function ActiveTicketsPanel({ tickets }) {
  const { t } = useTranslation();
  const shownTickets = [
    ...tickets.filter(isWaitingOnCustomer),
    ...tickets.filter((ticket) => !isWaitingOnCustomer(ticket)),
  ].slice(0, MAX_ROW_COUNT);
  return (
    <Panel isList title={tickets.length > 0 && t('itHome.activeTickets')}>
      {shownTickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} onPress={() => router.push(`/tickets/${ticket.id}`)} />
      ))}
      <ListRow
        icon="receipt-text-outline"
        title={t('itHome.allOrders')}
        subtitle={tickets.length === 0 && t('itHome.noActiveTickets')}
        onPress={() => router.push('/orders?view=all')}
      />
    </Panel>
  );
}
