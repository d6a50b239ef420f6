import { eventCreateSchema } from '@daybench/rules/events/eventSchemas';
import { getIsoWeekday } from '@daybench/rules/time';
import { ConflictError, FieldError, NotFoundError, parseInput } from '../platform/errors.js';
import { buildOccurrence, hasSameTiming, resolveTiming } from './occurrences.js';
import { getFirstDate, isSeriesDate } from './recurrence.js';

// Pure functions from an event and a change to the changed event.

const MAX_EXCEPTION_COUNT = 500;

/** Returns the title, place and timing of `next`, each only where it differs from `previous`. */
function pickDifferences(previous, next, timeZone) {
  return {
    ...(next.title !== previous.title && { title: next.title }),
    ...(next.place !== previous.place && { place: next.place }),
    ...(!hasSameTiming(next, previous) && resolveTiming(next, timeZone)),
  };
}

/** Sets the fields of `input`, an output of eventCreateSchema. Attendees who stay keep their response. */
export function applyEventInput(event, { attendeeIds, ...input }) {
  const findAttendee = (userId) => event.attendees.find((attendee) => attendee.userId === userId);
  const changedEvent = {
    ...event,
    ...input,
    ...resolveTiming(input, event.timeZone),
    repeatUntil: input.repeat ? input.repeatUntil : null,
    attendees: attendeeIds
      .filter((userId) => userId !== event.ownerId)
      .map((userId) => findAttendee(userId) ?? { userId, response: 'pending' }),
  };
  const { repeat, repeatUntil } = changedEvent;
  const firstDate = getFirstDate(changedEvent);
  if (repeatUntil && repeatUntil < firstDate) throw new FieldError('repeatUntil', 'seriesEndsBeforeStart');
  if (repeat === 'weekdays' && getIsoWeekday(firstDate) > 5)
    throw new FieldError('repeat', 'startsOnWeekend');
  return changedEvent;
}

/** Drops the exceptions of dates that left the series, and the fields that were just set for the whole series. */
function rebaseExceptions(previous, event) {
  const seriesChanges = pickDifferences(previous, event, event.timeZone);
  const exceptions = {};
  for (const [date, exception] of Object.entries(previous.exceptions)) {
    const keptFields = Object.entries(exception).filter(([field]) => !(field in seriesChanges));
    if (keptFields.length > 0 && isSeriesDate(event, date)) exceptions[date] = Object.fromEntries(keptFields);
  }
  return exceptions;
}

/** A response was given for a time, so a new time or rule makes every response pending again. */
export function applySeriesChanges(previous, changes) {
  const event = applyEventInput(previous, parseInput(eventCreateSchema, { ...previous, ...changes }));
  const isRescheduled = !hasSameTiming(previous, event) || previous.repeat !== event.repeat;
  return {
    ...event,
    exceptions: rebaseExceptions(previous, event),
    attendees: event.attendees.map((attendee) =>
      isRescheduled ? { ...attendee, response: 'pending' } : attendee,
    ),
  };
}

export function setException(event, date, exception) {
  if (!isSeriesDate(event, date)) throw new NotFoundError();
  if (event.exceptions[date]?.isCancelled) throw new ConflictError('eventCancelled');
  const exceptions = { ...event.exceptions, [date]: exception };
  if (Object.keys(exception).length === 0) delete exceptions[date];
  if (Object.keys(exceptions).length > MAX_EXCEPTION_COUNT) {
    throw new ConflictError('tooManyExceptions', { limit: MAX_EXCEPTION_COUNT });
  }
  return { ...event, exceptions };
}

export function applyOccurrenceChanges(event, date, changes) {
  const input = parseInput(eventCreateSchema, { ...buildOccurrence(event, date), ...changes });
  const occurrence = { ...input, ...resolveTiming(input, event.timeZone) };
  const regularOccurrence = buildOccurrence({ ...event, exceptions: {} }, date);
  return setException(event, date, pickDifferences(regularOccurrence, occurrence, event.timeZone));
}
