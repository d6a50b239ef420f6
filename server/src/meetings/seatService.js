import { findJoinError, hasSeat, SEAT_TIMEOUT_MS } from '@daybench/rules/meetings/meetingRules';
import { toEpochMs } from '@daybench/rules/time';
import { ConflictError } from '../platform/errors.js';
import { createMeetingStore } from './meetingStore.js';
import { createSeatStore } from './seatStore.js';

const SEAT_TIMEOUT_JOB = 'meeting.seatTimeout';

/** Who is in a meeting's room, and the status that follows from it. */
export function createSeatService({ database, clock, hooks, jobs, realtime, services, afterCommit }) {
  const meetingStore = createMeetingStore(database);
  const seatStore = createSeatStore(database);

  hooks.on('server.starting', () => {
    for (const { meetingId, userId } of seatStore.listAllSeats()) holdDroppedSeat(meetingId, userId);
  });

  jobs.defineJob(SEAT_TIMEOUT_JOB, (key, seat) => {
    const { meetingId, userId, isDropped } = seat;
    if (services.calls.isConnected(meetingId, userId)) return;
    // A client that joined by HTTP alone has no call connection to drop, so any open socket keeps its seat.
    const isOnline = [...realtime.getConnections(userId)].length > 0;
    if (isOnline && !isDropped) scheduleSeatTimeout(seat);
    else releaseSeat(meetingId, userId, 'left');
  });

  function scheduleSeatTimeout(seat) {
    jobs.scheduleJob(
      SEAT_TIMEOUT_JOB,
      `${seat.meetingId}/${seat.userId}`,
      clock.now() + SEAT_TIMEOUT_MS,
      seat,
    );
  }

  function holdDroppedSeat(meetingId, userId) {
    scheduleSeatTimeout({ meetingId, userId, isDropped: true });
  }

  function deleteSeat(meetingId, userId) {
    seatStore.deleteSeat(meetingId, userId);
    jobs.cancelJob(SEAT_TIMEOUT_JOB, `${meetingId}/${userId}`);
  }

  function joinMeeting(user, meetingId) {
    const meeting = services.meetings.viewMeeting(user, meetingId);
    const errorCode = findJoinError(meeting, user.id, clock.now());
    if (errorCode) throw new ConflictError(errorCode);
    scheduleSeatTimeout({ meetingId, userId: user.id, isDropped: false });
    if (hasSeat(meeting, user.id)) return meeting;

    seatStore.insertSeat(meetingId, user.id);
    meetingStore.updateStatus(meetingId, 'live');
    services.meetingRings.recordAttendance(meetingId, user.id, 'joined');
    return services.meetings.publishChange(meetingId);
  }

  /** Frees the seat of `userId`, if there is one. `reason` goes to that user's call connection. */
  function releaseSeat(meetingId, userId, reason) {
    const meeting = meetingStore.findMeeting(meetingId);
    if (!hasSeat(meeting, userId)) return meeting;
    const isLastParticipant = meeting.participants.length === 1;
    const hasStarted = clock.now() >= toEpochMs(meeting.start);
    if (userId === meeting.hostId || (isLastParticipant && hasStarted))
      return services.meetings.endMeeting(meeting, 'finished');

    deleteSeat(meetingId, userId);
    if (isLastParticipant) meetingStore.updateStatus(meetingId, 'scheduled');
    afterCommit(() => services.calls.removeParticipant(meetingId, userId, reason));
    return services.meetings.publishChange(meetingId);
  }

  function leaveMeeting(user, meetingId) {
    const meeting = services.meetings.viewMeeting(user, meetingId);
    if (user.id === meeting.hostId && meeting.status === 'live')
      return services.meetings.endMeeting(meeting, 'finished');
    return releaseSeat(meetingId, user.id, 'left');
  }

  function releaseAllSeats(meeting, endReason) {
    for (const { userId } of meeting.participants) deleteSeat(meeting.id, userId);
    afterCommit(() => services.calls.closeRoom(meeting.id, endReason));
  }

  return { joinMeeting, leaveMeeting, holdDroppedSeat, releaseSeat, releaseAllSeats };
}
