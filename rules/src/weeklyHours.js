import { addDaysToDate, getIsoWeekday, getZonedDate, getZonedTime } from './time.js';

/** A period whose `end` is not after its `start` runs into the next day, so 00:00-00:00 is a whole day. */
export function isInWeeklyPeriod({ weekdays, start, end }, instant, timeZone) {
  const date = getZonedDate(instant, timeZone);
  const time = getZonedTime(instant, timeZone);
  const hasStartedToday = weekdays.includes(getIsoWeekday(date)) && time >= start;
  if (start < end) return hasStartedToday && time < end;
  return hasStartedToday || (weekdays.includes(getIsoWeekday(addDaysToDate(date, -1))) && time < end);
}
