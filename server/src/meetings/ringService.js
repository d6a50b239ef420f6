import { RING_TIMEOUT_MS } from '@daybench/rules/meetings/meetingRules';
import { createRingStore } from './ringStore.js';

const RING_TIMEOUT_JOB = 'meeting.ringTimeout';
const MAX_INCOMING_CALL_COUNT = 5;

function listRingingIds({ invitees }) {
  return invitees.filter(({ attendance }) => attendance === 'ringing').map(({ userId }) => userId);
}

/** Rings the invitees of an instant meeting until each joins, declines or misses it. */
export function createRingService({ database, clock, jobs, services }) {
  const store = createRingStore(database);

  jobs.defineJob(RING_TIMEOUT_JOB, (meetingId) => {
    stopRinging(services.meetings.findMeeting(meetingId));
    services.meetings.publishChange(meetingId);
  });

  function ringInvitees(meetingId, userIds) {
    if (userIds.length === 0) return;
    for (const userId of userIds) store.updateAttendance(meetingId, userId, 'ringing');
    jobs.scheduleJob(RING_TIMEOUT_JOB, meetingId, clock.now() + RING_TIMEOUT_MS);
  }

  /** Records a missed call for each invitee who has not answered. */
  function stopRinging(meeting) {
    const { id, enterpriseId, host, mode } = meeting;
    const userIds = listRingingIds(meeting);
    const path = `/meetings/${id}`;
    jobs.cancelJob(RING_TIMEOUT_JOB, id);
    for (const userId of userIds) {
      store.updateAttendance(id, userId, 'missed');
      services.digests.recordMissedCall({ userId, callerName: host.name, path });
    }
    services.notifications.notifyUsers({
      userIds,
      enterpriseId,
      type: `meeting.missed.${mode}`,
      values: { host: host.name },
      path,
    });
  }

  /** Does nothing once the call has stopped ringing. The call ends when all of its invitees have declined. */
  function declineCall(user, meetingId) {
    const meeting = services.meetings.viewMeeting(user, meetingId);
    if (!listRingingIds(meeting).includes(user.id)) return meeting;
    store.updateAttendance(meetingId, user.id, 'declined');
    const updated = services.meetings.publishChange(meetingId);
    const isDeclinedByAll = updated.invitees.every(({ attendance }) => attendance === 'declined');
    return isDeclinedByAll ? services.meetings.endMeeting(updated, 'declined') : updated;
  }

  function listIncomingCalls(user) {
    const meetingIds = store.listRingingMeetingIds(user.id, MAX_INCOMING_CALL_COUNT);
    return { items: meetingIds.map((meetingId) => services.meetings.findMeeting(meetingId)), next: null };
  }

  return {
    recordAttendance: store.updateAttendance,
    ringInvitees,
    stopRinging,
    declineCall,
    listIncomingCalls,
  };
}
