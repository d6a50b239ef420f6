import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../navigation/useIsWide';
import { SplitView } from '../ui/SplitView';
import { TicketDetail } from './TicketDetail';

/** A list of tickets, `renderList({ selectedId, onSelect })`, with the selected one beside it on a wide screen. */
export function TicketBrowser({ renderList }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState(null);
  const onSelect = isWide ? setSelectedId : (ticketId) => router.push(`/tickets/${ticketId}`);
  return (
    <SplitView
      list={renderList({ selectedId, onSelect })}
      detail={selectedId && <TicketDetail key={selectedId} ticketId={selectedId} />}
      emptyDetail={{ icon: 'ticket-outline', message: t('tickets.chooseOne') }}
    />
  );
}
