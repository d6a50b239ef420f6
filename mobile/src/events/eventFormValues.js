import { dateSchema, instantSchema } from '@daybench/rules/commonSchemas';
import { getZonedDate, getZonedInstant, HOUR_MS, MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';

const START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_START_TIME = '09:00';

/** Minutes before the start. */
export function listReminderChoices(isAllDay) {
  return isAllDay ? [0, 1440, 2880, 10_080] : [0, 5, 10, 15, 30, 60, 1440];
}

export function getDefaultReminderMin(isAllDay) {
  return isAllDay ? 0 : 10;
}

export function getDatesOfInstants({ start, end }, timeZone) {
  return { startDate: getZonedDate(start, timeZone), endDate: getZonedDate(toEpochMs(end) - 1, timeZone) };
}

function getHourFrom(start) {
  return { start: toIso(start), end: toIso(toEpochMs(start) + HOUR_MS) };
}

export function getDefaultInstants(date, timeZone) {
  return getHourFrom(getZonedInstant(date, DEFAULT_START_TIME, timeZone));
}

function getInitialInstants(params, now, timeZone) {
  const start = instantSchema.safeParse(params.start).data;
  const date = dateSchema.safeParse(params.date).data;
  if (start) return getHourFrom(start);
  if (date && date !== getZonedDate(now, timeZone)) return getDefaultInstants(date, timeZone);
  return getHourFrom(Math.ceil(now / START_STEP_MS) * START_STEP_MS);
}

/** `params` are the route's, and may name a `start` instant or a `date`. */
export function getNewEventValues(params, now, timeZone) {
  const instants = getInitialInstants(params, now, timeZone);
  return {
    title: '',
    place: '',
    isAllDay: false,
    ...instants,
    ...getDatesOfInstants(instants, timeZone),
    repeat: null,
    repeatUntil: null,
    attendees: [],
    reminderMin: getDefaultReminderMin(false),
  };
}

/** The form holds both instants and dates, so that "All day" can be switched either way. */
export function getStoredEventValues(event, timeZone) {
  const {
    title,
    place,
    isAllDay,
    start,
    end,
    startDate,
    endDate,
    repeat,
    repeatUntil,
    attendees,
    reminderMin,
  } = event;
  const timing = isAllDay
    ? { startDate, endDate, ...getDefaultInstants(startDate, timeZone) }
    : { start, end, ...getDatesOfInstants(event, timeZone) };
  return { title, place: place ?? '', isAllDay, ...timing, repeat, repeatUntil, attendees, reminderMin };
}

export function toEventInput({ attendees, ...values }) {
  return { ...values, attendeeIds: attendees.map(({ userId }) => userId) };
}

export function toOccurrenceInput({ attendeeIds, reminderMin, repeat, repeatUntil, ...input }) {
  return input;
}
