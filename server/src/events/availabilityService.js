import { overlapsInterval } from '@daybench/rules/events/scheduleEntries';
import { getHalfDayInterval } from '@daybench/rules/requests/leaveHalfDays';
import { DAY_MS, getZonedDate, toEpochMs } from '@daybench/rules/time';
import { createEventStore } from './eventStore.js';
import { listNextOccurrences } from './occurrences.js';

/** Says whether colleagues are free, busy or away, and never why. */
export function createAvailabilityService({ database, services }) {
  const store = createEventStore(database);

  function isAway({ enterpriseId, userId, interval }) {
    const workSchedule = services.workSchedules.getSchedule(enterpriseId, userId);
    // An overnight shift that began on the previous date may still be running.
    const firstDate = getZonedDate(interval.start - DAY_MS, workSchedule.timeZone);
    const lastDate = getZonedDate(interval.end, workSchedule.timeZone);
    return services.leave
      .listApprovedLeave({ enterpriseId, userId, firstDate, lastDate })
      .map((leave) => ({
        start: getHalfDayInterval(workSchedule, leave.firstHalfDay).start,
        end: getHalfDayInterval(workSchedule, leave.lastHalfDay).end,
      }))
      .some((absence) => overlapsInterval(absence, interval));
  }

  function hasEvent({ enterpriseId, userId, interval, excludedEventId }) {
    return store
      .listEventsInInterval({ enterpriseId, userId, ...interval })
      .filter((event) => event.id !== excludedEventId && event.response !== 'declined')
      .some((event) =>
        listNextOccurrences(event, interval.start).some((occurrence) =>
          overlapsInterval(occurrence, interval),
        ),
      );
  }

  function hasAppointment({ enterpriseId, userId, interval }) {
    return services.schedule
      .listAppointments(enterpriseId, services.users.getUser(userId), interval)
      .some((appointment) => overlapsInterval(appointment, interval));
  }

  function getStatus(query) {
    if (isAway(query)) return 'away';
    return hasEvent(query) || hasAppointment(query) ? 'busy' : 'free';
  }

  function listAvailability(user, enterpriseId, { userIds, start, end, excludedEventId }) {
    services.members.requireMember(user, enterpriseId);
    // Excluding an event shows who attends it.
    if (excludedEventId) services.events.requireEvent(user, excludedEventId);
    const interval = { start: toEpochMs(start), end: toEpochMs(end) };
    const items = userIds
      .filter((userId) => services.members.findMember(enterpriseId, userId))
      .map((userId) => ({ userId, status: getStatus({ enterpriseId, userId, interval, excludedEventId }) }));
    return { items, next: null };
  }

  return { listAvailability };
}
