import { MAX_DURATION_MIN } from '@daybench/rules/meetings/meetingSchemas';
import { MINUTE_MS, toEpochMs } from '@daybench/rules/time';
import { ConflictError } from '../platform/errors.js';
import { createEventStore } from './eventStore.js';
import { getDurationMs, listNextOccurrences } from './occurrences.js';

const MEETING_JOB = 'event.meeting';
const LIVE_MEETING_RETRY_MS = 5 * MINUTE_MS;

const toSource = (event) => ({ sourceType: 'event', sourceId: event.id });

/** Keeps an attached meeting booked for the event's current or next timed occurrence. */
export function createEventMeetingService({ database, clock, hooks, jobs, services }) {
  const store = createEventStore(database);

  hooks.on('event.saved', ({ previous, event }) => {
    if (!event.meetingMode) return;
    // A meeting cannot change its host.
    if (event.ownerId !== previous.ownerId) endMeeting(event);
    syncMeeting(event);
  });

  jobs.defineJob(MEETING_JOB, (eventId) => {
    const event = store.findEvent(eventId);
    syncMeeting(event);
    services.eventNotifications.publishUpdate(event);
  });

  function findMeeting(event) {
    return event.meetingMode ? services.meetings.findSourceMeeting(toSource(event)) : undefined;
  }

  function findMeetingOccurrence(event) {
    return listNextOccurrences(event, clock.now()).find((occurrence) => !occurrence.isAllDay);
  }

  function endMeeting(event) {
    jobs.cancelJob(MEETING_JOB, event.id);
    services.meetings.endSourceMeeting(toSource(event));
  }

  function saveMeeting(event, { title, start, durationMin }) {
    services.meetings.saveSourceMeeting(services.users.getUser(event.ownerId), {
      ...toSource(event),
      enterpriseId: event.enterpriseId,
      title,
      start,
      durationMin,
      inviteeIds: services.events.listParticipantIds(event).filter((userId) => userId !== event.ownerId),
      mode: event.meetingMode,
    });
  }

  function syncMeeting(event) {
    const meeting = findMeeting(event);
    const occurrence = findMeetingOccurrence(event);
    if (meeting?.status === 'live' && !event.cancelledAt) {
      // A call in progress keeps its time and follows only the attendees. The next booking waits for its end.
      saveMeeting(event, meeting);
      if (occurrence && (event.repeat || occurrence.start !== meeting.start)) {
        jobs.scheduleJob(MEETING_JOB, event.id, clock.now() + LIVE_MEETING_RETRY_MS);
      }
    } else if (occurrence) {
      const durationMin = Math.min(Math.ceil(getDurationMs(occurrence) / MINUTE_MS), MAX_DURATION_MIN);
      saveMeeting(event, { ...occurrence, durationMin });
      if (event.repeat) jobs.scheduleJob(MEETING_JOB, event.id, toEpochMs(occurrence.end));
    } else {
      endMeeting(event);
    }
  }

  function attachMeeting(user, eventId, { mode }) {
    const event = services.events.requireEditableEvent(user, eventId);
    if (!findMeetingOccurrence(event)) throw new ConflictError('meetingNeedsTimedEvent');
    store.updateMeetingMode(eventId, mode);
    syncMeeting({ ...event, meetingMode: mode });
    services.eventNotifications.announceMeetingChange(user, event, 'meetingAttached');
    return services.events.viewEvent(user, eventId);
  }

  function detachMeeting(user, eventId) {
    const event = services.events.requireEditableEvent(user, eventId);
    if (!event.meetingMode) throw new ConflictError();
    store.updateMeetingMode(eventId, null);
    endMeeting(event);
    services.eventNotifications.announceMeetingChange(user, event, 'meetingDetached');
    return services.events.viewEvent(user, eventId);
  }

  return { findMeeting, attachMeeting, detachMeeting };
}
