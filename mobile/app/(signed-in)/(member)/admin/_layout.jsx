import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../../../src/components/ui/MessageScreen';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AdminLayout() {
  const { t } = useTranslation();
  if (useEnterprise().role === 'admin') return <Stack screenOptions={{ headerShown: false }} />;
  return <MessageScreen title={t('admin.title')} icon="lock-outline" message={t('admin.adminsOnly')} />;
}
