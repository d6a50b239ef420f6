import * as z from 'zod';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from '../commonSchemas.js';
import { attachmentIdsSchema } from '../files/fileLimits.js';

export const TASK_STATUSES = ['todo', 'doing', 'done'];
export const TASK_SCOPES = ['all', 'assigned', 'created'];
export const MAX_CHECKLIST_LENGTH = 50;

const checklistItemSchema = z.object({ id: idSchema.optional(), text: createLineSchema(1, 200) });

const taskFields = {
  title: createLineSchema(1, 200),
  description: createParagraphSchema(0, 10_000),
  assigneeId: idSchema.optional(),
  due: instantSchema.nullable(),
  checklist: z.array(checklistItemSchema).max(MAX_CHECKLIST_LENGTH),
  attachments: attachmentIdsSchema,
};

export const taskCreateSchema = z.object({
  ...taskFields,
  description: taskFields.description.default(''),
  due: taskFields.due.default(null),
  checklist: taskFields.checklist.default([]),
  attachments: taskFields.attachments.default([]),
});

export const taskUpdateSchema = z.object({ ...taskFields, status: z.enum(TASK_STATUSES) }).partial();

export const checklistItemUpdateSchema = z.object({ isDone: z.boolean() });

export const taskCommentSchema = z.object({ comment: createParagraphSchema(1, 2000) });

export const taskQuerySchema = searchQuerySchema.extend({
  status: z.enum([...TASK_STATUSES, 'open']).optional(),
  scope: z.enum(TASK_SCOPES).default('all'),
});
