import { getDateRange, overlapsInterval } from '@daybench/rules/events/scheduleEntries';
import {
  addDaysToDate,
  DAY_MS,
  getZonedDate,
  getZonedInstant,
  getZonedTime,
  toEpochMs,
  toIso,
} from '@daybench/rules/time';
import { LRUCache } from 'lru-cache';
import { getFirstDate, listSeriesDates } from './recurrence.js';

// Enough to get past the occurrences that getEarliestDate includes but that are already over.
const LOOKAHEAD_COUNT = 5;

// The time-zone conversion is most of the cost of an occurrence, and many occurrences share a date and time.
const zonedInstants = new LRUCache({ max: 5000, memoMethod: (key) => getZonedInstant(...key.split(' ')) });

/** Returns the five timing fields. An all-day event's instants are its bounds in `timeZone`. */
export function resolveTiming({ isAllDay, start, end, startDate, endDate }, timeZone) {
  if (!isAllDay) return { isAllDay, start, end, startDate: null, endDate: null };
  const range = getDateRange(startDate, endDate, timeZone);
  return { isAllDay, start: toIso(range.start), end: toIso(range.end), startDate, endDate };
}

export function hasSameTiming(first, second) {
  return first.isAllDay === second.isAllDay && first.start === second.start && first.end === second.end;
}

export function getDurationMs({ start, end }) {
  return toEpochMs(end) - toEpochMs(start);
}

/** The timing of `event` on `date`: the same wall-clock start in its time zone, and the same length. */
function getTimingOnDate(event, date) {
  const { isAllDay, timeZone } = event;
  if (isAllDay) {
    const extraDayCount = (toEpochMs(event.endDate) - toEpochMs(event.startDate)) / DAY_MS;
    return resolveTiming(
      { isAllDay, startDate: date, endDate: addDaysToDate(date, extraDayCount) },
      timeZone,
    );
  }
  const start = zonedInstants.memo(`${date} ${getZonedTime(event.start, timeZone)} ${timeZone}`);
  return resolveTiming({ isAllDay, start: toIso(start), end: toIso(start + getDurationMs(event)) }, timeZone);
}

/** `date` is the original date of an occurrence in a series, and null for an event that does not repeat. */
export function buildOccurrence(event, date) {
  return {
    date,
    title: event.title,
    place: event.place,
    path: date ? `/events/${event.id}?occurrence=${date}` : `/events/${event.id}`,
    isCancelled: Boolean(event.cancelledAt),
    ...(date ? getTimingOnDate(event, date) : resolveTiming(event, event.timeZone)),
    ...event.exceptions[date],
  };
}

/** No regular occurrence that starts before this date is still running at `instant`. */
function getEarliestDate(event, instant) {
  return getZonedDate(instant - getDurationMs(event) - DAY_MS, event.timeZone);
}

/** Lists the occurrences on the series dates within `bounds`, and every moved one, in order of start. */
function expandEvent(event, bounds) {
  const movedDates = Object.keys(event.exceptions).filter((date) => event.exceptions[date].start);
  const dates = event.repeat ? [...new Set([...listSeriesDates(event, bounds), ...movedDates])] : [null];
  return dates
    .map((date) => buildOccurrence(event, date))
    .filter((occurrence) => !occurrence.isCancelled)
    .sort((first, second) => toEpochMs(first.start) - toEpochMs(second.start));
}

/** Lists the occurrences that overlap `interval`, which is `{ start, end }` in epoch milliseconds. */
export function listOccurrences(event, interval) {
  const bounds = event.repeat && {
    fromDate: getEarliestDate(event, interval.start),
    toDate: getZonedDate(interval.end, event.timeZone),
  };
  return expandEvent(event, bounds).filter((occurrence) => overlapsInterval(occurrence, interval));
}

/** Lists those running at `instant` and at least the next one, however far ahead it is. */
export function listNextOccurrences(event, instant) {
  const count = Object.keys(event.exceptions).length + LOOKAHEAD_COUNT;
  const occurrences = expandEvent(event, { fromDate: getEarliestDate(event, instant), count });
  return occurrences.filter((occurrence) => toEpochMs(occurrence.end) > instant);
}

/** The occurrence that represents the whole event: the current or next one, or else the first. */
export function getDefaultOccurrence(event, now) {
  return listNextOccurrences(event, now)[0] ?? buildOccurrence(event, event.repeat && getFirstDate(event));
}

/** Returns epoch milliseconds between which all occurrences lie. */
export function getEventRange(event) {
  const timings = [event, ...Object.values(event.exceptions).filter((exception) => exception.start)];
  if (event.repeatUntil) timings.push(getTimingOnDate(event, event.repeatUntil));
  const isEndless = event.repeat && !event.repeatUntil;
  return {
    rangeStart: Math.min(...timings.map(({ start }) => toEpochMs(start))),
    rangeEnd: isEndless ? Number.MAX_SAFE_INTEGER : Math.max(...timings.map(({ end }) => toEpochMs(end))),
  };
}
