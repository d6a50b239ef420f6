import * as z from 'zod';
import {
  createIdListSchema,
  createLineSchema,
  createParagraphSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  timeSchema,
} from '../commonSchemas.js';
import { ATTENDANCE_FIGURES } from './attendanceDay.js';
import { hasValidBreak } from './workSchedule.js';

export const PUNCH_KINDS = ['in', 'out'];
export const MAX_SHIFT_COUNT = 50;
const MAX_ASSIGNED_MEMBERS = 5000;

export const shiftFieldsSchema = z.object({
  workStart: timeSchema,
  workEnd: timeSchema,
  breakStart: timeSchema.nullable(),
  breakEnd: timeSchema.nullable(),
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
});

export const shiftSchema = shiftFieldsSchema
  .refine((shift) => shift.workStart !== shift.workEnd, { path: ['workEnd'], error: 'validation.emptyShift' })
  .refine(hasValidBreak, { path: ['breakEnd'], error: 'validation.breakOutsideShift' });

const memberIdsSchema = createIdListSchema(0, MAX_ASSIGNED_MEMBERS);

export const namedShiftSchema = shiftSchema.safeExtend({
  name: createLineSchema(1, 50),
  breakStart: timeSchema.nullable().default(null),
  breakEnd: timeSchema.nullable().default(null),
  memberIds: memberIdsSchema,
});

export const exemptMembersSchema = z.object({ memberIds: memberIdsSchema });

export const calendarDayParamsSchema = z.object({ enterpriseId: idSchema, date: dateSchema });
export const calendarDaySchema = z.object({ working: z.boolean() });

export const punchCreateSchema = z.object({
  kind: z.enum(PUNCH_KINDS).optional(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  note: createParagraphSchema(0, 500).nullish(),
  clientId: idSchema.optional(),
});

export const punchQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });

export const monthSchema = z
  .string()
  .refine((month) => dateSchema.safeParse(`${month}-01`).success, 'validation.month');

export const workDayQuerySchema = z.object({ at: instantSchema.optional() });
export const boardQuerySchema = z.object({ date: dateSchema.optional() });
export const monthQuerySchema = z.object({ month: monthSchema });
export const exportQuerySchema = pageQuerySchema.extend({ month: monthSchema });
export const memberMonthQuerySchema = monthQuerySchema.extend({ userId: idSchema.optional() });
export const figureDaysQuerySchema = punchQuerySchema.extend({
  month: monthSchema,
  figure: z.enum(ATTENDANCE_FIGURES),
});
