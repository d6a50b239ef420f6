import * as z from 'zod';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../commonSchemas.js';
import { attachmentIdsSchema } from '../files/fileLimits.js';
import { centsSchema } from '../ledger/ledgerSchemas.js';

export const SERVICE_MODES = ['remote', 'onsite'];
export const QUEUE_VIEWS = ['unassigned', 'mine', 'waiting', 'disputed', 'all'];
export const MAX_PROBLEM_LENGTH = 10_000;
export const MAX_NOTE_COUNT = 200;
export const MAX_VISIT_LEAD_DAYS = 90;
export const MAX_RATING = 5;

const MAX_COMMENT_LENGTH = 2000;
const requiredCommentSchema = createParagraphSchema(1, MAX_COMMENT_LENGTH);
const optionalCommentSchema = createParagraphSchema(0, MAX_COMMENT_LENGTH).nullish();
const photosSchema = attachmentIdsSchema.default([]);

export const ticketCreateSchema = z
  .object({
    device: createLineSchema(1, 200),
    deviceId: idSchema.nullish(),
    problem: createParagraphSchema(1, MAX_PROBLEM_LENGTH),
    photos: photosSchema,
    mode: z.enum(SERVICE_MODES),
    address: createLineSchema(0, 300).nullish(),
    stationId: idSchema.nullish(),
  })
  .refine((ticket) => Boolean(ticket.address), {
    path: ['address'],
    error: 'validation.required',
    // `when` also runs the check while other fields are invalid, so that all errors show at once.
    when: ({ value }) => value?.mode === 'onsite',
  });

export const ticketQuerySchema = pageQuerySchema.extend({
  view: z.enum(['all', 'active', 'mine']).default('all'),
});
export const queueQuerySchema = searchQuerySchema.extend({ view: z.enum(QUEUE_VIEWS).default('all') });
export const fundingQuerySchema = z.object({ quoteCents: z.coerce.number().pipe(centsSchema) });

function defineAction(path, shape = {}) {
  return { path, schema: z.object(shape) };
}

/** For each action of ticketTransitions.js: the last segment of its POST route, and its body's schema. */
export const TICKET_ACTIONS = {
  claim: defineAction('claim'),
  assign: defineAction('assign', { agentId: idSchema }),
  quote: defineAction('quote', { quoteCents: centsSchema, comment: optionalCommentSchema }),
  pay: defineAction('pay', { quoteCents: centsSchema }),
  setVisit: defineAction('visit', {
    start: instantSchema,
    durationMin: z.int().min(15).max(480).default(60),
  }),
  start: defineAction('start'),
  addNote: defineAction('notes', { comment: requiredCommentSchema, photos: photosSchema }),
  finish: defineAction('finish', { comment: optionalCommentSchema, photos: photosSchema }),
  confirm: defineAction('confirm'),
  dispute: defineAction('dispute', { reason: requiredCommentSchema }),
  orderRework: defineAction('rework', { reason: optionalCommentSchema }),
  offerSplit: defineAction('offer-split', { refundCents: centsSchema, comment: optionalCommentSchema }),
  acceptSplit: defineAction('accept-split', { refundCents: centsSchema }),
  cancel: defineAction('cancel', { reason: optionalCommentSchema }),
  rate: defineAction('rate', { rating: z.int().min(1).max(MAX_RATING), comment: optionalCommentSchema }),
};
