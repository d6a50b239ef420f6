import { MINUTE_MS, SECOND_MS, toEpochMs } from '../time.js';

export const MAX_PARTICIPANT_COUNT = 16;
const JOIN_WINDOW_MIN = 10;
export const SEAT_TIMEOUT_MS = 60 * SECOND_MS;
export const RING_TIMEOUT_MS = 45 * SECOND_MS;

function getOpeningTime({ start }) {
  return toEpochMs(start) - JOIN_WINDOW_MIN * MINUTE_MS;
}

export function getEndTime({ start, durationMin }) {
  return toEpochMs(start) + durationMin * MINUTE_MS;
}

export function listMemberIds({ hostId, inviteeIds }) {
  return [hostId, ...inviteeIds];
}

export function hasSeat({ participants }, userId) {
  return participants.some((participant) => participant.userId === userId);
}

function isSeatAvailable(meeting, userId) {
  if (userId === meeting.hostId || hasSeat(meeting, userId)) return true;
  const seatedInvitees = meeting.participants.filter((participant) => participant.userId !== meeting.hostId);
  // One seat is reserved for the host.
  return seatedInvitees.length < MAX_PARTICIPANT_COUNT - 1;
}

/** Returns the error code that keeps `userId` out of `meeting` at `now`, or null when joining is allowed. */
export function findJoinError(meeting, userId, now) {
  if (meeting.status === 'ended') return 'meetingEnded';
  if (meeting.status === 'scheduled' && now < getOpeningTime(meeting)) return 'meetingNotOpen';
  return isSeatAvailable(meeting, userId) ? null : 'meetingFull';
}
