import { DEFAULT_DURATION_MIN } from '@daybench/rules/meetings/meetingSchemas';
import { MINUTE_MS, toIso } from '@daybench/rules/time';

const START_STEP_MS = 30 * MINUTE_MS;

export function getNewMeetingValues({ title, timing, invitees, now }) {
  const start = toIso((Math.floor(now / START_STEP_MS) + 1) * START_STEP_MS);
  return { title, timing, start, durationMin: DEFAULT_DURATION_MIN, mode: 'video', inviteeIds: invitees };
}

export function toMeetingValues({ title, start, durationMin, mode, invitees }) {
  return { title, timing: 'later', start, durationMin, mode, inviteeIds: invitees };
}

/** The `inviteeIds` field holds people, and has the input's name so that it shows the server's error. */
export function toMeetingInput({ timing, start, inviteeIds: invitees, ...values }) {
  return {
    ...values,
    start: timing === 'now' ? undefined : start,
    inviteeIds: invitees.map(({ userId }) => userId),
  };
}
