import { isInWeeklyPeriod } from '../weeklyHours.js';

export function isWithinStaffedHours({ staffedHours, timeZone }, instant) {
  return staffedHours.some((period) => isInWeeklyPeriod(period, instant, timeZone));
}
