import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS, toEpochMs } from '@daybench/rules/time';
import { utils, write } from 'xlsx';

// A spreadsheet date is a serial number: days since 30 December 1899, in wall-clock time.
const UNIX_EPOCH_SERIAL = 25_569;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 50;
const MAX_SHEET_NAME_LENGTH = 31;

function toWallClockMs(instant, timeZone) {
  return toEpochMs(instant) + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
}

function createDateCell(wallClockMs, numberFormat) {
  return { t: 'n', v: UNIX_EPOCH_SERIAL + wallClockMs / DAY_MS, z: numberFormat };
}

// A cell of type 's' is never evaluated, so text that starts with '=' stays text.
const CELL_FACTORIES = {
  text: (text) => ({ t: 's', v: String(text) }),
  number: (value) => ({ t: 'n', v: value }),
  money: (cents) => ({ t: 'n', v: cents / 100, z: '#,##0.00' }),
  date: (date) => createDateCell(Date.parse(date), 'yyyy-mm-dd'),
  dateTime: (instant, timeZone) => createDateCell(toWallClockMs(instant, timeZone), 'yyyy-mm-dd hh:mm'),
  time: (instant, timeZone) => ({
    t: 'n',
    v: (toWallClockMs(instant, timeZone) % DAY_MS) / DAY_MS,
    z: 'hh:mm',
  }),
};

/** Returns the width in Latin characters. A CJK character takes two. */
function measureCell(cell) {
  const text = cell?.t === 's' ? cell.v : (cell?.z ?? '');
  return text.replace(/[\u2e80-\uffef]/g, '  ').length;
}

function buildSheet({ columns, rows }, timeZone) {
  const toCell = (value, index) =>
    (value ?? '') === '' ? null : CELL_FACTORIES[columns[index].type](value, timeZone);
  const cellRows = [
    columns.map(({ header }) => CELL_FACTORIES.text(header)),
    ...rows.map((row) => row.map(toCell)),
  ];
  const sheet = utils.aoa_to_sheet(cellRows);
  sheet['!autofilter'] = { ref: sheet['!ref'] };
  sheet['!cols'] = columns.map((column, index) => {
    const width = cellRows.reduce(
      (maximum, row) => Math.max(maximum, measureCell(row[index]) + 3),
      MIN_COLUMN_WIDTH,
    );
    return { wch: Math.min(width, MAX_COLUMN_WIDTH) };
  });
  return sheet;
}

/** Returns the bytes of an .xlsx file. The parameters are described at exportWorkbook. */
export function buildWorkbook({ sheets, timeZone }) {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    const sheetName = sheet.name.replace(/[\\/?*[\]:]/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);
    utils.book_append_sheet(workbook, buildSheet(sheet, timeZone), sheetName);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}
