import { formatDecimalInput } from './decimalInput.js';

const CURRENCY_MARK = '[A-Z]{0,3}[$€£¥]|[A-Z]{3}|eur(?:os?)?|rmb|[元圆圓块塊]';
const CURRENCY_AFFIX_PATTERN = new RegExp(`^(?:${CURRENCY_MARK}) ?| ?(?:${CURRENCY_MARK})$`, 'g');
// Captures the whole part, its group separator, the decimal separator and the fraction.
const AMOUNT_PATTERN = /^(\d{0,12}|[1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3}){0,2})(?:([.,])(\d{0,2}))?$/;

function normalizeAmountText(text) {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace('。', '.')
    .replace(/(\d) ?€ ?(\d\d)$/, '$1,$2')
    .replace(CURRENCY_AFFIX_PATTERN, '');
}

/** One mark before three digits is a group separator only if it is a comma and `locale` groups by commas. */
function isAmbiguousAmount(text, locale) {
  const separator = text.match(/^[1-9]\d{0,2}([.,])\d{3}$/)?.[1];
  return separator === '.' || (separator === ',' && locale === 'fr');
}

/** Parses a typed, non-negative amount. Returns `{ cents }`, or `{ errorKey }` with a translation key. */
export function parseAmountInput(text, locale) {
  if (text.trim() === '') return { errorKey: 'validation.required' };
  const amountText = normalizeAmountText(text);
  if (isAmbiguousAmount(amountText, locale)) return { errorKey: 'validation.ambiguousAmount' };

  const match = /\d/.test(amountText) && amountText.match(AMOUNT_PATTERN);
  if (!match) return { errorKey: 'validation.amount' };
  const [, wholePart, groupSeparator, decimalSeparator, fraction = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return { errorKey: 'validation.amount' };
  return { cents: Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0')) };
}

/** Returns the text of an amount field that holds `cents`: the inverse of parseAmountInput. */
export function formatAmountInput(cents, locale) {
  return formatDecimalInput((cents / 100).toFixed(2), locale);
}
