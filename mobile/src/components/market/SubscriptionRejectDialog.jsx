import { subscriptionDecisionSchema } from '@daybench/rules/market/marketSchemas';
import { useTranslation } from 'react-i18next';
import { rejectSubscription } from '../../api/marketApi';
import { useServerForm } from '../../data/useServerForm';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function SubscriptionRejectDialog({ request, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: subscriptionDecisionSchema,
    defaultValues: { comment: '' },
    action: (input) => rejectSubscription(request.id, input),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={request.appName}
      submitLabel={t('market.reject')}
      isDestructive
      onClose={onClose}
    >
      <FormField form={form} name="comment" label={t('market.comment')} multiline autoFocus />
    </FormDialog>
  );
}
