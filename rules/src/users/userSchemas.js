import * as z from 'zod';
import { createLineSchema } from '../commonSchemas.js';
import { LOCALES } from '../locales.js';

export const profileUpdateSchema = z
  .object({ name: createLineSchema(1, 80), locale: z.enum(LOCALES) })
  .partial();
