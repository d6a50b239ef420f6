import * as z from 'zod';
import { shiftFieldsSchema } from '../attendance/attendanceSchemas.js';
import { createLineSchema } from '../commonSchemas.js';
import { timeZoneSchema } from '../timeZoneSchema.js';

export const INVITE_CODE_LENGTH = 6;
export const DEFAULT_GEOFENCE_RADIUS_M = 200;

const nameSchema = createLineSchema(2, 50);
const industrySchema = createLineSchema(1, 50);
const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'validation.currency');

const geofenceSchema = z.object({
  lat: z.number('validation.number').min(-90).max(90),
  lng: z.number('validation.number').min(-180).max(180),
  radiusM: z.number('validation.number').min(10).max(50_000),
});

export const enterpriseCreateSchema = z.object({
  name: nameSchema,
  industry: industrySchema,
  timeZone: timeZoneSchema.default('UTC'),
  currency: currencySchema.default('EUR'),
});

export const enterpriseUpdateSchema = shiftFieldsSchema
  .extend({
    name: nameSchema,
    industry: industrySchema,
    currency: currencySchema,
    geofence: geofenceSchema.nullable(),
  })
  .partial();

export const enterpriseJoinSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH, 'validation.inviteCode'),
});
