import { PUNCH_KINDS } from '@daybench/rules/attendance/attendanceSchemas';
import { checkGeofence } from '@daybench/rules/attendance/geofence';
import { getDefaultPunchKind } from '@daybench/rules/attendance/workDaySummary';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAttendance } from '../../../src/attendance/attendanceResources';
import { useOldestFailedPunch } from '../../../src/attendance/failedPunchStore';
import { usePunchForm } from '../../../src/attendance/usePunchForm';
import { projectAttendance } from '../../../src/attendance/workDayState';
import { FailedPunchNotice } from '../../../src/components/attendance/FailedPunchNotice';
import { PositionStatus } from '../../../src/components/attendance/PositionStatus';
import { PunchClock } from '../../../src/components/attendance/PunchClock';
import { PunchSlots } from '../../../src/components/attendance/PunchSlots';
import { ChoiceChips } from '../../../src/components/ui/ChoiceChips';
import { FormContent } from '../../../src/components/ui/FormContent';
import { FormField } from '../../../src/components/ui/FormField';
import { IconAction } from '../../../src/components/ui/IconAction';
import { Panel } from '../../../src/components/ui/Panel';
import { Screen } from '../../../src/components/ui/Screen';
import { usePosition } from '../../../src/device/usePosition';
import { useNow } from '../../../src/session/serverClock';
import { useEnterprise } from '../../../src/session/sessionStore';

export default function PunchScreen() {
  const { t } = useTranslation();
  const { id: enterpriseId, geofence, timeZone } = useEnterprise();
  const { position, updatePosition } = usePosition();
  const now = useNow();
  const { data: loadedAttendance } = useAttendance('today');
  const attendance = loadedAttendance && projectAttendance(loadedAttendance, now);
  const defaultKind = attendance && getDefaultPunchKind(attendance, now);
  const { form, kind, hasNote } = usePunchForm({ defaultKind, updatePosition });
  const failedPunch = useOldestFailedPunch(enterpriseId);
  const isLocated = position.status === 'located';
  const isField = isLocated && checkGeofence(geofence, position).isField;

  return (
    <Screen
      title={t('punch.title')}
      actions={
        <IconAction
          icon="calendar-check-outline"
          label={t('attendance.mine')}
          onPress={() => router.push('/attendance')}
        />
      }
    >
      <FormContent
        form={form}
        submitLabel={t('common.submit')}
        isSubmitDisabled={!isLocated || (isField && !hasNote)}
      >
        {failedPunch && <FailedPunchNotice attempt={failedPunch} />}
        <Panel>
          <PunchClock timeZone={timeZone} />
          <PositionStatus position={position} geofence={geofence} onRetry={updatePosition} />
          <ChoiceChips
            label={t('punch.kind')}
            options={PUNCH_KINDS.map((value) => ({ value, label: t(`punch.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => form.setValue('kind', value)}
          />
          {isField && (
            <FormField form={form} name="note" label={t('punch.note')} hint={t('punch.noteHint')} multiline />
          )}
        </Panel>
        {attendance && (
          <Panel title={t('punch.cardTitle')}>
            <PunchSlots attendance={attendance} timeZone={timeZone} />
          </Panel>
        )}
      </FormContent>
    </Screen>
  );
}
