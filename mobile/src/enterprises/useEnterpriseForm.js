import { useTranslation } from 'react-i18next';
import { updateEnterprise } from '../api/enterpriseApi';
import { useServerForm } from '../data/useServerForm';
import { showSuccessToast } from '../feedback/toasts';
import { goBack } from '../navigation/navigationActions';
import { storeEnterprise, useEnterprise } from '../session/sessionStore';

/** A useServerForm that saves changes to the selected enterprise, then goes back. */
export function useEnterpriseForm(formOptions) {
  const { t } = useTranslation();
  const { id } = useEnterprise();

  function handleSaved(enterprise) {
    storeEnterprise(enterprise);
    showSuccessToast(t('common.saved'));
    goBack();
  }

  return useServerForm({
    ...formOptions,
    action: (changes) => updateEnterprise(id, changes),
    onSuccess: handleSaved,
  });
}
