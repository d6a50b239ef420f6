import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../feedback/confirmation';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { SubmitError } from './SubmitError';

/** A dialog around the fields of a short useServerForm. */
export function FormDialog({ form, title, submitLabel, isDestructive, onClose, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  // Android's back button also hides the keyboard, so one press too many must not drop the input.
  async function handleDismissal() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const actions = (
    <>
      <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
      <ActionButton
        label={submitLabel}
        isDestructive={isDestructive}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <AppDialog title={title} actions={actions} hasInput onClose={handleDismissal}>
      {children}
      <SubmitError submission={form} />
    </AppDialog>
  );
}
