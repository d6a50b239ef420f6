import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterprise } from '../../session/sessionStore';
import { useTickets } from '../../tickets/ticketResources';
import { ResourceList } from '../ui/ResourceList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { TicketRow } from './TicketRow';

const VIEWS = ['mine', 'all'];

export function OrderList({ initialView, selectedId, onSelect }) {
  const { t } = useTranslation();
  const isAdmin = useEnterprise().role === 'admin';
  const [view, setView] = useState(initialView === 'all' ? 'all' : 'mine');
  const tickets = useTickets(view);
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`orders.views.${value}`) }));
  return (
    <>
      {isAdmin && <SegmentedTabs options={viewOptions} value={view} onChange={setView} />}
      <ResourceList
        key={view}
        resource={tickets}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            isSelected={ticket.id === selectedId}
            onPress={() => onSelect(ticket.id)}
          />
        )}
        empty={{
          icon: 'receipt-text-outline',
          message: t('orders.empty'),
          actionLabel: t('tickets.new'),
          onAction: () => router.push('/tickets/new'),
        }}
      />
    </>
  );
}
