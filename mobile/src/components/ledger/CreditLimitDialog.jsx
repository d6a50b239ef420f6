import { creditLimitSchema } from '@daybench/rules/ledger/ledgerSchemas';
import { formatAmountInput, parseAmountInput } from '@daybench/rules/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setCreditLimit } from '../../api/ledgerApi';
import { useServerForm } from '../../data/useServerForm';
import { useFormatter } from '../../i18n/useFormatter';
import { AmountField } from '../ui/AmountField';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { SwitchField } from '../ui/SwitchField';

export function CreditLimitDialog({ account, defaultLimitCents, onClose }) {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormatter();
  const form = useServerForm({
    schema: creditLimitSchema,
    defaultValues: {
      isDefault: !account.hasOwnCreditLimit,
      creditLimitCents: formatAmountInput(account.creditLimitCents, locale),
    },
    toInput: (values) => ({
      creditLimitCents: values.isDefault ? null : parseAmountInput(values.creditLimitCents, locale).cents,
    }),
    action: (input) => setCreditLimit(account.enterpriseId, input),
    onSuccess: onClose,
  });
  const isDefault = useWatch({ control: form.control, name: 'isDefault' });

  return (
    <FormDialog
      form={form}
      title={t('ledger.setCreditLimit')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="isDefault"
        component={SwitchField}
        label={t('ledger.useDefaultLimit', { amount: formatMoney(defaultLimitCents, account.currency) })}
      />
      {!isDefault && (
        <FormField
          form={form}
          name="creditLimitCents"
          component={AmountField}
          label={t('ledger.creditLimit')}
          hint={t('ledger.creditLimitHint')}
          currency={account.currency}
        />
      )}
    </FormDialog>
  );
}
