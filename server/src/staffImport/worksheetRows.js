import { createUnreadableError } from './workbookArchive.js';

// Finds a worksheet's rows without parsing its XML, which takes seconds.

// V8 maps new memory for each string of over 128 KB, which takes longer than searching it.
const PIECE_BYTES = 64 * 1024;

const PREFIX = String.raw`(?:\w{1,20}:)?`;
const VALUE = String.raw`[<:][vt](?:\s[^<>/]{0,200})?>(?!</)`;
const ADDRESS = String.raw`\sr=["']([A-Z]{1,7})(\d{1,15})`;

export const VALUE_PATTERN = new RegExp(VALUE);
// Starts with the tag's name, which is twice as fast to search for as its bracket.
const ROW_END_PATTERN = new RegExp(String.raw`row(?<=</${PREFIX}row)\s{0,20}>`);
const BEFORE_LAST_ROW_PATTERN = new RegExp(String.raw`^.*(?=<${PREFIX}row[\s>])`, 's');
// A lookbehind searches backwards from `lastIndex`.
const LAST_ADDRESS_PATTERN = new RegExp(`(?<=(?:^|${ADDRESS}).*?${VALUE}.*?)`, 'sy');
const SHEET_END_PATTERN = new RegExp(`</${PREFIX}worksheet`);

/**
 * Yields, in arrays, a fragment for each row that has a value: the XML from the previous closing tag of a row to the
 * name in its own. One character stands for one byte.
 */
export async function* unpackRowFragments(part) {
  let unreadXml = '';

  function takeFilledFragments() {
    const fragments = unreadXml.split(ROW_END_PATTERN);
    unreadXml = fragments.pop();
    return fragments.filter((fragment) => VALUE_PATTERN.test(fragment));
  }

  for await (const chunk of part.unpackChunks()) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
      const piece = chunk.toString('latin1', start, start + PIECE_BYTES);
      unreadXml += piece;
      // Otherwise a long stretch without a closing tag would be searched again for each piece.
      if (ROW_END_PATTERN.test(piece)) yield takeFilledFragments();
    }
  }
  yield takeFilledFragments();
  if (VALUE_PATTERN.test(unreadXml) || !SHEET_END_PATTERN.test(unreadXml)) throw createUnreadableError();
}

/** Returns the whole row, without the empty rows before it. */
export const toRowXml = (fragment) => `${fragment.replace(BEFORE_LAST_ROW_PATTERN, '')}row>`;

/** Returns the address of the row's last value, such as `{ column: 'AB', row: '12' }`. */
export function locateLastValue(fragment) {
  LAST_ADDRESS_PATTERN.lastIndex = fragment.length;
  const match = LAST_ADDRESS_PATTERN.exec(fragment);
  return { column: match[1] ?? 'A', row: match[2] ?? '1' };
}
