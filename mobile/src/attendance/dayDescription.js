import { getZonedTime } from '@daybench/rules/time';

/** The statuses that colour a calendar day. Any other leaves it plain. */
export const DAY_STATUS_STYLES = {
  present: { tone: 'success', icon: 'check' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
  early: { tone: 'warning', icon: 'exit-run' },
  missing: { tone: 'error', icon: 'help-circle-outline' },
  absent: { tone: 'error', icon: 'close' },
  leave: { tone: 'primary', icon: 'beach' },
};

/** Returns the `{ label, tone }` of a StatusTag for each fact of `day`. */
export function listDayChips({ status, isRestDay, leaveTypes, figures }, t) {
  const { missingCount, lateMin, earlyMin, fieldCount, leaveDays, overtimeHours } = figures;
  const hasStatusChip = !['missing', 'late', 'early', 'leave'].includes(status);
  const describeLeave = (type) =>
    leaveDays === 0.5
      ? t('attendance.halfDayLeave', { type: t(`leaveTypes.${type}`) })
      : t(`leaveTypes.${type}`);
  return [
    hasStatusChip && { tone: DAY_STATUS_STYLES[status]?.tone, label: t(`attendance.statuses.${status}`) },
    missingCount > 0 && { tone: 'error', label: t('punch.missing') },
    lateMin > 0 && { tone: 'warning', label: t('punch.late', { minutes: lateMin }) },
    earlyMin > 0 && { tone: 'warning', label: t('punch.early', { minutes: earlyMin }) },
    fieldCount > 0 && { tone: 'secondary', label: t('punch.field') },
    isRestDay && status !== 'rest' && { label: t('attendance.statuses.rest') },
    ...leaveTypes.map((type) => ({ tone: 'primary', label: describeLeave(type) })),
    overtimeHours > 0 && { tone: 'secondary', label: t('attendance.overtimeChip', { value: overtimeHours }) },
  ].filter(Boolean);
}

/** Formats two instants as '08:52 – 18:04'. A null one reads '--:--'. */
export function formatTimeRange(start, end, timeZone) {
  return [start, end].map((instant) => (instant ? getZonedTime(instant, timeZone) : '--:--')).join(' – ');
}

export function formatWorkedTime(workedMin, t) {
  return t('attendance.workedTime', { hours: Math.floor(workedMin / 60), minutes: workedMin % 60 });
}
