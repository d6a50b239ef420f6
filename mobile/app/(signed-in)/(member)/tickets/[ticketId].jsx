import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TicketDetail } from '../../../../src/components/tickets/TicketDetail';
import { Screen } from '../../../../src/components/ui/Screen';

export default function TicketScreen() {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams();
  return (
    <Screen title={t('tickets.title')}>
      <TicketDetail key={ticketId} ticketId={ticketId} />
    </Screen>
  );
}
