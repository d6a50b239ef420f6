import { formatAmountInput, parseAmountInput } from '@daybench/rules/money';
import { providerSettingsSchema } from '@daybench/rules/provider/providerSchemas';
import { useTranslation } from 'react-i18next';
import { updateProvider } from '../../api/providerApi';
import { useServerForm } from '../../data/useServerForm';
import { showSuccessToast } from '../../feedback/toasts';
import { goBack } from '../../navigation/navigationActions';
import { AmountField } from '../ui/AmountField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { StaffedHoursPanel } from './StaffedHoursPanel';

export function ProviderSettingsForm({ provider }) {
  const { t, i18n } = useTranslation();
  const form = useServerForm({
    schema: providerSettingsSchema,
    defaultValues: {
      staffedHours: provider.staffedHours,
      paymentInstructions: provider.paymentInstructions,
      defaultCreditLimitCents: formatAmountInput(provider.defaultCreditLimitCents, i18n.language),
    },
    toInput: (values) => ({
      ...values,
      defaultCreditLimitCents: parseAmountInput(values.defaultCreditLimitCents, i18n.language).cents ?? NaN,
    }),
    action: updateProvider,
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      goBack('/it');
    },
  });

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel title={t('tickets.payment')}>
        <FormField
          form={form}
          name="defaultCreditLimitCents"
          component={AmountField}
          label={t('desk.defaultCreditLimit')}
          hint={t('ledger.creditLimitHint')}
          currency={provider.currency}
        />
        <FormField
          form={form}
          name="paymentInstructions"
          label={t('desk.paymentInstructions')}
          hint={t('desk.paymentInstructionsHint')}
          multiline
          numberOfLines={6}
        />
      </Panel>
      <StaffedHoursPanel form={form} timeZone={provider.timeZone} />
    </FormContent>
  );
}
