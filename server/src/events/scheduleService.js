import { getDateRange, isInDateRange } from '@daybench/rules/events/scheduleEntries';
import { listWorkingHalfDays, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { DAY_MS, listDates, toIso } from '@daybench/rules/time';
import { createEventStore } from './eventStore.js';
import { listOccurrences } from './occurrences.js';

const MAX_DUE_TASK_COUNT = 2000;
// An all-day event is stored with its bounds in its own time zone, which can be 26 hours from the viewer's.
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

function buildDayEntry(kind, id, date) {
  return { kind, id, isAllDay: true, startDate: date, endDate: date };
}

/** One entry for each working date. `half` is 1 or 2 for half a day, and otherwise null. */
function buildLeaveEntries(leave, workSchedule, dates) {
  const halfDays = listWorkingHalfDays(workSchedule, leave);
  return dates.flatMap((date) => {
    const halves = [1, 2].filter((half) => halfDays.includes(toHalfDay(date, half)));
    if (halves.length === 0) return [];
    const half = halves.length === 1 ? halves[0] : null;
    return [
      {
        ...buildDayEntry('leave', leave.id, date),
        subtype: leave.subtype,
        half,
        path: `/requests/${leave.id}`,
      },
    ];
  });
}

function buildCalendarEntries({ calendar }, dates) {
  return dates
    .filter((date) => date in calendar)
    .map((date) => buildDayEntry(calendar[date] ? 'workingDay' : 'dayOff', date, date));
}

/** All-day entries come first, and timed ones follow by start. */
function compareEntries(first, second) {
  const [firstKey, secondKey] = [first, second].map((entry) => (entry.isAllDay ? '' : entry.start));
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** A person's calendar: events, other areas' appointments, due tasks, leave and the enterprise's days off. */
export function createScheduleService({ database, hooks, services }) {
  const store = createEventStore(database);

  function listEventEntries(enterpriseId, userId, interval) {
    return store.listEventsInInterval({ enterpriseId, userId, ...interval }).flatMap((event) => {
      const { id, response, meetingMode } = event;
      return listOccurrences(event, interval).map(({ isCancelled, ...occurrence }) => ({
        kind: 'event',
        id,
        response,
        meetingMode,
        ...occurrence,
      }));
    });
  }

  /** The meetings and visits that other areas hold for `user`. Checks no access. */
  function listAppointments(enterpriseId, user, { start, end }) {
    return hooks.emit('schedule.list', { user, enterpriseId, start: toIso(start), end: toIso(end) }).flat();
  }

  function listTaskEntries(enterpriseId, userId, { start, end }) {
    return services.taskLists
      .listDueTasks({ enterpriseId, userId, start, end, limit: MAX_DUE_TASK_COUNT })
      .map(({ id, title, due }) => ({ kind: 'task', id, title, start: due, end: due, path: `/tasks/${id}` }));
  }

  /** `timeZone` decides where the dates begin and end, and defaults to the enterprise's. */
  function listEntries(user, enterpriseId, { firstDate, lastDate, timeZone }) {
    services.members.requireMember(user, enterpriseId);
    const workSchedule = services.workSchedules.getSchedule(enterpriseId, user.id);
    const range = getDateRange(firstDate, lastDate, timeZone ?? workSchedule.timeZone);
    const eventInterval = { start: range.start - TIME_ZONE_MARGIN_MS, end: range.end + TIME_ZONE_MARGIN_MS };
    const dates = listDates(firstDate, lastDate);
    const approvedLeave = services.leave.listApprovedLeave({
      enterpriseId,
      userId: user.id,
      firstDate,
      lastDate,
    });
    const items = [
      ...buildCalendarEntries(workSchedule, dates),
      ...approvedLeave.flatMap((leave) => buildLeaveEntries(leave, workSchedule, dates)),
      ...listEventEntries(enterpriseId, user.id, eventInterval).filter((entry) =>
        isInDateRange(entry, range),
      ),
      ...listAppointments(enterpriseId, user, range),
      ...listTaskEntries(enterpriseId, user.id, range),
    ];
    return { items: items.sort(compareEntries), next: null };
  }

  return { listEntries, listAppointments };
}
