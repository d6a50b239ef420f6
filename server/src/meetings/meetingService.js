import { getEndTime, listMemberIds } from '@daybench/rules/meetings/meetingRules';
import { toIso } from '@daybench/rules/time';
import { NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor, MAX_SORT_KEY } from '../platform/paging.js';
import { createMeetingStore } from './meetingStore.js';

const EXPIRY_JOB = 'meeting.expire';

/** Reading meetings, telling their members of changes, and ending them. */
export function createMeetingService({ database, clock, jobs, realtime, services }) {
  const store = createMeetingStore(database);

  jobs.defineJob(EXPIRY_JOB, (meetingId) => {
    const meeting = store.findMeeting(meetingId);
    if (meeting.participants.length === 0) endMeeting(meeting, 'unused');
  });

  /** A remote session is visible only while its ticket is. */
  function canSeeSource(user, { sourceType, sourceId }) {
    return (
      sourceType !== 'ticket' ||
      services.ticketAccess.canSeeTicket(user.id, services.tickets.findTicket(sourceId))
    );
  }

  function viewMeeting(user, meetingId) {
    const meeting = store.findMeeting(meetingId);
    if (!meeting || !listMemberIds(meeting).includes(user.id) || !canSeeSource(user, meeting))
      throw new NotFoundError();
    if (meeting.enterpriseId) services.members.requireMember(user, meeting.enterpriseId);
    return meeting;
  }

  /** Also lists the user's meetings that belong to no enterprise. */
  function listMeetings(user, enterpriseId, { view, cursor, limit }) {
    services.members.requireMember(user, enterpriseId);
    const [start, id] = decodeCursor(cursor, [view === 'upcoming' ? '' : MAX_SORT_KEY, '']);
    const rows = store.listMeetings(view, { userId: user.id, enterpriseId, start, id, limit });
    const { items, next } = buildPage(rows, limit, (meeting) => [meeting.start, meeting.id]);
    return { items: items.filter((meeting) => canSeeSource(user, meeting)), next };
  }

  /** Sends `meeting.updated` to the members and `formerMemberIds`, and returns the meeting. */
  function publishChange(meetingId, formerMemberIds = []) {
    const meeting = store.findMeeting(meetingId);
    const { id, enterpriseId, status } = meeting;
    realtime.publishEvent([...listMemberIds(meeting), ...formerMemberIds], 'meeting.updated', {
      id,
      enterpriseId,
      status,
    });
    return meeting;
  }

  /** An instant meeting rings instead, and the source of a meeting sends its own notifications. */
  function notifyInvitees(meeting, userIds, change) {
    if (meeting.isInstant || meeting.sourceType) return;
    const { id, enterpriseId, host, title, start } = meeting;
    const timeZone = enterpriseId ? services.enterprises.getEnterprise(enterpriseId).timeZone : 'UTC';
    services.notifications.notifyUsers({
      userIds,
      enterpriseId,
      type: `meeting.${change}`,
      values: { host: host.name, title, start: { at: start, timeZone } },
      path: change === 'uninvited' ? '/meetings' : `/meetings/${id}`,
      mailCategory: 'invitations',
    });
  }

  function endMeeting(meeting, endReason) {
    store.markEnded({ id: meeting.id, endReason, endedAt: toIso(clock.now()) });
    jobs.cancelJob(EXPIRY_JOB, meeting.id);
    services.meetingSeats.releaseAllSeats(meeting, endReason);
    services.meetingRings.stopRinging(meeting);
    if (endReason === 'cancelled') notifyInvitees(meeting, meeting.inviteeIds, 'cancelled');
    return publishChange(meeting.id);
  }

  function endSourceMeeting(source) {
    const meeting = store.findSourceMeeting(source);
    if (meeting) abortMeeting(meeting);
  }

  /** Ends a live meeting, or cancels a scheduled one. */
  function abortMeeting(meeting) {
    return endMeeting(meeting, meeting.status === 'live' ? 'finished' : 'cancelled');
  }

  return {
    findMeeting: store.findMeeting,
    findSourceMeeting: store.findSourceMeeting,
    scheduleExpiry: (meeting) => jobs.scheduleJob(EXPIRY_JOB, meeting.id, getEndTime(meeting)),
    viewMeeting,
    listMeetings,
    publishChange,
    notifyInvitees,
    endMeeting,
    abortMeeting,
    endSourceMeeting,
  };
}
