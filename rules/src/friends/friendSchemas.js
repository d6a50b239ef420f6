import * as z from 'zod';
import { pageQuerySchema } from '../commonSchemas.js';

// The largest QR code holds 7,089 characters.
const MAX_QR_PAYLOAD_LENGTH = 7089;

export const qrCodeCreateSchema = z.object({ nonce: z.guid().toLowerCase() });
export const qrCodeScanSchema = z.object({ payload: z.string().trim().min(1).max(MAX_QR_PAYLOAD_LENGTH) });
export const friendQuerySchema = pageQuerySchema.extend({
  status: z.enum(['pending', 'accepted']).optional(),
});
