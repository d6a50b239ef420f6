import * as z from 'zod';
import { timeZoneSchema } from '../timeZoneSchema.js';

export const SETUP_STEPS = ['office', 'hours', 'people', 'approvers'];

export const workbenchQuerySchema = z.object({ timeZone: timeZoneSchema.optional() });

export const setupStepParamsSchema = z.object({ enterpriseId: z.string(), step: z.enum(SETUP_STEPS) });
