import * as z from 'zod';
import { createLineSchema } from '../commonSchemas.js';

export const MAX_LEDGER_CENTS = 1_000_000_000;

const signedCentsSchema = z.int().refine((cents) => Math.abs(cents) <= MAX_LEDGER_CENTS, {
  error: 'validation.maxValue',
  params: { limit: MAX_LEDGER_CENTS / 100 },
});

export const centsSchema = signedCentsSchema.min(0);

/** A negative amount is money paid back, or the correction of an earlier transfer. */
export const transferSchema = z.object({
  amountCents: signedCentsSchema.refine((cents) => cents !== 0, {
    error: 'validation.minValue',
    params: { limit: 0.01 },
  }),
  reference: createLineSchema(1, 140),
});

/** A null limit puts the customer back on the provider's default. */
export const creditLimitSchema = z.object({ creditLimitCents: centsSchema.nullable() });
