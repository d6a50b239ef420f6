import { randomUUID } from 'node:crypto';
import { getEndTime } from '@daybench/rules/meetings/meetingRules';
import { DEFAULT_DURATION_MIN } from '@daybench/rules/meetings/meetingSchemas';
import { toIso } from '@daybench/rules/time';
import { ConflictError, FieldError, ForbiddenError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createMeetingStore } from './meetingStore.js';

/** Creating, editing and cancelling meetings. */
export function createBookingService({ database, clock, services }) {
  const store = createMeetingStore(database);

  function assertInvitable(user, enterpriseId, userIds) {
    if (enterpriseId) services.members.assertActiveMembers(enterpriseId, userIds, 'inviteeIds');
    else if (!userIds.every((userId) => userId === user.id || services.friends.areFriends(user.id, userId)))
      throw new FieldError('inviteeIds', 'inviteeNotAFriend');
  }

  function assertEndsInFuture(meeting) {
    if (getEndTime(meeting) <= clock.now()) throw new FieldError('start', 'meetingInPast');
  }

  function getHostedMeeting(user, meetingId) {
    const meeting = services.meetings.viewMeeting(user, meetingId);
    if (meeting.hostId !== user.id) throw new ForbiddenError('hostOnly');
    if (meeting.status === 'ended') throw new ConflictError('meetingEnded');
    return meeting;
  }

  /** Replaces the invitees, rings or notifies the new ones, and returns the meeting. */
  function setInvitees(meeting, userIds) {
    const inviteeIds = [...new Set(userIds)].filter((userId) => userId !== meeting.hostId);
    const addedIds = inviteeIds.filter((userId) => !meeting.inviteeIds.includes(userId));
    const removedIds = meeting.inviteeIds.filter((userId) => !inviteeIds.includes(userId));
    store.upsertMembers(meeting, [meeting.hostId, ...inviteeIds]);
    if (meeting.isInstant) services.meetingRings.ringInvitees(meeting.id, addedIds);
    services.meetings.notifyInvitees(meeting, addedIds, 'invited');
    for (const userId of removedIds) {
      store.deleteMember(meeting.id, userId);
      services.meetingSeats.releaseSeat(meeting.id, userId, 'removed');
    }
    return services.meetings.publishChange(meeting.id, removedIds);
  }

  function insertMeeting(user, input) {
    const now = toIso(clock.now());
    const row = {
      id: createId(),
      enterpriseId: input.enterpriseId,
      hostId: user.id,
      title: input.title,
      start: toIso(input.start ?? now),
      durationMin: input.durationMin ?? DEFAULT_DURATION_MIN,
      mode: input.mode ?? 'video',
      status: input.start ? 'scheduled' : 'live',
      roomName: randomUUID(),
      sourceType: input.sourceType ?? null,
      sourceId: input.sourceId ?? null,
      createdAt: now,
    };
    store.insertMeeting(row);
    store.upsertMembers(row, [user.id]);
    services.meetings.scheduleExpiry(row);
    return setInvitees(store.findMeeting(row.id), input.inviteeIds);
  }

  function applyChanges(meeting, changes) {
    const inviteeIds = changes.inviteeIds ?? meeting.inviteeIds;
    const updated = {
      ...meeting,
      title: changes.title ?? meeting.title,
      start: toIso(changes.start ?? meeting.start),
      durationMin: changes.durationMin ?? meeting.durationMin,
      mode: changes.mode ?? meeting.mode,
    };
    store.updateDetails(updated);
    if (updated.start !== meeting.start || updated.durationMin !== meeting.durationMin) {
      const keptIds = meeting.inviteeIds.filter((userId) => inviteeIds.includes(userId));
      services.meetings.scheduleExpiry(updated);
      services.meetings.notifyInvitees(updated, keptIds, 'rescheduled');
    }
    const removedIds = meeting.inviteeIds.filter((userId) => !inviteeIds.includes(userId));
    services.meetings.notifyInvitees(meeting, removedIds, 'uninvited');
    return setInvitees(updated, inviteeIds);
  }

  /** A null `enterpriseId` makes a meeting between friends. */
  function createMeeting(user, enterpriseId, input) {
    if (enterpriseId) services.members.requireMember(user, enterpriseId);
    assertInvitable(user, enterpriseId, input.inviteeIds);
    if (input.start) assertEndsInFuture(input);
    return insertMeeting(user, { ...input, enterpriseId });
  }

  function updateMeeting(user, meetingId, changes) {
    const meeting = getHostedMeeting(user, meetingId);
    if (meeting.sourceType) throw new ConflictError('meetingFollowsSource');
    const isMoved = changes.start !== undefined && changes.start !== meeting.start;
    if (isMoved && meeting.status === 'live') throw new ConflictError('meetingInProgress');
    if (isMoved || changes.durationMin) assertEndsInFuture({ ...meeting, ...changes });
    assertInvitable(user, meeting.enterpriseId, changes.inviteeIds ?? []);
    return applyChanges(meeting, changes);
  }

  function cancelMeeting(user, meetingId) {
    const meeting = getHostedMeeting(user, meetingId);
    // The source would tell nobody, and would book the meeting again at its next change.
    if (meeting.sourceType && meeting.status !== 'live') throw new ConflictError('meetingFollowsSource');
    return services.meetings.abortMeeting(meeting);
  }

  /** Updates the unended meeting of an event or ticket, or creates one. The caller checks all access. */
  function saveSourceMeeting(user, input) {
    const meeting = store.findSourceMeeting(input);
    if (!meeting) return insertMeeting(user, input);
    return applyChanges(meeting, { ...input, inviteeIds: [user.id, ...input.inviteeIds] });
  }

  return {
    createMeeting,
    updateMeeting,
    cancelMeeting,
    setInvitees,
    saveSourceMeeting,
  };
}
