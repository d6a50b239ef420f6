import { addDaysToDate, getIsoWeekday, getZonedDate, getZonedInstant, toEpochMs } from '../time.js';

// A work schedule is `{ timeZone, periods, calendar }`:
// - `periods` lists shifts, each with `isExempt`, in ascending `effectiveDate`.
// - `calendar` maps a date to true (make-up working day) or false (day off).

export const DEFAULT_SHIFT = {
  workStart: '09:00',
  workEnd: '18:00',
  breakStart: null,
  breakEnd: null,
  weekdays: [1, 2, 3, 4, 5],
};

// Time zone conversion costs far more than the rest of a day's evaluation.
const boundsCache = new Map();
const MAX_CACHED_BOUNDS = 10_000;

/** A time earlier than `workStart` falls on the next calendar day of an overnight shift. */
function getDayOffset(shift, time) {
  return time < shift.workStart ? 1 : 0;
}

export function hasValidBreak(shift) {
  if (shift.breakStart === null || shift.breakEnd === null) return shift.breakStart === shift.breakEnd;
  const [start, breakStart, breakEnd, end] = [
    shift.workStart,
    shift.breakStart,
    shift.breakEnd,
    shift.workEnd,
  ].map((time) => `${getDayOffset(shift, time)} ${time}`);
  return start < breakStart && breakStart < breakEnd && breakEnd < end;
}

/** `entries` ascend by `effectiveDate`. The first one also covers all earlier dates. */
export function findEffectiveEntry(entries, date) {
  return entries.findLast((entry) => entry.effectiveDate <= date) ?? entries[0];
}

export function getShift(schedule, date) {
  return findEffectiveEntry(schedule.periods, date);
}

export function isWorkingDay(schedule, date) {
  return schedule.calendar[date] ?? getShift(schedule, date).weekdays.includes(getIsoWeekday(date));
}

function computeShiftBounds(shift, date, timeZone) {
  const toInstant = (time) => getZonedInstant(addDaysToDate(date, getDayOffset(shift, time)), time, timeZone);
  const start = toInstant(shift.workStart);
  const end = toInstant(shift.workEnd);
  const midpoint = (start + end) / 2;
  return {
    start,
    end,
    firstHalfEnd: shift.breakStart ? toInstant(shift.breakStart) : midpoint,
    secondHalfStart: shift.breakEnd ? toInstant(shift.breakEnd) : midpoint,
  };
}

/** Epoch milliseconds of the shift starting on `date`. The halves meet at the break, or else the midpoint. */
export function getShiftBounds(schedule, date) {
  const shift = getShift(schedule, date);
  const cacheKey = [
    schedule.timeZone,
    date,
    shift.workStart,
    shift.workEnd,
    shift.breakStart,
    shift.breakEnd,
  ].join();
  if (!boundsCache.has(cacheKey)) {
    if (boundsCache.size >= MAX_CACHED_BOUNDS) boundsCache.clear();
    boundsCache.set(cacheKey, computeShiftBounds(shift, date, schedule.timeZone));
  }
  return boundsCache.get(cacheKey);
}

/** A work day ends midway between the end of its shift and the start of the next day's. */
export function getWorkDayEnd(schedule, date) {
  return (getShiftBounds(schedule, date).end + getShiftBounds(schedule, addDaysToDate(date, 1)).start) / 2;
}

export function getWorkDay(schedule, instant) {
  let date = addDaysToDate(getZonedDate(instant, schedule.timeZone), -1);
  while (toEpochMs(instant) >= getWorkDayEnd(schedule, date)) date = addDaysToDate(date, 1);
  return date;
}
