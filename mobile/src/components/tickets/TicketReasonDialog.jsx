import { useTranslation } from 'react-i18next';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function TicketReasonDialog(props) {
  const { t } = useTranslation();
  const { form, dialogProps } = useTicketActionForm(props, { defaultValues: { reason: '' } });
  const { action } = props.button;
  const isRefund = action === 'cancel' && props.ticket.paymentStatus !== 'unpaid';
  return (
    <FormDialog {...dialogProps}>
      <AppText tone="neutral">{t(`tickets.hints.${isRefund ? 'refund' : action}`)}</AppText>
      <FormField
        form={form}
        name="reason"
        label={t(action === 'dispute' ? 'tickets.reason' : 'tickets.optionalReason')}
        multiline
      />
    </FormDialog>
  );
}
