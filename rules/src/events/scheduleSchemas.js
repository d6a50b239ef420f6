import * as z from 'zod';
import { createIdListSchema, dateSchema, idSchema, instantSchema } from '../commonSchemas.js';
import { DAY_MS, toEpochMs } from '../time.js';
import { checkEventTiming, MAX_ATTENDEE_COUNT } from './eventSchemas.js';
import { timeZoneSchema } from '../timeZoneSchema.js';

const MAX_SCHEDULE_DAYS = 62;
// iOS keeps at most 64 pending notifications for an app.
export const MAX_DEVICE_REMINDER_COUNT = 50;

export const scheduleQuerySchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema, timeZone: timeZoneSchema.optional() })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    error: 'validation.endBeforeStart',
  })
  .refine(
    ({ firstDate, lastDate }) => toEpochMs(lastDate) - toEpochMs(firstDate) < MAX_SCHEDULE_DAYS * DAY_MS,
    {
      path: ['lastDate'],
      error: 'validation.scheduleRangeTooLong',
      params: { limit: MAX_SCHEDULE_DAYS },
    },
  );

export const availabilitySchema = z
  .object({
    userIds: createIdListSchema(1, MAX_ATTENDEE_COUNT + 1),
    start: instantSchema,
    end: instantSchema,
    excludedEventId: idSchema.optional(),
  })
  .superRefine(checkEventTiming);

export const reminderConfirmationSchema = z.object({
  reminderIds: createIdListSchema(0, MAX_DEVICE_REMINDER_COUNT),
});
