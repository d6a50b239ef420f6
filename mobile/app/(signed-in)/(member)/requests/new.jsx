import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LeaveForm } from '../../../../src/components/requests/LeaveForm';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useRequestDefaults } from '../../../../src/requests/requestResources';

export default function NewRequestScreen() {
  const { t } = useTranslation();
  const formDefaults = useRequestDefaults();
  return (
    <Screen title={t('requests.newLeave')}>
      <ResourceContent resource={formDefaults}>
        {(defaults) => (
          <LeaveForm defaults={defaults} onSubmitted={({ id }) => router.replace(`/requests/${id}`)} />
        )}
      </ResourceContent>
    </Screen>
  );
}
