import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OrderList } from '../../../src/components/tickets/OrderList';
import { TicketBrowser } from '../../../src/components/tickets/TicketBrowser';
import { IconAction } from '../../../src/components/ui/IconAction';
import { Screen } from '../../../src/components/ui/Screen';

export default function OrdersScreen() {
  const { t } = useTranslation();
  const { view } = useLocalSearchParams();
  const createAction = (
    <IconAction isFilled icon="plus" label={t('tickets.new')} onPress={() => router.push('/tickets/new')} />
  );
  return (
    <Screen isFullWidth title={t('orders.title')} actions={createAction}>
      <TicketBrowser renderList={(selection) => <OrderList initialView={view} {...selection} />} />
    </Screen>
  );
}
