import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { SubmitError } from './SubmitError';

/** A dialog around the fields of a short useServerForm. */
export function FormDialog({ form, title, submitLabel, isDestructive, onClose, children }) {
  const { t } = useTranslation();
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
    <AppDialog title={title} actions={actions} hasInput onClose={onClose}>
      {children}
      <SubmitError submission={form} />
    </AppDialog>
  );
}
