import * as z from 'zod';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../commonSchemas.js';

export const TASK_STATUSES = ['todo', 'doing', 'done'];

export const taskCreateSchema = z.object({
  title: createLineSchema(1, 200),
  description: createParagraphSchema(0, 5000).default(''),
  assigneeId: idSchema.optional(),
  due: instantSchema.nullable().default(null),
});

export const taskUpdateSchema = z.object({ status: z.enum(TASK_STATUSES) });

export const taskQuerySchema = pageQuerySchema.extend({ status: z.enum(TASK_STATUSES).optional() });
