import { isInWeeklyPeriod } from '../weeklyHours.js';

/** Judged in the station's own time zone. */
export function isStationOpen({ openingHours, timeZone }, instant) {
  return openingHours.some(({ weekdays, open, close }) =>
    isInWeeklyPeriod({ weekdays, start: open, end: close }, instant, timeZone),
  );
}
