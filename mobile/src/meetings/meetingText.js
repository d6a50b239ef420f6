import { getEndTime } from '@daybench/rules/meetings/meetingRules';

export const MODE_ICONS = { video: 'video-outline', voice: 'phone-outline' };

/** Returns the props of a StatusTag. */
export function describeMeetingStatus({ status, endReason, invitees }, userId, t) {
  if (status === 'live') return { label: t('meetings.statuses.live'), tone: 'success' };
  if (status === 'scheduled') return { label: t('meetings.statuses.scheduled'), tone: 'primary' };
  const isMissed = invitees.some((invitee) => invitee.userId === userId && invitee.attendance === 'missed');
  if (isMissed) return { label: t('meetings.statuses.missed'), tone: 'error' };
  return { label: t(`meetings.statuses.${endReason}`), tone: 'neutral' };
}

/** An instant meeting has no planned end, so it shows its start only. */
export function describeMeetingTime(meeting, formatInstant, dateStyle) {
  const startText = `${formatInstant(meeting.start, dateStyle)} · ${formatInstant(meeting.start, 'time')}`;
  return meeting.isInstant ? startText : `${startText}–${formatInstant(getEndTime(meeting), 'time')}`;
}

export function describeCallOutcome({ reason, error }, t) {
  return error ? error.message : t(`call.outcomes.${reason}`);
}
