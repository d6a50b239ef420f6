import * as z from 'zod';
import { countrySchema } from '../auth/authSchemas.js';
import { createIdListSchema, createLineSchema, createParagraphSchema, idSchema } from '../commonSchemas.js';
import { personNameSchema } from '../users/userSchemas.js';

export const MAX_DEPARTMENT_COUNT = 1000;
export const MAX_DEPARTMENT_DEPTH = 10;
export const MAX_MOVED_MEMBER_COUNT = 200;
export const MAX_TEAM_MEMBER_COUNT = 200;

export const departmentNameSchema = createLineSchema(1, 80);

export const departmentCreateSchema = z.object({
  name: departmentNameSchema,
  parentId: idSchema.nullish(),
  headId: idSchema.nullish(),
});

export const departmentUpdateSchema = departmentCreateSchema
  .extend({ order: z.number().int().min(0).max(MAX_DEPARTMENT_COUNT) })
  .partial();

export const departmentMembersSchema = z.object({ userIds: createIdListSchema(1, MAX_MOVED_MEMBER_COUNT) });

export const teamCreateSchema = z.object({
  name: createLineSchema(1, 50),
  description: createParagraphSchema(0, 500).optional(),
  memberIds: createIdListSchema(1, MAX_TEAM_MEMBER_COUNT),
});

export const teamUpdateSchema = teamCreateSchema.partial();

export const externalContactCreateSchema = z.object({
  name: personNameSchema,
  company: createLineSchema(0, 80).optional(),
  phone: createLineSchema(0, 40).nullish(),
  note: createParagraphSchema(0, 1000).nullish(),
  country: countrySchema,
});

export const externalContactUpdateSchema = externalContactCreateSchema.partial();
