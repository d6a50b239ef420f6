import { isDeepStrictEqual } from 'node:util';
import { buildOccurrence, getDefaultOccurrence } from './occurrences.js';

const ANNOUNCED_FIELDS = [
  'title',
  'place',
  'isAllDay',
  'start',
  'end',
  'repeat',
  'repeatUntil',
  'reminderMin',
  'exceptions',
];

/** The socket events and notifications that follow each change of an event. */
export function createEventNotificationService({ clock, hooks, realtime, services }) {
  hooks.on('event.saved', announceChanges);

  /** `removedIds` are included so that the event leaves their schedule and their reminders. */
  function publishUpdate(event, removedIds = []) {
    const userIds = services.events.listParticipantIds({
      ...event,
      attendeeIds: [...event.attendeeIds, ...removedIds],
    });
    realtime.publishEvent(userIds, 'event.updated', { id: event.id, enterpriseId: event.enterpriseId });
  }

  /** Returns the argument of notifyUsers, without its `userIds`. An all-day occurrence is named by its date. */
  function buildNotice(type, event, occurrence, actor) {
    const { title, isAllDay, start, startDate, path } = occurrence;
    return {
      enterpriseId: event.enterpriseId,
      type: `event.${type}.${isAllDay ? 'allDay' : 'timed'}`,
      values: {
        actor: actor?.name,
        title,
        when: isAllDay ? startDate : { at: start, timeZone: event.timeZone },
      },
      path,
    };
  }

  function announceChanges({ actor, previous, event, invitedIds, occurrenceDate }) {
    const occurrence = occurrenceDate
      ? buildOccurrence(event, occurrenceDate)
      : getDefaultOccurrence(event, clock.now());
    const keptIds = event.attendeeIds.filter((userId) => !invitedIds.includes(userId));
    const removedIds = (previous?.attendeeIds ?? []).filter(
      (userId) => userId !== event.ownerId && !keptIds.includes(userId),
    );

    function notifyUsers(type, userIds, path = occurrence.path) {
      const notice = buildNotice(type, event, occurrence, actor);
      services.notifications.notifyUsers({ ...notice, userIds, path, mailCategory: 'invitations' });
    }

    publishUpdate(event, removedIds);
    notifyUsers('invited', invitedIds);
    notifyUsers('removed', removedIds, '/schedule');
    if (!previous) return;
    if (event.ownerId !== previous.ownerId) notifyUsers('inherited', [event.ownerId]);
    if (!actor) return;
    if (event.cancelledAt) notifyUsers(event.repeat ? 'seriesCancelled' : 'cancelled', keptIds);
    else if (occurrenceDate && occurrence.isCancelled) notifyUsers('cancelled', keptIds);
    else if (ANNOUNCED_FIELDS.some((field) => !isDeepStrictEqual(previous[field], event[field]))) {
      notifyUsers('changed', keptIds);
    }
  }

  function announceResponse(actor, event, response) {
    publishUpdate(event);
    if (response !== 'declined') return;
    const notice = buildNotice('declined', event, getDefaultOccurrence(event, clock.now()), actor);
    services.notifications.notifyUsers({ ...notice, userIds: [event.ownerId] });
  }

  function announceMeetingChange(actor, event, type) {
    publishUpdate(event);
    const notice = buildNotice(type, event, getDefaultOccurrence(event, clock.now()), actor);
    services.notifications.notifyUsers({
      ...notice,
      userIds: event.attendeeIds,
      mailCategory: 'invitations',
    });
  }

  return { publishUpdate, buildNotice, announceResponse, announceMeetingChange };
}
