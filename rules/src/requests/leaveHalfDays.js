import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { getShiftBounds, isWorkingDay } from '../attendance/workSchedule.js';
import { addDaysToDate, getZonedDate, listDates } from '../time.js';

// A half-day is 'YYYY-MM-DD/1' or 'YYYY-MM-DD/2', which sorts chronologically. Leave is stored as the range
// `{ firstHalfDay, lastHalfDay }`, so that a later change of working hours cannot change its length.

export function toHalfDay(date, half) {
  return `${date}/${half}`;
}

export function parseHalfDay(halfDay) {
  const [date, half] = halfDay.split('/');
  return { date, half: Number(half) };
}

export function getDateHalfDayRange(firstDate, lastDate) {
  return { firstHalfDay: toHalfDay(firstDate, 1), lastHalfDay: toHalfDay(lastDate, 2) };
}

export function includesHalfDay(range, halfDay) {
  return range.firstHalfDay <= halfDay && halfDay <= range.lastHalfDay;
}

function listHalfDays(dates) {
  return dates.flatMap((date) => [toHalfDay(date, 1), toHalfDay(date, 2)]);
}

/** Returns `{ start, end }` in epoch milliseconds. */
export function getHalfDayInterval(schedule, halfDay) {
  const { date, half } = parseHalfDay(halfDay);
  const bounds = getShiftBounds(schedule, date);
  return half === 1
    ? { start: bounds.start, end: bounds.firstHalfEnd }
    : { start: bounds.secondHalfStart, end: bounds.end };
}

/** Returns the range of half-days that the instants `start` and `end` overlap, or null if there is none. */
export function findHalfDayRange(schedule, start, end) {
  // An overnight shift that began on the previous date may still be running at `start`.
  const firstDate = addDaysToDate(getZonedDate(start, schedule.timeZone), -1);
  const candidates = listHalfDays(listDates(firstDate, getZonedDate(end, schedule.timeZone)));
  const isOverlapped = (halfDay) =>
    areIntervalsOverlapping(getHalfDayInterval(schedule, halfDay), { start, end });
  const firstHalfDay = candidates.find(isOverlapped);
  return firstHalfDay ? { firstHalfDay, lastHalfDay: candidates.findLast(isOverlapped) } : null;
}

export function listWorkingHalfDays(schedule, range) {
  const dates = listDates(parseHalfDay(range.firstHalfDay).date, parseHalfDay(range.lastHalfDay).date);
  const workingDates = dates.filter((date) => isWorkingDay(schedule, date));
  return listHalfDays(workingDates).filter((halfDay) => includesHalfDay(range, halfDay));
}

export function countLeaveDays(schedule, range) {
  return listWorkingHalfDays(schedule, range).length / 2;
}

/** Returns `{ year, days }` for each calendar year in which `range` counts working time. */
export function listLeaveYears(schedule, range) {
  const years = listWorkingHalfDays(schedule, range).map((halfDay) => Number(halfDay.slice(0, 4)));
  return [...new Set(years)].map((year) => ({
    year,
    days: years.filter((other) => other === year).length / 2,
  }));
}
