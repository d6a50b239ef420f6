import * as z from 'zod';
import { monthSchema, PUNCH_KINDS } from '../attendance/attendanceSchemas.js';
import {
  createIdListSchema,
  createLineSchema,
  createParagraphSchema,
  instantSchema,
  pageQuerySchema,
} from '../commonSchemas.js';
import { attachmentIdsSchema } from '../files/fileLimits.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { MAX_APPROVER_COUNT } from './approvalSchemas.js';
import { EXPENSE_CATEGORIES, LEAVE_SUBTYPES, OVERTIME_SUBTYPES, REQUEST_TYPES } from './requestTypes.js';

export const REQUEST_VIEWS = ['pending', 'submitted', 'done', 'all'];
export const MAX_ITEM_COUNT = 50;
const MAX_ITEM_CENTS = 10_000_000;
const MAX_LEAVE_SPAN_MS = 366 * DAY_MS;
const MIN_OVERTIME_MS = 30 * MINUTE_MS;

const itemAmountSchema = z
  .int('validation.itemAmount')
  .min(1, 'validation.itemAmount')
  .max(MAX_ITEM_CENTS, 'validation.itemAmount');

/** Returns the translation key of the rule that the instants `start` and `end` break, or null. */
export function findPeriodErrorKey({ type, start, end }) {
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs <= 0) return 'validation.endBeforeStart';
  if (type === 'leave' && durationMs > MAX_LEAVE_SPAN_MS) return 'validation.leaveTooLong';
  if (type === 'overtime' && durationMs < MIN_OVERTIME_MS) return 'validation.overtimeTooShort';
  if (type === 'overtime' && durationMs > DAY_MS) return 'validation.overtimeTooLong';
  return null;
}

function checkPeriod(request, context) {
  const errorKey = request.start && request.end && findPeriodErrorKey(request);
  if (errorKey) context.addIssue({ code: 'custom', path: ['end'], message: errorKey });
}

function createRequestSchema({ status, reason, amountCents }) {
  const commonSchema = z.object({
    status,
    reason,
    attachments: attachmentIdsSchema.default([]),
    approverIds: createIdListSchema(0, MAX_APPROVER_COUNT).default([]),
  });
  const itemSchema = z.object({
    category: z.enum(EXPENSE_CATEGORIES),
    amountCents,
    description: createLineSchema(0, 200).optional(),
  });
  const period = { start: instantSchema, end: instantSchema };
  return z
    .discriminatedUnion('type', [
      commonSchema.extend({
        type: z.literal('leave'),
        subtype: z.enum(LEAVE_SUBTYPES).default('annual'),
        ...period,
      }),
      commonSchema.extend({
        type: z.literal('overtime'),
        subtype: z.enum(OVERTIME_SUBTYPES).optional(),
        ...period,
      }),
      commonSchema.extend({
        type: z.literal('expense'),
        start: instantSchema.optional(),
        end: instantSchema.optional(),
        items: z.array(itemSchema).min(1).max(MAX_ITEM_COUNT),
      }),
      // `start` is the instant of the forgotten punch.
      commonSchema.extend({
        type: z.literal('correction'),
        subtype: z.enum(PUNCH_KINDS),
        start: instantSchema,
      }),
    ])
    .superRefine(checkPeriod);
}

export const requestSubmissionSchema = createRequestSchema({
  status: z.literal('pending').optional(),
  reason: createParagraphSchema(1, 2000),
  amountCents: itemAmountSchema,
});

/** A draft may lack its reason and its amounts. */
export const requestDraftSchema = createRequestSchema({
  status: z.literal('draft'),
  reason: createParagraphSchema(0, 2000).default(''),
  amountCents: itemAmountSchema.nullable().default(null),
});

export const requestCreateSchema = z.discriminatedUnion('status', [
  requestSubmissionSchema,
  requestDraftSchema,
]);

export const requestQuerySchema = pageQuerySchema.extend({
  view: z.enum(REQUEST_VIEWS).default('all'),
  type: z.enum(REQUEST_TYPES).optional(),
});

export const requestDefaultsQuerySchema = z.object({ type: z.enum(REQUEST_TYPES).default('leave') });

export const expenseQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
