import { approvalSchema, rejectionSchema, voidingSchema } from '@daybench/rules/requests/approvalSchemas';
import { useTranslation } from 'react-i18next';
import { approveRequest, rejectRequest, voidRequest } from '../../api/requestApi';
import { useServerForm } from '../../data/useServerForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const DECISIONS = {
  approve: { schema: approvalSchema, sendDecision: approveRequest, labelKey: 'requests.comment' },
  reject: { schema: rejectionSchema, sendDecision: rejectRequest, labelKey: 'requests.reason' },
  void: {
    schema: voidingSchema,
    sendDecision: voidRequest,
    labelKey: 'requests.reason',
    hintKey: 'requests.voidHint',
  },
};

/** Asks for the comment of `decision`, a key of DECISIONS. */
export function DecisionDialog({ request, decision, onChanged, onClose }) {
  const { t } = useTranslation();
  const { schema, sendDecision, labelKey, hintKey } = DECISIONS[decision];
  const form = useServerForm({
    schema,
    defaultValues: { step: request.currentStep, comment: '' },
    action: (input) => sendDecision(request.id, input),
    onSuccess: onChanged,
  });
  return (
    <FormDialog
      form={form}
      title={t(`requests.decisionTitles.${decision}`)}
      submitLabel={t(`requests.${decision}`)}
      isDestructive={decision !== 'approve'}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="comment"
        label={t(labelKey)}
        hint={hintKey && t(hintKey)}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
