import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueueList } from '../../../../src/components/provider/QueueList';
import { TicketBrowser } from '../../../../src/components/tickets/TicketBrowser';
import { Screen } from '../../../../src/components/ui/Screen';

export default function QueueScreen() {
  const { t } = useTranslation();
  const { view } = useLocalSearchParams();
  return (
    <Screen isFullWidth title={t('desk.queue')}>
      <TicketBrowser renderList={(selection) => <QueueList initialView={view} {...selection} />} />
    </Screen>
  );
}
