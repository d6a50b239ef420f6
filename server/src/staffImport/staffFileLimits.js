import { MAX_IMPORT_ROW_COUNT } from '@daybench/rules/invitations/invitationSchemas';
import iconv from 'iconv-lite';
import { ApiError } from '../platform/errors.js';
import { MAX_HEADER_ROW } from './staffColumns.js';
import { isWorkbook, unpackXmlChunks } from './workbookArchive.js';

// The bound keeps the regular expression's stack small, and is above the width of any spreadsheet.
const CSV_ROW_PATTERN = /(?=[^\s,;])(?:"[^"]*"?|[^"\r\n]+){1,40000}/g;
const CSV_VALUE_PATTERN = /[^\s",;][^\t",;]*/;
const WORKSHEET_VALUE_PATTERN = /[^>]<\/(?:\w{1,20}:)?[vt]>/;
const MAX_CARRIED_LENGTH = 64 * 1024;

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new ApiError(413, 'tooManyStaffRows', { values: { limit: MAX_IMPORT_ROW_COUNT } });
}

/** Returns `countRow(text)`, which throws past the limit. It takes the first row with two values for the header. */
function createRowCounter(valuePattern) {
  let filledCount = 0;
  let headerRow = null;
  return function countRow(text) {
    if (!valuePattern.test(text)) return;
    filledCount += 1;
    if (filledCount <= MAX_HEADER_ROW && text.split(valuePattern, 3).length === 3) headerRow ??= filledCount;
    assertRowCount(filledCount - (headerRow ?? 1));
  };
}

function assertCsvLimits(content) {
  // Quotes, separators and line ends are the same bytes in every accepted encoding but UTF-16.
  const text = content.includes(0) ? iconv.decode(content, 'utf-16') : content.toString('latin1');
  const countRow = createRowCounter(CSV_VALUE_PATTERN);
  for (const [row] of text.matchAll(CSV_ROW_PATTERN)) countRow(row);
}

async function assertWorkbookLimits(content) {
  let sheet = null;
  for await (const { name, chunk } of unpackXmlChunks(content)) {
    if (!name.includes('worksheets/')) continue;
    if (sheet?.name !== name)
      sheet = { name, countRow: createRowCounter(WORKSHEET_VALUE_PATTERN), openRow: '' };
    const rows = (sheet.openRow + chunk.toString('latin1')).split('row>');
    sheet.openRow = rows.pop().slice(-MAX_CARRIED_LENGTH);
    rows.forEach(sheet.countRow);
  }
}

/** Refuses a file that has too many rows or unpacks to too much, without the cost of reading its cells. */
export async function assertFileLimits(content) {
  return isWorkbook(content) ? assertWorkbookLimits(content) : assertCsvLimits(content);
}
