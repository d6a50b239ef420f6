import * as z from 'zod';
import { MAX_PAGE_SIZE } from './pageLimits.js';
import { toIso } from './time.js';

// A custom zod message is a translation key from rules/locales; see validation.js.

const DEFAULT_PAGE_SIZE = 50;
const MIN_DATE = '1970-01-02';
const MAX_DATE = '2200-01-01';

const isInSupportedRange = (isoText) => isoText >= MIN_DATE && isoText < MAX_DATE;

/** Half of a cut emoji would be stored as invalid UTF-8. */
const replaceUnpairedSurrogates = (text) => text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

function createTextSchema(normalizeText, minLength, maxLength) {
  return z
    .string()
    .overwrite((text) => normalizeText(replaceUnpairedSurrogates(text).normalize('NFC')).trim())
    .check(({ value, issues }) => {
      // Code points, so that a supplementary-plane character counts once.
      const { length } = [...value];
      if (length < minLength)
        issues.push({ code: 'too_small', origin: 'string', minimum: minLength, input: value });
      if (length > maxLength)
        issues.push({ code: 'too_big', origin: 'string', maximum: maxLength, input: value });
    });
}

/** Single-line text: each run of control characters, line breaks included, becomes one space. */
export function createLineSchema(minLength, maxLength) {
  return createTextSchema((text) => text.replace(/\p{Cc}+/gu, ' '), minLength, maxLength);
}

/** Multi-line text: line endings become LF, and other control characters except tab are removed. */
export function createParagraphSchema(minLength, maxLength) {
  const normalizeText = (text) => text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, '');
  return createTextSchema(normalizeText, minLength, maxLength);
}

export const idSchema = z.string().min(1).max(64);

export function createIdListSchema(minCount, maxCount) {
  return z
    .array(idSchema)
    .min(minCount)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'validation.duplicate');
}

/** Outputs UTC ISO text with milliseconds, so that stored instants sort lexicographically. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'validation.instant' })
  .refine(isInSupportedRange, 'validation.dateRange')
  .transform(toIso);

export const dateSchema = z.iso.date('validation.date').refine(isInSupportedRange, 'validation.dateRange');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'validation.time');

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(2000).optional(),
});

export const searchQuerySchema = pageQuerySchema.extend({ q: z.string().max(100).default('') });
