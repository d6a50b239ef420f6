import * as z from 'zod';
import { createParagraphSchema, idSchema, pageQuerySchema } from '../commonSchemas.js';

export const HELP_CATEGORIES = ['computer', 'phone', 'printer', 'network', 'account', 'server', 'meeting'];
export const DESK_STATUSES = ['queued', 'agent', 'ended'];
export const DIAGNOSIS_ANSWERS = ['yes', 'no', 'unsure'];
export const MAX_HELP_MESSAGE_LENGTH = 2000;
export const MAX_HELP_MESSAGE_COUNT = 200;
export const MAX_SYMPTOM_COUNT = 3;

export const helpMessageSchema = z.object({ body: createParagraphSchema(1, MAX_HELP_MESSAGE_LENGTH) });
export const helpChoiceSchema = z.object({ articleId: idSchema });
export const helpFeedbackSchema = z.object({ isHelpful: z.boolean() });
export const helpDeskQuerySchema = pageQuerySchema.extend({
  status: z.enum(DESK_STATUSES).default('queued'),
});
export const articleQuerySchema = pageQuerySchema.extend({ category: z.enum(HELP_CATEGORIES).optional() });
