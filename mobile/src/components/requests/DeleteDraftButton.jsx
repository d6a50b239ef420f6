import { useTranslation } from 'react-i18next';
import { deleteDraft } from '../../api/requestApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';

export function DeleteDraftButton({ requestId, onDeleted }) {
  const { t } = useTranslation();
  const deletion = useConfirmedSubmit(deleteDraft, { onSuccess: onDeleted });
  const label = t('requests.deleteDraft');

  const question = {
    title: label,
    message: t('requests.deleteDraftWarning'),
    confirmLabel: t('common.delete'),
  };

  return (
    <>
      <SubmitError submission={deletion} />
      <ActionButton
        variant="text"
        isDestructive
        label={label}
        isBusy={deletion.isSubmitting}
        onPress={() => deletion.confirm(question, requestId)}
      />
    </>
  );
}
