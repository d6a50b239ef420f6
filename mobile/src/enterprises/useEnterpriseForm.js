import { updateEnterprise } from '../api/enterpriseApi';
import { useServerForm } from '../data/useServerForm';
import { closeSavedForm } from '../navigation/closeSavedForm';
import { storeEnterprise, useEnterprise } from '../session/sessionStore';

/** A useServerForm that saves changes to the selected enterprise, then goes back. */
export function useEnterpriseForm(formOptions) {
  const { id } = useEnterprise();

  function handleSaved(enterprise) {
    storeEnterprise(enterprise);
    closeSavedForm();
  }

  return useServerForm({
    ...formOptions,
    action: (changes) => updateEnterprise(id, changes),
    onSuccess: handleSaved,
  });
}
