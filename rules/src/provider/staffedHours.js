import { addDaysToDate, getIsoWeekday, getZonedDate, getZonedTime } from '../time.js';

/** A period whose end is not after its start runs into the next day, so 00:00-00:00 is a whole day. */
export function isWithinStaffedHours({ staffedHours, timeZone }, instant) {
  const date = getZonedDate(instant, timeZone);
  const time = getZonedTime(instant, timeZone);
  return staffedHours.some(({ weekdays, start, end }) => {
    const hasStartedToday = weekdays.includes(getIsoWeekday(date)) && time >= start;
    if (start < end) return hasStartedToday && time < end;
    return hasStartedToday || (weekdays.includes(getIsoWeekday(addDaysToDate(date, -1))) && time < end);
  });
}
