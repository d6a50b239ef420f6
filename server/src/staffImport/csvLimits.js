import iconv from 'iconv-lite';
import { createRowCounter } from './rowLimit.js';

// A quote that does not open a whole quoted cell is text. The bounds on repetition keep the regular expression's
// stack small, and are above what a spreadsheet holds.
const QUOTED_CELL = String.raw`(?<![^\t,;|\r\n])(?:"[^"]*"){1,1000}(?= *(?:[\t,;|\r\n]|$))`;
const AFTER_EMPTY_CELLS = String.raw`(?=[^\s,;\0])(?<!")(?!""[^"])`;
const ROW_PATTERN = new RegExp(String.raw`${AFTER_EMPTY_CELLS}(?:[^"\r\n]+|${QUOTED_CELL}|"){1,40000}`, 'g');
const VALUE_PATTERN = /[^\s",;][^\t",;]*/;
// Any address or phone number looks like this in UTF-16. A stray NUL, or a padding of them, does not.
const UTF16_PATTERN = /\0[^\0]\0[^\0]\0/;
const SAMPLE_BYTES = 64 * 1024;

/** Refuses a CSV file that has too many rows. */
export function assertCsvLimits(content) {
  // Quotes, separators and line ends are the same bytes in every accepted encoding but UTF-16.
  const isUtf16 = UTF16_PATTERN.test(content.toString('latin1', 0, SAMPLE_BYTES));
  const text = isUtf16 ? iconv.decode(content, 'utf-16') : content.toString('latin1');
  const countFilledRow = createRowCounter(VALUE_PATTERN);
  for (const [row] of text.matchAll(ROW_PATTERN)) if (VALUE_PATTERN.test(row)) countFilledRow(row);
}
