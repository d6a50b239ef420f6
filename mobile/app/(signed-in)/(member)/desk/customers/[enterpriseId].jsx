import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../../../../src/components/ledger/AccountScreen';

export default function CustomerAccountScreen() {
  const { t } = useTranslation();
  const { enterpriseId } = useLocalSearchParams();
  return <AccountScreen title={t('ledger.customerAccount')} enterpriseId={enterpriseId} />;
}
