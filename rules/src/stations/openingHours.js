import { addDaysToDate, getIsoWeekday, getZonedDate, getZonedTime } from '../time.js';

/** Judged in the station's own time zone. A period whose `close` is not after `open` ends on the next day. */
export function isStationOpen({ openingHours, timeZone }, instant) {
  const date = getZonedDate(instant, timeZone);
  const time = getZonedTime(instant, timeZone);
  return openingHours.some(({ weekdays, open, close }) => {
    const hasOpenedToday = weekdays.includes(getIsoWeekday(date)) && time >= open;
    if (open < close) return hasOpenedToday && time < close;
    return hasOpenedToday || (weekdays.includes(getIsoWeekday(addDaysToDate(date, -1))) && time < close);
  });
}
