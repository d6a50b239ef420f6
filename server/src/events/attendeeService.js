import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError } from '../platform/errors.js';
import { createEventStore } from './eventStore.js';

/** What attendees do: respond, chat, and take over the events of an owner who leaves. */
export function createAttendeeService({ database, clock, hooks, services }) {
  const store = createEventStore(database);

  hooks.on('event.saved', ({ event }) => {
    if (event.chatId) services.chats.syncSourceChat(describeChat(event));
  });

  hooks.on('member.left', ({ enterpriseId, userId }) => {
    for (const eventId of store.listUnfinishedEventIds({ enterpriseId, userId, now: clock.now() })) {
      removeParticipant(store.findEvent(eventId), userId);
    }
  });

  /** Only an owner can change an event, so a leaver's event passes to an attendee, or is cancelled without one. */
  function removeParticipant(previous, leaverId) {
    const candidates = previous.attendees.filter(({ userId }) => userId !== leaverId);
    if (previous.ownerId !== leaverId) {
      services.events.saveEvent({ ...previous, attendees: candidates }, { previous });
      return;
    }
    const successor = candidates.find(({ response }) => response !== 'declined');
    const changes = successor
      ? { ownerId: successor.userId, attendees: candidates.filter((attendee) => attendee !== successor) }
      : { cancelledAt: toIso(clock.now()) };
    services.events.saveEvent({ ...previous, ...changes }, { previous });
  }

  function respondToEvent(user, eventId, response) {
    const event = services.events.requireEvent(user, eventId);
    const attendee = event.attendees.find(({ userId }) => userId === user.id);
    if (!attendee) throw new ForbiddenError();
    if (event.cancelledAt) throw new ConflictError('eventCancelled');
    if (attendee.response !== response) {
      store.updateResponse(eventId, user.id, response);
      services.eventNotifications.announceResponse(user, event, response);
    }
    return services.events.viewEvent(user, eventId);
  }

  function describeChat(event) {
    return {
      sourceType: 'event',
      sourceId: event.id,
      enterpriseId: event.enterpriseId,
      ownerId: event.ownerId,
      memberIds: services.events.listParticipantIds(event),
      title: event.title,
      path: `/events/${event.id}`,
    };
  }

  function openChat(user, eventId) {
    const chatId = services.chats.openSourceChat(describeChat(services.events.requireEvent(user, eventId)));
    store.updateChatId(eventId, chatId);
    return services.chats.viewChat(user, chatId);
  }

  return { respondToEvent, openChat };
}
