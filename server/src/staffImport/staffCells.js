import { normalizeEmail, normalizePhone } from '../platform/identifiers.js';

// What people and spreadsheets put in a cell that has no value.
const PLACEHOLDER_PATTERN = /^([-–—/?]+|#?n\/a|null|无|無)$/i;
// Joiners stay, because emoji and some scripts need them.
const INVISIBLE_MARK_PATTERN = /(?!\p{Join_Control})\p{Cf}/gu;
const SCIENTIFIC_NOTATION_PATTERN = /^(?<whole>\d)[.,]?(?<fraction>\d*)e\+?(?<exponent>\d+)$/i;
const FORMATTED_NUMBER_PATTERN = /^(?<digits>\d{1,3}(,\d{3})+|\d{7,})([.,]0{1,2})?$/;

export function cleanCell(cell = '') {
  const text = cell
    .normalize('NFC')
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Also accepts an address as a mail program copies it: 'Name <address>', or a mailto: link. */
export function parseEmailCell(text) {
  return normalizeEmail((text.match(/^[^<]*<([^<>]+)>$/)?.[1] ?? text).replace(/^mailto:/i, ''));
}

/** Excel saves a long number as it shows it, such as 1.38123E+10, without its last digits. */
export function isRoundedNumber(text) {
  const notation = SCIENTIFIC_NOTATION_PATTERN.exec(text)?.groups;
  return Boolean(notation) && notation.fraction.length !== Number(notation.exponent);
}

function removeNumberFormat(text) {
  const notation = SCIENTIFIC_NOTATION_PATTERN.exec(text)?.groups;
  if (notation) return notation.whole + notation.fraction;
  return FORMATTED_NUMBER_PATTERN.exec(text)?.groups.digits.replaceAll(',', '') ?? text;
}

/** Also accepts a phone number that a spreadsheet formatted as a number, unless it lost digits. */
export function parsePhoneCell(text, country) {
  return isRoundedNumber(text) ? null : normalizePhone(removeNumberFormat(text), country);
}
