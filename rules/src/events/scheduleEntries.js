import { addDaysToDate, getZonedInstant, toEpochMs } from '../time.js';

// A schedule entry has the instants `start` and `end`. When `isAllDay`, its `startDate` and `endDate` apply
// instead, and are the same in every time zone.

/** Returns the dates with `start` and `end`: their bounds in `timeZone`, in epoch milliseconds. */
export function getDateRange(firstDate, lastDate, timeZone) {
  return {
    firstDate,
    lastDate,
    start: getZonedInstant(firstDate, '00:00', timeZone),
    end: getZonedInstant(addDaysToDate(lastDate, 1), '00:00', timeZone),
  };
}

/** Ends are exclusive. An entry without duration, such as a due time, is in the interval that holds its start. */
export function overlapsInterval(entry, { start, end }) {
  const entryStart = toEpochMs(entry.start);
  return entryStart < end && (entryStart >= start || toEpochMs(entry.end) > start);
}

/** `range` comes from getDateRange. */
export function isInDateRange(entry, range) {
  if (entry.isAllDay) return entry.startDate <= range.lastDate && entry.endDate >= range.firstDate;
  return overlapsInterval(entry, range);
}

export function listDayEntries(entries, date, timeZone) {
  const range = getDateRange(date, date, timeZone);
  return entries.filter((entry) => isInDateRange(entry, range));
}
