import { ApiError } from '../platform/errors.js';
import { createRowCounter } from './rowLimit.js';
import { listXmlParts } from './workbookArchive.js';
import { locateLastValue, unpackRowFragments, VALUE_PATTERN } from './worksheetRows.js';

// The parser holds every cell from A1 to a sheet's last value, and a narrow row costs it as much as one of 20 cells.
const MAX_CELL_COUNT = 3_000_000;
const MIN_COLUMN_COUNT = 20;

function toColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Resolves with the sheet's number of cells. */
async function measureSheet(part, maxCellCount) {
  const countFilledRow = createRowCounter(VALUE_PATTERN);
  let columnCount = MIN_COLUMN_COUNT;
  let cellCount = 0;
  for await (const fragments of unpackRowFragments(part)) {
    if (fragments.length === 0) continue;
    fragments.forEach(countFilledRow);
    const addresses = fragments.map(locateLastValue);
    const columns = new Set(addresses.map(({ column }) => column));
    columnCount = Math.max(columnCount, ...Array.from(columns, toColumnNumber));
    cellCount = Number(addresses.at(-1).row) * columnCount;
    if (cellCount > maxCellCount) throw new ApiError(413, 'tooManyStaffCells');
  }
  return cellCount;
}

/** Refuses a workbook that has too many rows or cells, or that unpacks to too much. */
export async function assertWorkbookLimits(content) {
  let remainingCellCount = MAX_CELL_COUNT;
  for (const part of await listXmlParts(content))
    if (part.isWorksheet) remainingCellCount -= await measureSheet(part, remainingCellCount);
}
