import { transferSchema } from '@daybench/rules/ledger/ledgerSchemas';
import { parseAmountInput } from '@daybench/rules/money';
import { useTranslation } from 'react-i18next';
import { recordTransfer } from '../../api/ledgerApi';
import { useServerForm } from '../../data/useServerForm';
import { AmountField } from '../ui/AmountField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

export function RecordTransferDialog({ account, onClose }) {
  const { t, i18n } = useTranslation();
  const form = useServerForm({
    schema: transferSchema,
    defaultValues: { sign: 1, amountCents: '', reference: '' },
    toInput: ({ sign, amountCents, reference }) => ({
      amountCents: sign * (parseAmountInput(amountCents, i18n.language).cents ?? NaN),
      reference,
    }),
    action: (input) => recordTransfer(account.enterpriseId, input),
    onSuccess: onClose,
  });
  const signOptions = [
    { value: 1, label: t('ledger.received') },
    { value: -1, label: t('ledger.paidBack') },
  ];
  return (
    <FormDialog
      form={form}
      title={t('ledger.recordTransfer')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="sign"
        component={ChoiceChips}
        options={signOptions}
        hint={t('ledger.transferHint')}
      />
      <FormField
        form={form}
        name="amountCents"
        component={AmountField}
        label={t('ledger.amount')}
        currency={account.currency}
      />
      <FormField
        form={form}
        name="reference"
        label={t('ledger.reference')}
        hint={t('ledger.referenceHint')}
      />
    </FormDialog>
  );
}
