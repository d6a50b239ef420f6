import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOldestFailedPunch } from '../../attendance/failedPunchStore';
import { cacheAttendanceForReminder } from '../../attendance/punchReminder';
import { projectAttendance } from '../../attendance/workDayState';
import { refreshAllResources } from '../../data/queryClient';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../session/serverClock';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { FailedPunchNotice } from './FailedPunchNotice';
import { MissingPunchNotice } from './MissingPunchNotice';
import { PunchSlots } from './PunchSlots';

function getDayStatus({ latestPunch, isRestDay, isExempt, expected }) {
  if (latestPunch) return latestPunch.kind;
  if (isRestDay) return 'restDay';
  if (isExempt) return 'exempt';
  return expected ? 'notIn' : 'onLeave';
}

export function ClockInCard({ attendance: loadedAttendance, missingPunch }) {
  const { t } = useTranslation();
  const { formatZoneSuffix } = useFormatter();
  const { id: enterpriseId, timeZone } = useEnterprise();
  const failedPunch = useOldestFailedPunch(enterpriseId);
  const attendance = projectAttendance(loadedAttendance, useNow());
  const { isEstimate, shiftEnd } = attendance;
  const status = getDayStatus(attendance);

  useEffect(() => {
    cacheAttendanceForReminder(enterpriseId, loadedAttendance);
  }, [enterpriseId, loadedAttendance]);

  // No server event announces the change of work day.
  useEffect(() => {
    if (isEstimate) refreshAllResources();
  }, [isEstimate]);

  return (
    <Panel
      title={t('punch.cardTitle') + formatZoneSuffix(shiftEnd, timeZone)}
      action={
        !isEstimate && (
          <StatusTag tone={status === 'in' ? 'success' : 'neutral'} label={t(`punch.dayStatus.${status}`)} />
        )
      }
    >
      <PunchSlots attendance={attendance} timeZone={timeZone} />
      {failedPunch && <FailedPunchNotice attempt={failedPunch} />}
      <ActionButton
        icon="map-marker-check-outline"
        label={t('punch.title')}
        onPress={() => router.push('/punch')}
      />
      {/* Last, so that it does not move the button when it arrives after the cached copy has been drawn. */}
      {!failedPunch && missingPunch && <MissingPunchNotice missingPunch={missingPunch} />}
    </Panel>
  );
}
