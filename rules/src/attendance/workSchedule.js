import { addDaysToDate, getIsoWeekday, getZonedDate, getZonedInstant, toEpochMs } from '../time.js';

// A work schedule is `{ timeZone, periods, calendar }`:
// - `periods` lists shifts in ascending `effectiveDate`. The first one also covers all earlier dates.
// - `calendar` maps a date to true (make-up working day) or false (day off).

export const DEFAULT_SHIFT = {
  workStart: '09:00',
  workEnd: '18:00',
  breakStart: null,
  breakEnd: null,
  weekdays: [1, 2, 3, 4, 5],
};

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

export function getShift(schedule, date) {
  return schedule.periods.findLast((period) => period.effectiveDate <= date) ?? schedule.periods[0];
}

export function isWorkingDay(schedule, date) {
  return schedule.calendar[date] ?? getShift(schedule, date).weekdays.includes(getIsoWeekday(date));
}

/** Epoch milliseconds of the shift starting on `date`. The halves meet at the break, or else the midpoint. */
export function getShiftBounds(schedule, date) {
  const shift = getShift(schedule, date);
  const toInstant = (time) =>
    getZonedInstant(addDaysToDate(date, getDayOffset(shift, time)), time, schedule.timeZone);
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

/** A work day ends midway between the end of its shift and the start of the next day's. */
export function getWorkDayEnd(schedule, date) {
  return (getShiftBounds(schedule, date).end + getShiftBounds(schedule, addDaysToDate(date, 1)).start) / 2;
}

export function getWorkDay(schedule, instant) {
  let date = addDaysToDate(getZonedDate(instant, schedule.timeZone), -1);
  while (toEpochMs(instant) >= getWorkDayEnd(schedule, date)) date = addDaysToDate(date, 1);
  return date;
}
