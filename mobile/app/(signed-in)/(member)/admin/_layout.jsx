import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../../../src/components/ui/MessageScreen';
import { ScreenStack } from '../../../../src/navigation/ScreenStack';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AdminLayout() {
  const { t } = useTranslation();
  if (useEnterprise().role === 'admin') return <ScreenStack />;
  return <MessageScreen title={t('admin.title')} icon="lock-outline" message={t('admin.adminsOnly')} />;
}
