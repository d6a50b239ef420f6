import * as z from 'zod';
import { createParagraphSchema, idSchema, pageQuerySchema } from '../commonSchemas.js';

export const subscriptionRequestSchema = z.object({
  appId: idSchema,
  reason: createParagraphSchema(1, 1000),
});
export const subscriptionDecisionSchema = z.object({ comment: createParagraphSchema(0, 1000).optional() });

export const subscriptionQuerySchema = pageQuerySchema.extend({
  status: z.enum(['pending', 'approved', 'rejected']).optional(),
});
