import { expect, test } from 'vitest';
import { read } from 'xlsx';
import { buildWorkbook } from './buildWorkbook';

function readBackCell(type, value) {
  const sheets = [{ name: 'Sheet', columns: [{ header: 'Value', type }], rows: [[value]] }];
  return read(buildWorkbook({ sheets, timeZone: 'Europe/Paris' })).Sheets.Sheet.A2;
}

test.each([
  ['number', 0, '0'],
  ['number', 2.5, '2.5'],
  ['money', 123456, '1,234.56'],
  ['date', '2027-03-26', '2027-03-26'],
  ['dateTime', '2027-03-31T22:30:00Z', '2027-04-01 00:30'],
  ['time', '2027-03-26T07:55:00Z', '08:55'],
])('the %s %j is a numeric cell shown as %s', (type, value, shownText) => {
  expect(readBackCell(type, value)).toMatchObject({ t: 'n', w: shownText });
});

test.each(['=1+1', '<b>Lunch</b> & "tea"', '007'])('the text %j stays text', (text) => {
  const { t: cellType, v: value, f: formula } = readBackCell('text', text);
  expect({ cellType, value, formula }).toEqual({ cellType: 's', value: text, formula: undefined });
});

test('null leaves the cell empty', () => {
  expect(readBackCell('dateTime', null)).toBeUndefined();
});
