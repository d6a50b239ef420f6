import * as z from 'zod';
import { createLineSchema } from '../commonSchemas.js';

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const codeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'validation.code');

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** The ISO 3166 region in which a phone number without a country code is interpreted. */
export const countrySchema = z.string().length(2).toUpperCase().optional();

export const codeRequestSchema = z.object({ identifier: createLineSchema(1, 254), country: countrySchema });

export const codeSignInSchema = codeRequestSchema.extend({ code: codeSchema });
export const passwordSignInSchema = codeRequestSchema.extend({ password: existingPasswordSchema });
export const passwordResetSchema = codeSignInSchema.extend({ password: newPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema.optional(),
  password: newPasswordSchema,
});
