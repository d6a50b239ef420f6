import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';

export function PaymentInstructions({ provider }) {
  const { t } = useTranslation();
  return (
    <DetailItem label={t('ledger.howToPay')}>
      <AppText selectable>
        {provider.paymentInstructions || t('ledger.askProvider', { name: provider.name })}
      </AppText>
    </DetailItem>
  );
}
