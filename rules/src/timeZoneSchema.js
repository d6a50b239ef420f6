import * as z from 'zod';
import { isValidTimeZone } from './time.js';

// Checking a name constructs an Intl formatter, which costs more than the rest of a schedule call.
const canonicalNames = new Map();

/** Outputs the canonical name, so that caches keyed by time zone do not grow with each spelling. */
export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine((name) => canonicalNames.has(name.toLowerCase()) || isValidTimeZone(name), 'validation.timeZone')
  .transform((name) => {
    const key = name.toLowerCase();
    if (!canonicalNames.has(key)) {
      canonicalNames.set(key, new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
    }
    return canonicalNames.get(key);
  });
