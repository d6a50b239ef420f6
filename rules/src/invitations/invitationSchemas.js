import * as z from 'zod';
import { codeRequestSchema, countrySchema } from '../auth/authSchemas.js';
import { createLineSchema, idSchema } from '../commonSchemas.js';
import { titleSchema } from '../members/memberSchemas.js';

export const MAX_INVITATION_COUNT = 10_000;
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_FILE_MB = 5;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;
export const IMPORT_ENCODINGS = ['utf-8', 'utf-16', 'windows-1252', 'macintosh', 'gb18030', 'big5'];

export const invitationCreateSchema = codeRequestSchema.extend({
  name: createLineSchema(0, 80).nullish(),
  title: titleSchema.nullish(),
  departmentId: idSchema.nullish(),
});

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  encoding: z.enum(IMPORT_ENCODINGS).optional(),
  sheet: z.string().max(100).optional(),
  country: countrySchema,
});
