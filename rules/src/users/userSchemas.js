import * as z from 'zod';
import { createLineSchema, idSchema } from '../commonSchemas.js';
import { LOCALES } from '../locales.js';
import { timeZoneSchema } from '../timeZoneSchema.js';

export const personNameSchema = createLineSchema(1, 80);

export const profileUpdateSchema = z
  .object({
    name: personNameSchema,
    locale: z.enum(LOCALES),
    timeZone: timeZoneSchema,
    avatarFileId: idSchema.nullable(),
  })
  .partial();

export const identifierKindSchema = z.object({ kind: z.enum(['email', 'phone']) });
