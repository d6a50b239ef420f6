import { parseAmountInput } from '@daybench/rules/money';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { AmountField } from '../ui/AmountField';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function SplitDialog(props) {
  const { ticket, currency } = props;
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormatter();
  const { form, dialogProps } = useTicketActionForm(props, {
    defaultValues: { refundCents: '', comment: '' },
    toInput: (values) => ({ ...values, refundCents: parseAmountInput(values.refundCents, locale).cents }),
  });
  return (
    <FormDialog {...dialogProps}>
      <AppText tone="neutral">
        {t('tickets.hints.offerSplit', { amount: formatMoney(ticket.quoteCents, currency) })}
      </AppText>
      <FormField
        form={form}
        name="refundCents"
        component={AmountField}
        label={t('tickets.refundAmount')}
        currency={currency}
        autoFocus
      />
      <FormField form={form} name="comment" label={t('tickets.optionalComment')} multiline />
    </FormDialog>
  );
}
