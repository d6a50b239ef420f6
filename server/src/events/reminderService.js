import { hash } from 'node:crypto';
import { MAX_DEVICE_REMINDER_COUNT } from '@daybench/rules/events/scheduleSchemas';
import { DAY_MS, getZonedInstant, MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';
import { createEventStore } from './eventStore.js';
import { listNextOccurrences, listOccurrences } from './occurrences.js';
import { createReminderStore } from './reminderStore.js';

const REMINDER_JOB = 'event.reminder';
const DEVICE_HORIZON_MS = 35 * DAY_MS;
const ALL_DAY_START_TIME = '09:00';

/** An all-day reminder counts back from the morning in wall-clock time, so that it never rings at midnight. */
function getReminderTime({ reminderMin, timeZone }, { isAllDay, start, startDate }) {
  if (!isAllDay) return toEpochMs(start) - reminderMin * MINUTE_MS;
  const wallClock = toIso(toEpochMs(`${startDate}T${ALL_DAY_START_TIME}Z`) - reminderMin * MINUTE_MS);
  return getZonedInstant(wallClock.slice(0, 10), wallClock.slice(11, 16), timeZone);
}

/** The id is a hash of the content, so a confirmation holds only for the occurrence as it now stands. */
function buildReminder(event, occurrence) {
  const { title, place, isAllDay, start, startDate, path } = occurrence;
  const remindAt = toIso(getReminderTime(event, occurrence));
  const content = {
    enterpriseId: event.enterpriseId,
    title,
    place,
    isAllDay,
    start,
    startDate,
    path,
    remindAt,
  };
  return { id: hash('sha256', JSON.stringify(content), 'base64url'), ...content };
}

/** Phones schedule reminders themselves. The server mails each one that no phone has confirmed. */
export function createReminderService({ database, clock, hooks, jobs, services }) {
  const eventStore = createEventStore(database);
  const store = createReminderStore(database);

  hooks.on('event.saved', ({ event }) => scheduleNextReminder(event));

  jobs.defineJob(REMINDER_JOB, (eventId, { dueAt }) => {
    const event = eventStore.findEvent(eventId);
    const now = clock.now();
    // After downtime this includes every missed reminder whose occurrence has not ended.
    const interval = { start: now, end: now + event.reminderMin * MINUTE_MS + DAY_MS };
    for (const occurrence of listOccurrences(event, interval)) {
      const reminderTime = getReminderTime(event, occurrence);
      if (dueAt <= reminderTime && reminderTime <= now) mailReminder(event, occurrence);
    }
    scheduleNextReminder(event);
  });

  function scheduleNextReminder(event) {
    jobs.cancelJob(REMINDER_JOB, event.id);
    if (event.reminderMin === null) return;
    const reminderTimes = listNextOccurrences(event, clock.now() + event.reminderMin * MINUTE_MS)
      .map((occurrence) => getReminderTime(event, occurrence))
      .filter((reminderTime) => reminderTime > clock.now());
    if (reminderTimes.length === 0) return;
    const dueAt = Math.min(...reminderTimes);
    jobs.scheduleJob(REMINDER_JOB, event.id, dueAt, { dueAt });
  }

  function mailReminder(event, occurrence) {
    const reminder = buildReminder(event, occurrence);
    const attendingIds = event.attendees
      .filter(({ response }) => response !== 'declined')
      .map(({ userId }) => userId);
    services.notifications.mailUsers({
      ...services.eventNotifications.buildNotice('reminder', event, occurrence),
      userIds: [event.ownerId, ...attendingIds].filter((userId) => !store.isConfirmed(userId, reminder.id)),
      mailCategory: 'reminders',
    });
  }

  /**
   * Lists the next reminders of `user` in every enterprise. One stays listed until its occurrence ends, so that
   * a device does not cancel a reminder that the system is about to deliver late.
   */
  function listReminders(user) {
    const interval = { start: clock.now(), end: clock.now() + DEVICE_HORIZON_MS };
    const items = eventStore
      .listEventsInInterval({ userId: user.id, enterpriseId: null, ...interval })
      .filter((event) => event.reminderMin !== null && event.response !== 'declined')
      .filter((event) => services.members.findMember(event.enterpriseId, user.id))
      .flatMap((event) =>
        listOccurrences(event, interval).map((occurrence) => buildReminder(event, occurrence)),
      )
      .sort((first, second) => toEpochMs(first.remindAt) - toEpochMs(second.remindAt))
      .slice(0, MAX_DEVICE_REMINDER_COUNT);
    return { items, next: null };
  }

  /** Replaces the confirmations of `session`. They are deleted with it at sign-out. */
  function confirmReminders(session, reminderIds) {
    store.saveConfirmation(session.id, session.user.id, reminderIds);
    return { reminderIds };
  }

  return { listReminders, confirmReminders };
}
