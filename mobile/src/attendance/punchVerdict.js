/** Returns the `{ label, tone }` of a punch's StatusTag. */
export function describePunch(punch, t) {
  if (punch.lateMin > 0) return { tone: 'warning', label: t('punch.late', { minutes: punch.lateMin }) };
  if (punch.earlyMin > 0) return { tone: 'warning', label: t('punch.early', { minutes: punch.earlyMin }) };
  return { tone: 'success', label: t(punch.isRestDay ? 'punch.onTimeRestDay' : 'punch.onTime') };
}
