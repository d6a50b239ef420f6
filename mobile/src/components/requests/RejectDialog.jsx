import { rejectionSchema } from '@daybench/rules/requests/approvalSchemas';
import { useTranslation } from 'react-i18next';
import { rejectRequest } from '../../api/requestApi';
import { useServerForm } from '../../data/useServerForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function RejectDialog({ requestId, onRejected, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: rejectionSchema,
    defaultValues: { comment: '' },
    action: (input) => rejectRequest(requestId, input),
    onSuccess: (request) => onRejected(request).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      title={t('requests.rejectTitle')}
      submitLabel={t('requests.reject')}
      isDestructive
      onClose={onClose}
    >
      <FormField form={form} name="comment" label={t('requests.reason')} multiline autoFocus />
    </FormDialog>
  );
}
