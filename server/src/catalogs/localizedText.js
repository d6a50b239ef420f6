import { createParagraphSchema } from '@daybench/rules/commonSchemas';
import { LOCALES } from '@daybench/rules/locales';
import * as z from 'zod';

/** Outputs an object with a text for each locale. One plain string stands for all of them. */
export const localizedTextSchema = z.preprocess(
  (value) =>
    typeof value === 'string' ? Object.fromEntries(LOCALES.map((locale) => [locale, value])) : value,
  z.record(z.enum(LOCALES), createParagraphSchema(1, 2000)),
);
