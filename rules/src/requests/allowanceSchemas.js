import * as z from 'zod';
import { createLineSchema, idSchema, searchQuerySchema } from '../commonSchemas.js';
import { LEAVE_SUBTYPES } from './requestTypes.js';

const MAX_ALLOWANCE_DAYS = 366;

const yearSchema = z.coerce.number().int().min(1970).max(2199);
const daysSchema = z
  .number('validation.number')
  .max(MAX_ALLOWANCE_DAYS)
  .multipleOf(0.5, 'validation.halfDays');

export const yearQuerySchema = z.object({ year: yearSchema });
export const allowanceQuerySchema = searchQuerySchema.extend({ year: yearSchema });

/** A null `userId` sets the enterprise's default. Null `days` end the allowance. */
export const allowanceSchema = z.object({
  userId: idSchema.nullable(),
  year: yearSchema,
  subtype: z.enum(LEAVE_SUBTYPES),
  days: daysSchema.min(0).nullable(),
});

export const adjustmentSchema = z.object({
  year: yearSchema,
  subtype: z.enum(LEAVE_SUBTYPES),
  days: daysSchema.min(-MAX_ALLOWANCE_DAYS).refine((days) => days !== 0, 'validation.halfDays'),
  reason: createLineSchema(1, 200),
});
