import { useTranslation } from 'react-i18next';
import { ProviderSettingsForm } from '../../../../src/components/provider/ProviderSettingsForm';
import { EmptyState } from '../../../../src/components/ui/EmptyState';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useProvider } from '../../../../src/provider/providerResources';

export default function ProviderSettingsScreen() {
  const { t } = useTranslation();
  const resource = useProvider({ needsFreshData: true });

  function renderSettings({ provider }) {
    if (provider?.role === 'admin') return <ProviderSettingsForm provider={provider} />;
    return (
      <ScrollContent>
        <EmptyState icon="lock-outline" message={t('desk.adminsOnly')} />
      </ScrollContent>
    );
  }

  return (
    <Screen title={t('desk.settings')}>
      <ResourceContent resource={resource}>{renderSettings}</ResourceContent>
    </Screen>
  );
}
