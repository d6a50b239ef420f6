import { useTranslation } from 'react-i18next';
import { deleteDraft } from '../../api/requestApi';
import { useSubmit } from '../../data/useSubmit';
import { confirmAction } from '../../feedback/confirmation';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';

export function DeleteDraftButton({ requestId, onDeleted }) {
  const { t } = useTranslation();
  const deletion = useSubmit(deleteDraft, { onSuccess: onDeleted });
  const label = t('requests.deleteDraft');

  async function confirmDeletion() {
    const question = {
      title: label,
      message: t('requests.deleteDraftWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(question)) deletion.submit(requestId);
  }

  return (
    <>
      <SubmitError submission={deletion} />
      <ActionButton
        variant="text"
        isDestructive
        label={label}
        isBusy={deletion.isSubmitting}
        onPress={confirmDeletion}
      />
    </>
  );
}
