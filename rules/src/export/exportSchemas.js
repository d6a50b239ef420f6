import * as z from 'zod';
import { yearQuerySchema } from '../requests/allowanceSchemas.js';

/** `filesYear` adds the attachments of the records that were created in that year. */
export const recordExportQuerySchema = z.object({ filesYear: yearQuerySchema.shape.year.optional() });
