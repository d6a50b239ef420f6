import { parseDecimalInput } from '@daybench/rules/decimalInput';
import { allowanceSchema } from '@daybench/rules/requests/allowanceSchemas';
import { useTranslation } from 'react-i18next';
import { saveAllowance } from '../../api/allowanceApi';
import { useServerForm } from '../../data/useServerForm';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { LeaveTypeField } from '../requests/LeaveTypeField';
import { DetailItem } from '../ui/DetailItem';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

/** `allowance` is `{ userId, year, subtype, days }`, with null `days` for a new one. */
export function AllowanceDialog({ title, allowance, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const enterprise = useEnterprise();
  const isNew = allowance.days === null;
  const form = useServerForm({
    schema: allowanceSchema,
    defaultValues: { ...allowance, days: isNew ? '' : formatNumber(allowance.days) },
    toInput: (values) => ({ ...values, days: parseDecimalInput(values.days) ?? null }),
    action: (input) => saveAllowance(enterprise.id, input),
    onSuccess: onClose,
  });
  return (
    <FormDialog form={form} title={title} submitLabel={t('common.save')} onClose={onClose}>
      {isNew ? (
        <FormField form={form} name="subtype" component={LeaveTypeField} />
      ) : (
        <DetailItem label={t('requests.leaveType')} value={t(`leaveTypes.${allowance.subtype}`)} />
      )}
      <FormField
        form={form}
        name="days"
        label={t('allowances.daysPerYear')}
        hint={t('allowances.daysHint', { year: allowance.year })}
        inputMode="decimal"
      />
    </FormDialog>
  );
}
