import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { applyEventInput, applyOccurrenceChanges, applySeriesChanges, setException } from './eventChanges.js';
import { createEventStore } from './eventStore.js';
import { buildOccurrence, getDefaultOccurrence } from './occurrences.js';
import { isSeriesDate } from './recurrence.js';

export function createEventService({ database, clock, hooks, services }) {
  const store = createEventStore(database);

  function requireEvent(user, eventId) {
    const event = store.findEvent(eventId);
    if (!event || (event.ownerId !== user.id && !event.attendeeIds.includes(user.id)))
      throw new NotFoundError();
    services.members.requireMember(user, event.enterpriseId);
    return event;
  }

  function requireEditableEvent(user, eventId) {
    const event = requireEvent(user, eventId);
    if (event.ownerId !== user.id) throw new ForbiddenError('eventOwnerOnly');
    if (event.cancelledAt) throw new ConflictError('eventCancelled');
    return event;
  }

  /** The owner and attendees who are still members. */
  function listParticipantIds({ enterpriseId, ownerId, attendeeIds }) {
    return [ownerId, ...attendeeIds].filter((userId) => services.members.findMember(enterpriseId, userId));
  }

  function addDetails(event, occurrenceDate) {
    const occurrence =
      occurrenceDate && isSeriesDate(event, occurrenceDate)
        ? buildOccurrence(event, occurrenceDate)
        : getDefaultOccurrence(event, clock.now());
    const meeting = services.eventMeetings.findMeeting(event);
    return { ...event, occurrence, meetingId: meeting?.id ?? null, meetingStart: meeting?.start ?? null };
  }

  function viewEvent(user, eventId, occurrenceDate) {
    return addDetails(requireEvent(user, eventId), occurrenceDate);
  }

  function listEvents(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageNewestFirst(
      query,
      (page) => store.listEvents({ enterpriseId, userId: user.id, ...page }),
      addDetails,
    );
  }

  /**
   * Stores `changedEvent` and emits `event.saved`, which notifications, reminders, the chat and the meeting follow.
   * `previous` is absent for a new event, and `actor` for a change that no participant made.
   */
  function saveEvent(changedEvent, { actor, previous, occurrenceDate }) {
    const invitedIds = changedEvent.attendees
      .map(({ userId }) => userId)
      .filter((userId) => !previous?.attendeeIds.includes(userId));
    services.members.assertActiveMembers(changedEvent.enterpriseId, invitedIds, 'attendeeIds');
    store.saveEvent(changedEvent);
    const event = store.findEvent(changedEvent.id);
    hooks.emit('event.saved', { actor, previous, event, invitedIds, occurrenceDate });
    return addDetails(event, occurrenceDate);
  }

  function createEvent(user, enterpriseId, { timeZone, ...input }) {
    services.members.requireMember(user, enterpriseId);
    const blankEvent = {
      id: createId(),
      enterpriseId,
      ownerId: user.id,
      timeZone: timeZone ?? services.enterprises.getEnterprise(enterpriseId).timeZone,
      attendees: [],
      exceptions: {},
      createdAt: toIso(clock.now()),
      cancelledAt: null,
    };
    return saveEvent(applyEventInput(blankEvent, input), { actor: user });
  }

  function editEvent(user, eventId, applyChange, occurrenceDate) {
    const previous = requireEditableEvent(user, eventId);
    return saveEvent(applyChange(previous), { actor: user, previous, occurrenceDate });
  }

  return {
    requireEvent,
    requireEditableEvent,
    listParticipantIds,
    viewEvent,
    listEvents,
    saveEvent,
    createEvent,
    updateEvent: (user, eventId, changes) =>
      editEvent(user, eventId, (event) => applySeriesChanges(event, changes)),
    cancelEvent: (user, eventId) =>
      editEvent(user, eventId, (event) => ({ ...event, cancelledAt: toIso(clock.now()) })),
    updateOccurrence: (user, eventId, date, changes) =>
      editEvent(user, eventId, (event) => applyOccurrenceChanges(event, date, changes), date),
    cancelOccurrence: (user, eventId, date) =>
      editEvent(user, eventId, (event) => setException(event, date, { isCancelled: true }), date),
  };
}
