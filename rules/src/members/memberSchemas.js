import * as z from 'zod';
import { createLineSchema, idSchema, searchQuerySchema } from '../commonSchemas.js';

export const ROLES = ['admin', 'member', 'agent'];
/** The `departmentId` filter that selects the members outside every department. */
export const NO_DEPARTMENT = 'none';

export const titleSchema = createLineSchema(0, 80);

export const memberQuerySchema = searchQuerySchema.extend({ departmentId: idSchema.optional() });

export const memberUpdateSchema = z
  .object({ role: z.enum(ROLES), title: titleSchema.nullable(), departmentId: idSchema.nullable() })
  .partial();

export const handoverTargetSchema = z.object({ toUserId: idSchema, reason: createLineSchema(1, 200) });

export const handoverSchema = handoverTargetSchema.extend({
  kind: z.enum(['request', 'task', 'ticket']),
  id: idSchema,
});
