import * as z from 'zod';
import { FieldError } from './errors.js';
import { createLibraryLoader } from './lazyLibrary.js';

export const loadPhoneLibrary = createLibraryLoader('libphonenumber-js');

const emailSchema = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./);

/** Folds full-width characters, and removes the invisible marks that copying from an address book adds. */
function cleanText(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.')
    .trim();
}

/** Returns the lower-case address, or null if `text` is not an e-mail address. */
export function normalizeEmail(text) {
  return emailSchema.safeParse(cleanText(text).toLowerCase()).data ?? null;
}

/** Returns the E.164 number, or null. `country` is the region of a number without a country code. */
export function normalizePhone(text, country) {
  const internationalText = cleanText(text).replace(/^00/, '+');
  const phone = loadPhoneLibrary().parsePhoneNumberFromString(internationalText, { defaultCountry: country });
  return phone?.isPossible() ? phone.number : null;
}

/** Returns `{ kind: 'email' | 'phone', value }`, or throws a 422 for the `identifier` field. */
export function parseIdentifier(text, country) {
  const isEmail = cleanText(text).includes('@');
  const value = isEmail ? normalizeEmail(text) : normalizePhone(text, country);
  if (!value) throw new FieldError('identifier', isEmail ? 'invalidEmail' : 'invalidIdentifier');
  return { kind: isEmail ? 'email' : 'phone', value };
}
