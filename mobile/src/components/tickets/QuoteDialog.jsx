import { formatAmountInput, parseAmountInput } from '@daybench/rules/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { AmountField } from '../ui/AmountField';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { FundingNotice } from './FundingNotice';

export function QuoteDialog(props) {
  const { ticket, currency } = props;
  const { t, i18n } = useTranslation();
  const parseCents = (text) => parseAmountInput(text, i18n.language).cents;
  const { form, dialogProps } = useTicketActionForm(props, {
    defaultValues: {
      quoteCents: ticket.quoteCents === null ? '' : formatAmountInput(ticket.quoteCents, i18n.language),
      comment: '',
    },
    toInput: (values) => ({ ...values, quoteCents: parseCents(values.quoteCents) }),
  });
  const typedCents = parseCents(useWatch({ control: form.control, name: 'quoteCents' }));

  return (
    <FormDialog {...dialogProps}>
      <FormField
        form={form}
        name="quoteCents"
        component={AmountField}
        label={t('tickets.price')}
        currency={currency}
        autoFocus
      />
      <FundingNotice ticket={ticket} quoteCents={typedCents} currency={currency} />
      <FormField form={form} name="comment" label={t('tickets.quoteScope')} multiline />
    </FormDialog>
  );
}
