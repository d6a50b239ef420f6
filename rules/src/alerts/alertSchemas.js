import * as z from 'zod';
import { createLineSchema, createParagraphSchema, pageQuerySchema } from '../commonSchemas.js';
import { MAX_DEVICE_NAME_LENGTH } from '../devices/deviceSchemas.js';

/** In ascending order of severity. */
export const ALERT_LEVELS = ['info', 'warn', 'critical'];
export const ALERT_HOOKS = ['alertmanager', 'uptime-kuma', 'plain'];
export const MAX_ALERT_TEXT_LENGTH = 1000;

export const alertCreateSchema = z.object({
  device: createLineSchema(1, MAX_DEVICE_NAME_LENGTH),
  level: z.enum(ALERT_LEVELS),
  text: createParagraphSchema(1, MAX_ALERT_TEXT_LENGTH),
});

export const alertQuerySchema = pageQuerySchema.extend({ level: z.enum(ALERT_LEVELS).optional() });

export const monitoringUpdateSchema = z.object({ isProviderAllowed: z.boolean() });
