import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../../../src/components/ledger/AccountScreen';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function CompanyAccountScreen() {
  const { t } = useTranslation();
  return <AccountScreen title={t('ledger.companyAccount')} enterpriseId={useEnterprise().id} />;
}
