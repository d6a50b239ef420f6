import { DEFAULT_SHIFT } from '@daybench/rules/attendance/workSchedule';
import { useTranslation } from 'react-i18next';
import { createShift } from '../../../../../src/api/workScheduleApi';
import { ShiftForm } from '../../../../../src/components/attendance/ShiftForm';
import { Screen } from '../../../../../src/components/ui/Screen';
import { useEnterprise } from '../../../../../src/session/sessionStore';

const NEW_SHIFT = { ...DEFAULT_SHIFT, name: '', members: [] };

export default function NewShiftScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  return (
    <Screen title={t('shifts.new')}>
      <ShiftForm shift={NEW_SHIFT} saveShift={(input) => createShift(enterprise.id, input)} />
    </Screen>
  );
}
