import { FieldError } from '../platform/errors.js';
import { assertRowCount } from './rowLimit.js';
import { findHeader } from './staffColumns.js';
import { parseStaffRows } from './staffRows.js';
import { isWorkbook } from './workbookArchive.js';

/** Resolves with `{ encoding, sheets: [{ name, rows }] }`. Each reader loads large libraries, so only one is imported. */
async function readSheets(content, encoding) {
  if (isWorkbook(content)) return (await import('./workbookReader.js')).readWorkbook(content);
  return (await import('./csvReader.js')).readCsv(content, encoding);
}

/** Reads the people of a CSV or xlsx file, from the sheet named `sheet` or else the first that has a header. */
export async function parseStaffFile(content, { encoding: chosenEncoding, sheet: sheetName, country }) {
  const { encoding, sheets } = await readSheets(content, chosenEncoding);
  const staffSheets = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }))
    .filter(({ header }) => header);
  const sheet = staffSheets.find(({ name }) => !sheetName || name === sheetName);
  if (!sheet) throw new FieldError('file', 'staffHeaderMissing');

  const { header } = sheet;
  const headerText = sheet.rows[header.rowIndex].join();
  const records = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    // A printed or merged list repeats its header.
    .filter(
      ({ cells }) => header.columns.some(({ index }) => cells[index]?.trim()) && cells.join() !== headerText,
    );
  // The count that precedes parsing knows neither the separator nor the encoding, so a file can mislead it.
  assertRowCount(records.length);

  return {
    rows: parseStaffRows(records, header.columns, country),
    ignoredColumns: header.ignoredColumns,
    encoding,
    sheet: sheet.name,
    sheets: staffSheets.flatMap(({ name }) => name ?? []),
  };
}
