import * as z from 'zod';
import { createLineSchema } from '../commonSchemas.js';

export const ROLES = ['admin', 'member', 'agent'];

export const memberUpdateSchema = z
  .object({ role: z.enum(ROLES), title: createLineSchema(0, 80).nullable() })
  .partial();
