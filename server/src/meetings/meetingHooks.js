import { getEndTime } from '@daybench/rules/meetings/meetingRules';
import { MAX_DURATION_MIN } from '@daybench/rules/meetings/meetingSchemas';
import { MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';
import { createMeetingStore } from './meetingStore.js';

/** What meetings do when other areas change, or ask for schedule entries. */
export function registerMeetingHooks({ database, hooks, services }) {
  const store = createMeetingStore(database);

  function removeFromMeetings(userId, isAffected) {
    for (const meeting of store.listUnendedMeetings(userId).filter(isAffected)) {
      const remainingIds = meeting.inviteeIds.filter((inviteeId) => inviteeId !== userId);
      if (meeting.hostId === userId) services.meetings.abortMeeting(meeting);
      else services.meetings.setInvitees(meeting, remainingIds);
    }
  }

  function removeFromFriendMeetings(userId, hostId) {
    removeFromMeetings(
      userId,
      (meeting) => meeting.hostId === hostId && !meeting.enterpriseId && !meeting.sourceType,
    );
  }

  function listScheduleEntries({ user, enterpriseId, start, end }) {
    const minStart = toIso(toEpochMs(start) - MAX_DURATION_MIN * MINUTE_MS);
    return store
      .listBookings({ userId: user.id, enterpriseId, minStart, maxStart: end })
      .filter((booking) => getEndTime(booking) > toEpochMs(start))
      .map((booking) => ({
        kind: 'meeting',
        id: booking.id,
        title: booking.title,
        start: booking.start,
        end: toIso(getEndTime(booking)),
        place: null,
        path: `/meetings/${booking.id}`,
      }));
  }

  hooks.on('schedule.list', listScheduleEntries);
  hooks.on('user.deleted', ({ userId }) => removeFromMeetings(userId, () => true));
  hooks.on('member.left', ({ enterpriseId, userId }) =>
    removeFromMeetings(userId, (meeting) => meeting.enterpriseId === enterpriseId),
  );
  hooks.on('friend.removed', ({ userId, friendId }) => {
    removeFromFriendMeetings(userId, friendId);
    removeFromFriendMeetings(friendId, userId);
  });
}
