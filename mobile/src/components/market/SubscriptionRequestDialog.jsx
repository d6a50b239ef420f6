import { subscriptionRequestSchema } from '@daybench/rules/market/marketSchemas';
import { useTranslation } from 'react-i18next';
import { requestSubscription } from '../../api/marketApi';
import { useServerForm } from '../../data/useServerForm';
import { showSuccessToast } from '../../feedback/toasts';
import { useEnterprise } from '../../session/sessionStore';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function SubscriptionRequestDialog({ app, onClose }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();

  function handleSent() {
    showSuccessToast(t('market.requestSent'));
    onClose();
  }

  const form = useServerForm({
    schema: subscriptionRequestSchema,
    defaultValues: { appId: app.id, reason: '' },
    action: (input) => requestSubscription(enterprise.id, input),
    onSuccess: handleSent,
  });

  return (
    <FormDialog form={form} title={app.name} submitLabel={t('market.sendRequest')} onClose={onClose}>
      <FormField
        form={form}
        name="reason"
        label={t('market.reason')}
        hint={t('market.reasonHint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
