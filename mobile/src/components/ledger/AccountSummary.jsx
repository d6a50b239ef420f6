import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { useProvider } from '../../provider/providerResources';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { FundingActions } from './FundingActions';
import { PaymentInstructions } from './PaymentInstructions';

export function AccountSummary({ account }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const provider = useProvider().data?.provider;
  const { balanceCents, heldCents, creditLimitCents, currency } = account;
  const availableCents = Math.max(0, balanceCents + creditLimitCents);
  const isProviderAdmin = provider?.role === 'admin';

  return (
    <Panel>
      <View>
        <AppText tone="neutral">{t(balanceCents < 0 ? 'ledger.balanceOwed' : 'ledger.balance')}</AppText>
        <AppText variant="displaySmall">{formatMoney(balanceCents, currency)}</AppText>
      </View>
      <Row minItemWidth={96}>
        <DetailItem label={t('ledger.held')} value={formatMoney(heldCents, currency)} />
        <DetailItem label={t('ledger.creditLimit')} value={formatMoney(creditLimitCents, currency)} />
        <DetailItem label={t('ledger.available')} value={formatMoney(availableCents, currency)} />
      </Row>
      {isProviderAdmin && (
        <FundingActions account={account} defaultLimitCents={provider.defaultCreditLimitCents} />
      )}
      {provider && !isProviderAdmin && <PaymentInstructions provider={provider} />}
    </Panel>
  );
}
