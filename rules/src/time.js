import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';

// An instant is epoch milliseconds or ISO 8601 text, a date is 'YYYY-MM-DD', and a time is 'HH:mm'.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 5000;

const offsetCache = new Map();

export function toIso(instant) {
  return new Date(instant).toISOString();
}

export function toEpochMs(instant) {
  return new Date(instant).getTime();
}

export function addDaysToDate(date, dayCount) {
  return toIso(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Lists the dates from `firstDate` to `lastDate`, both inclusive. */
export function listDates(firstDate, lastDate) {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDaysToDate(date, 1)) dates.push(date);
  return dates;
}

/** `month` is 'YYYY-MM'. */
export function addMonthsToMonth(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return toIso(Date.UTC(year, monthNumber - 1 + monthCount)).slice(0, 7);
}

export function getMonthRange(month) {
  return { firstDate: `${month}-01`, lastDate: addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1) };
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Cached by quarter-hour, at which all clock changes fall, because Intl is slow on phones. */
export function getUtcOffsetMinutes(instant, timeZone) {
  const cacheKey = `${timeZone}|${Math.floor(toEpochMs(instant) / QUARTER_HOUR_MS)}`;
  if (!offsetCache.has(cacheKey)) {
    if (offsetCache.size >= MAX_CACHED_OFFSETS) offsetCache.clear();
    offsetCache.set(cacheKey, tzOffset(timeZone, new Date(instant)));
  }
  return offsetCache.get(cacheKey);
}

/** The date and time that clocks in `timeZone` read at `instant`, written as if they were UTC. */
export function toWallClockIso(instant, timeZone) {
  return toIso(toEpochMs(instant) + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS);
}

export function getZonedDate(instant, timeZone) {
  return toWallClockIso(instant, timeZone).slice(0, 10);
}

export function getZonedTime(instant, timeZone) {
  return toWallClockIso(instant, timeZone).slice(11, 16);
}

/** Returns the epoch milliseconds at which clocks in `timeZone` read `date` and `time`. */
export function getZonedInstant(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new TZDateMini(year, month - 1, day, hour, minute, timeZone).getTime();
}

export function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
