import * as z from 'zod';
import {
  createIdListSchema,
  createParagraphSchema,
  instantSchema,
  pageQuerySchema,
} from '../commonSchemas.js';
import { attachmentIdsSchema } from '../files/fileLimits.js';
import { DAY_MS } from '../time.js';

export const LEAVE_SUBTYPES = ['annual', 'sick', 'personal', 'compensatory', 'parental', 'family', 'unpaid'];
export const REQUEST_VIEWS = ['pending', 'submitted', 'done'];
export const MAX_APPROVER_COUNT = 5;
const MAX_LEAVE_SPAN_DAYS = 366;

export const requestCreateSchema = z
  .object({
    type: z.literal('leave'),
    subtype: z.enum(LEAVE_SUBTYPES).default('annual'),
    start: instantSchema,
    end: instantSchema,
    reason: createParagraphSchema(1, 2000),
    attachments: attachmentIdsSchema.default([]),
    approverIds: createIdListSchema(0, MAX_APPROVER_COUNT).default([]),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'validation.endBeforeStart' })
  .refine(({ start, end }) => Date.parse(end) - Date.parse(start) <= MAX_LEAVE_SPAN_DAYS * DAY_MS, {
    path: ['end'],
    error: 'validation.leaveTooLong',
    params: { limit: MAX_LEAVE_SPAN_DAYS },
  });

export const approvalSchema = z.object({ comment: createParagraphSchema(0, 1000).nullish() });
export const rejectionSchema = z.object({ comment: createParagraphSchema(1, 1000) });

export const requestQuerySchema = pageQuerySchema.extend({
  view: z.enum([...REQUEST_VIEWS, 'all']).default('all'),
});
