import * as z from 'zod';

export const uploadQuerySchema = z.object({ isPhoto: z.stringbool().default(false) });
