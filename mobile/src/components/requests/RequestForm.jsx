import { useTranslation } from 'react-i18next';
import { useRequestForm } from '../../requests/useRequestForm';
import { ExpenseFields } from '../expenses/ExpenseFields';
import { AttachmentField } from '../files/AttachmentField';
import { ActionButton } from '../ui/ActionButton';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { ApproversField } from './ApproversField';
import { CorrectionFields } from './CorrectionFields';
import { DeleteDraftButton } from './DeleteDraftButton';
import { LeaveFields } from './LeaveFields';
import { OvertimeFields } from './OvertimeFields';

const FIELDS_BY_TYPE = {
  leave: LeaveFields,
  overtime: OvertimeFields,
  expense: ExpenseFields,
  correction: CorrectionFields,
};

export function RequestForm({ type, defaults, params, onSaved, onDeleted }) {
  const { t } = useTranslation();
  const { form, attachments } = useRequestForm({ type, defaults, params, onSaved });
  const TypeFields = FIELDS_BY_TYPE[type];

  function handleDeletion() {
    form.reset();
    onDeleted();
  }

  const saveDraftButton = (
    <ActionButton
      variant="secondary"
      label={t('requests.saveDraft')}
      disabled={form.isSubmitting}
      onPress={() => form.submit({ status: 'draft' })}
    />
  );
  return (
    <FormContent form={form} submitLabel={t('common.submit')} secondaryAction={saveDraftButton}>
      <TypeFields form={form} schedule={defaults.schedule} />
      <Panel>
        <FormField form={form} name="reason" label={t('requests.reason')} multiline />
        <FormField
          form={form}
          name="attachments"
          component={AttachmentField}
          attachments={attachments}
          label={type === 'expense' ? t('expenses.receipts') : undefined}
        />
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="approverIds"
          component={ApproversField}
          label={t('requests.approvers')}
          defaults={defaults}
        />
      </Panel>
      {defaults.source?.status === 'draft' && (
        <DeleteDraftButton requestId={defaults.source.id} onDeleted={handleDeletion} />
      )}
    </FormContent>
  );
}
