import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateShift } from '../../../../../src/api/workScheduleApi';
import { useShift } from '../../../../../src/attendance/attendanceResources';
import { ShiftForm } from '../../../../../src/components/attendance/ShiftForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';

export default function ShiftScreen() {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams();
  return (
    <Screen title={t('shifts.edit')}>
      <ResourceContent resource={useShift(shiftId)}>
        {(shift) => <ShiftForm shift={shift} saveShift={(input) => updateShift(shiftId, input)} />}
      </ResourceContent>
    </Screen>
  );
}
