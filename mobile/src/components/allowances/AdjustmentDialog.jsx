import { parseDecimalInput } from '@daybench/rules/decimalInput';
import { adjustmentSchema } from '@daybench/rules/requests/allowanceSchemas';
import { useTranslation } from 'react-i18next';
import { addAdjustment } from '../../api/allowanceApi';
import { useServerForm } from '../../data/useServerForm';
import { useEnterprise } from '../../session/sessionStore';
import { LeaveTypeField } from '../requests/LeaveTypeField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

// The direction is a choice of its own, because the decimal keypad has no minus sign.
function toSignedDays({ days: daysText, isDeduction }) {
  const days = parseDecimalInput(daysText);
  return isDeduction ? -Math.abs(days) : days;
}

export function AdjustmentDialog({ userId, year, onClose }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: adjustmentSchema,
    defaultValues: { subtype: 'annual', isDeduction: false, days: '', reason: '' },
    toInput: (values) => ({ ...values, year, days: toSignedDays(values) }),
    action: (input) => addAdjustment(enterprise.id, userId, input),
    onSuccess: onClose,
  });
  const directionOptions = [
    { value: false, label: t('allowances.addDays') },
    { value: true, label: t('allowances.deductDays') },
  ];
  return (
    <FormDialog
      form={form}
      title={t('allowances.addAdjustment')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormField form={form} name="subtype" component={LeaveTypeField} />
      <FormField form={form} name="isDeduction" component={ChoiceChips} options={directionOptions} />
      <FormField form={form} name="days" label={t('allowances.days')} inputMode="decimal" />
      <FormField form={form} name="reason" label={t('requests.reason')} />
    </FormDialog>
  );
}
