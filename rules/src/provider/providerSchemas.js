import * as z from 'zod';
import { shiftFieldsSchema } from '../attendance/attendanceSchemas.js';
import { createParagraphSchema, timeSchema } from '../commonSchemas.js';
import { centsSchema } from '../ledger/ledgerSchemas.js';

export const MAX_STAFFED_PERIOD_COUNT = 7;

const staffedPeriodSchema = z.object({
  weekdays: shiftFieldsSchema.shape.weekdays,
  start: timeSchema,
  end: timeSchema,
});

export const providerSettingsSchema = z
  .object({
    staffedHours: z.array(staffedPeriodSchema).max(MAX_STAFFED_PERIOD_COUNT),
    paymentInstructions: createParagraphSchema(0, 1000),
    defaultCreditLimitCents: centsSchema,
  })
  .partial();
