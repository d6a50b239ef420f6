import * as z from 'zod';
import { createLineSchema, dateSchema, idSchema } from '../commonSchemas.js';

export const DEVICE_TYPES = ['computer', 'phone', 'printer', 'network', 'server', 'meeting', 'other'];
export const MAX_DEVICE_NAME_LENGTH = 100;
export const MAX_DEVICE_COUNT = 10_000;

const optionalDateSchema = dateSchema.nullable().default(null);

export const deviceSchema = z
  .object({
    name: createLineSchema(1, MAX_DEVICE_NAME_LENGTH),
    type: z.enum(DEVICE_TYPES),
    hostname: createLineSchema(0, MAX_DEVICE_NAME_LENGTH)
      .nullish()
      .transform((hostname) => hostname || null),
    ownerId: idSchema.nullable().default(null),
    purchaseDate: optionalDateSchema,
    warrantyEndDate: optionalDateSchema,
  })
  .refine(
    ({ purchaseDate, warrantyEndDate }) =>
      !purchaseDate || !warrantyEndDate || warrantyEndDate >= purchaseDate,
    { path: ['warrantyEndDate'], error: 'validation.warrantyBeforePurchase' },
  );
