import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TicketForm } from '../../../../src/components/tickets/TicketForm';
import { Screen } from '../../../../src/components/ui/Screen';

export default function NewTicketScreen() {
  const { t } = useTranslation();
  const prefill = useLocalSearchParams();
  return (
    <Screen title={t('tickets.new')}>
      <TicketForm prefill={prefill} onCreated={({ id }) => router.replace(`/tickets/${id}`)} />
    </Screen>
  );
}
