import { REQUEST_TYPES } from '@daybench/rules/requests/requestTypes';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RequestForm } from '../../../../src/components/requests/RequestForm';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { showSuccessToast } from '../../../../src/feedback/toasts';
import { goBack } from '../../../../src/navigation/navigationActions';
import { useRequestDefaults } from '../../../../src/requests/requestResources';

const leaveScreen = () => goBack('/approvals?view=submitted');

/**
 * Parameters: `type`, `sourceId` (a draft to edit or a request to copy), the `date` of leave, and a correction's
 * `at` and `kind`.
 */
export default function RequestFormScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const type = REQUEST_TYPES.includes(params.type) ? params.type : 'leave';
  const formDefaults = useRequestDefaults(type, params.sourceId);

  function handleSaved(request) {
    if (request.status === 'draft') {
      showSuccessToast(t('requests.draftSaved'));
      leaveScreen();
    } else {
      router.replace(`/requests/${request.id}`);
    }
  }

  return (
    <Screen title={t(`requests.formTitles.${type}`)}>
      <ResourceContent resource={formDefaults}>
        {(defaults) => (
          <RequestForm
            key={params.sourceId ?? type}
            type={defaults.source?.type ?? type}
            defaults={defaults}
            params={params}
            onSaved={handleSaved}
            onDeleted={leaveScreen}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
