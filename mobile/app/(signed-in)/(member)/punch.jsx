import { punchCreateSchema, PUNCH_KINDS } from '@daybench/rules/attendance/attendanceSchemas';
import { checkGeofence } from '@daybench/rules/attendance/geofence';
import { getDefaultPunchKind } from '@daybench/rules/attendance/workDaySummary';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPunch } from '../../../src/api/attendanceApi';
import { CallError } from '../../../src/api/httpClient';
import { describePunch } from '../../../src/attendance/punchVerdict';
import { useTodayAttendance } from '../../../src/attendance/useTodayAttendance';
import { PositionStatus } from '../../../src/components/attendance/PositionStatus';
import { PunchClock } from '../../../src/components/attendance/PunchClock';
import { ChoiceChips } from '../../../src/components/ui/ChoiceChips';
import { FormContent } from '../../../src/components/ui/FormContent';
import { FormField } from '../../../src/components/ui/FormField';
import { Panel } from '../../../src/components/ui/Panel';
import { Screen } from '../../../src/components/ui/Screen';
import { useServerForm } from '../../../src/data/useServerForm';
import { usePosition } from '../../../src/device/usePosition';
import { showSuccessToast } from '../../../src/feedback/toasts';
import { goBack } from '../../../src/navigation/navigationActions';
import { useNow } from '../../../src/session/serverClock';
import { useEnterprise } from '../../../src/session/sessionStore';

const formSchema = punchCreateSchema.pick({ kind: true, note: true });

export default function PunchScreen() {
  const { t } = useTranslation();
  const { id: enterpriseId, geofence, timeZone } = useEnterprise();
  const { position, updatePosition } = usePosition();
  const today = useTodayAttendance();
  const now = useNow();

  async function sendPunch(input) {
    const { status, lat, lng } = await updatePosition();
    if (status !== 'located') throw new CallError({ status: 422, message: t('punch.positionRequired') });
    return createPunch(enterpriseId, { ...input, lat, lng });
  }

  function handlePunched(punch) {
    showSuccessToast(`${t(`punch.recorded.${punch.kind}`)} · ${describePunch(punch, t).label}`);
    goBack();
  }

  // `kind` stays unset until it is switched, so that the server's default applies.
  const form = useServerForm({
    schema: formSchema,
    defaultValues: { note: '' },
    action: sendPunch,
    onSuccess: handlePunched,
  });
  const [kind, note] = useWatch({ control: form.control, name: ['kind', 'note'] });
  const isLocated = position.status === 'located';
  const isField = isLocated && checkGeofence(geofence, position).isField;

  return (
    <Screen title={t('punch.title')}>
      <FormContent
        form={form}
        submitLabel={t('common.submit')}
        isSubmitDisabled={!isLocated || (isField && !note.trim())}
      >
        <Panel>
          <PunchClock timeZone={timeZone} />
          <PositionStatus position={position} geofence={geofence} onRetry={updatePosition} />
          <ChoiceChips
            label={t('punch.kind')}
            options={PUNCH_KINDS.map((value) => ({ value, label: t(`punch.kinds.${value}`) }))}
            value={kind ?? (today.data && getDefaultPunchKind(today.data, now))}
            onChange={(value) => form.setValue('kind', value)}
          />
          {isField && (
            <FormField form={form} name="note" label={t('punch.note')} hint={t('punch.noteHint')} multiline />
          )}
        </Panel>
      </FormContent>
    </Screen>
  );
}
