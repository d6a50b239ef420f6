import * as z from 'zod';
import { createIdListSchema, createLineSchema, dateSchema, instantSchema } from '../commonSchemas.js';
import { MEETING_MODES } from '../meetings/meetingSchemas.js';
import { DAY_MS, toEpochMs } from '../time.js';
import { timeZoneSchema } from '../timeZoneSchema.js';

export const MAX_ATTENDEE_COUNT = 200;
export const MAX_EVENT_DAYS = 90;
const MAX_REMINDER_MIN = 7 * 24 * 60;

// An occurrence must end before the next one starts.
const MAX_DAYS_BY_REPEAT = { daily: 1, weekdays: 1, weekly: 7, monthly: 28 };
export const REPEAT_RULES = Object.keys(MAX_DAYS_BY_REPEAT);

// A timed event has `start` and `end`. An all-day event has `startDate` and `endDate`, both inclusive.
const occurrenceFields = {
  title: createLineSchema(1, 200),
  place: createLineSchema(0, 200)
    .transform((place) => place || null)
    .nullable(),
  isAllDay: z.boolean(),
  start: instantSchema.nullish(),
  end: instantSchema.nullish(),
  startDate: dateSchema.nullish(),
  endDate: dateSchema.nullish(),
};

const seriesFields = {
  attendeeIds: createIdListSchema(0, MAX_ATTENDEE_COUNT),
  reminderMin: z.int().min(0).max(MAX_REMINDER_MIN).nullable(),
  repeat: z.enum(REPEAT_RULES).nullable(),
  repeatUntil: dateSchema.nullable(),
};

/** A zod refinement: the event has both bounds, in order, and is not too long. */
export function checkEventTiming(event, context) {
  const addIssue = (field, message, params) =>
    context.addIssue({ code: 'custom', path: [field], message, params });
  const [startField, endField] = event.isAllDay ? ['startDate', 'endDate'] : ['start', 'end'];
  const missingField = [startField, endField].find((field) => !event[field]);
  const durationMs =
    toEpochMs(event[endField]) - toEpochMs(event[startField]) + (event.isAllDay ? DAY_MS : 0);

  if (missingField) addIssue(missingField, 'validation.required');
  else if (durationMs <= 0) addIssue(endField, 'validation.endBeforeStart');
  else if (durationMs > MAX_EVENT_DAYS * DAY_MS) {
    addIssue(endField, 'validation.eventTooLong', { limit: MAX_EVENT_DAYS });
  } else if (event.repeat && durationMs > MAX_DAYS_BY_REPEAT[event.repeat] * DAY_MS) {
    addIssue('repeat', 'validation.occurrencesOverlap');
  }
}

export const eventCreateSchema = z
  .object({
    ...occurrenceFields,
    place: occurrenceFields.place.default(null),
    isAllDay: occurrenceFields.isAllDay.default(false),
    attendeeIds: seriesFields.attendeeIds.default([]),
    reminderMin: seriesFields.reminderMin.default(null),
    repeat: seriesFields.repeat.default(null),
    repeatUntil: seriesFields.repeatUntil.default(null),
    timeZone: timeZoneSchema.optional(),
  })
  .superRefine(checkEventTiming);

// The server merges these changes into the stored event, and checks the result with eventCreateSchema.
export const eventUpdateSchema = z.object({ ...occurrenceFields, ...seriesFields }).partial();
export const occurrenceUpdateSchema = z.strictObject(occurrenceFields).partial();

export const eventQuerySchema = z.object({ occurrence: dateSchema.optional() });
export const occurrenceParamsSchema = z.object({ eventId: z.string(), date: dateSchema });
export const eventMeetingSchema = z.object({ mode: z.enum(MEETING_MODES).default('video') });
