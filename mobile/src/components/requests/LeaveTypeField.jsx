import { LEAVE_SUBTYPES } from '@daybench/rules/requests/requestTypes';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../ui/SelectField';

export function LeaveTypeField(props) {
  const { t } = useTranslation();
  const options = LEAVE_SUBTYPES.map((value) => ({ value, label: t(`leaveTypes.${value}`) }));
  return <SelectField label={t('requests.leaveType')} options={options} {...props} />;
}
