import { reassignmentSchema } from '@daybench/rules/requests/approvalSchemas';
import { useTranslation } from 'react-i18next';
import { reassignStep } from '../../api/requestApi';
import { useServerForm } from '../../data/useServerForm';
import { PersonField } from '../people/PersonField';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function ReassignDialog({ request, enterprise, step, onChanged, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: reassignmentSchema,
    defaultValues: { approverId: null, comment: '' },
    toInput: ({ approverId: approver, comment }) => ({
      step: step.order,
      approverId: approver?.userId,
      comment,
    }),
    action: (input) => reassignStep(request.id, input),
    onSuccess: onChanged,
  });
  const excludedIds = enterprise.memberCount === 1 ? [] : [request.requesterId, step.approverId];
  return (
    <FormDialog
      form={form}
      title={t('requests.reassignTitle', { name: step.approverName })}
      submitLabel={t('requests.reassign')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="approverId"
        component={PersonField}
        label={t('requests.newApprover')}
        enterpriseId={enterprise.id}
        excludedIds={excludedIds}
      />
      <FormField form={form} name="comment" label={t('requests.reason')} multiline />
    </FormDialog>
  );
}
