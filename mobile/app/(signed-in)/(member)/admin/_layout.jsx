import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../src/components/ui/EmptyState';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AdminLayout() {
  const { t } = useTranslation();
  if (useEnterprise().role === 'admin') return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen title={t('admin.title')}>
      <ScrollContent>
        <EmptyState icon="lock-outline" message={t('admin.adminsOnly')} />
      </ScrollContent>
    </Screen>
  );
}
