import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowAmount } from '../../../../../src/components/ledger/RowAmount';
import { ListRow } from '../../../../../src/components/ui/ListRow';
import { ResourceList } from '../../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../../src/components/ui/Screen';
import { SearchField } from '../../../../../src/components/ui/SearchField';
import { useFormatter } from '../../../../../src/i18n/useFormatter';
import { useCustomers } from '../../../../../src/provider/providerResources';

export default function CustomersScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const customers = useCustomers(searchText);

  function renderAccount({ enterpriseId, name, balanceCents, heldCents, currency }) {
    const isOwing = balanceCents < 0;
    return (
      <ListRow
        title={name}
        subtitle={t('ledger.heldAmount', { amount: formatMoney(heldCents, currency) })}
        trailing={
          <RowAmount
            amount={formatMoney(balanceCents, currency)}
            tone={isOwing ? 'warning' : undefined}
            caption={t('ledger.balance')}
          />
        }
        onPress={() => router.push(`/desk/customers/${enterpriseId}`)}
      />
    );
  }

  return (
    <Screen title={t('desk.customers')}>
      <ResourceList
        resource={customers}
        header={<SearchField value={searchText} onChange={setSearchText} />}
        getKey={(account) => account.enterpriseId}
        renderItem={renderAccount}
        empty={{ icon: 'domain', message: t('desk.noCustomers') }}
      />
    </Screen>
  );
}
