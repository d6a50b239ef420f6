import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  buildCsv,
  buildWorkbook,
  buildWorkbookWithXml,
  editWorkbookPart,
  FIRST_SHEET_PART,
} from '../../test/staffFiles.js';
import { assertFileLimits } from './staffFileLimits.js';

function findRefusalCode(content) {
  return assertFileLimits(Buffer.from(content)).then(
    () => null,
    (error) => error.code,
  );
}

const quoteCells = (rows) => rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`));
const encodeCsv = (encoding) => (rows) => iconv.encode(buildCsv(quoteCells(rows)), encoding);

// In UTF-16, 上 holds the byte of a line feed and 丢 that of a quote.
const buildUntidyRows = (personCount) => [
  ['员工名单 2027', ''],
  ['邮箱', '备注'],
  ...Array(personCount).fill(['wei@example.cn', '上海\n"丢"']),
  ...Array(100).fill(['', '']),
];

describe.each([
  ['a UTF-8 file', encodeCsv('utf-8')],
  ['a UTF-16 file', encodeCsv('utf-16')],
  ['a GBK file', encodeCsv('gbk')],
  ['a workbook', (rows) => buildWorkbook({ Notes: [['Read me']], Staff: rows })],
])('%s with a title, cells of two lines and empty rows', (_, buildFile) => {
  test('may hold 5,000 people', async () => {
    expect(await findRefusalCode(buildFile(buildUntidyRows(5000)))).toBeNull();
  });

  test('may not hold 5,001', async () => {
    expect(await findRefusalCode(buildFile(buildUntidyRows(5001)))).toBe('tooManyStaffRows');
  });
});

test('a single column of 5,001 addresses is refused', async () => {
  expect(await findRefusalCode(`Email\r${'jo@example.fr\r'.repeat(5001)}`)).toBe('tooManyStaffRows');
});

const PEOPLE_CSV = 'Jo;jo@example.fr\r\n'.repeat(5000);

test.each([
  ['a quote inside a cell', `Name;Email\r\nAl 27";al@example.fr\r\n${PEOPLE_CSV}`],
  ['an unclosed quote in its title', `"Staff\r\nName;Email\r\n${PEOPLE_CSV}"Al";al@example.fr`],
  ['a final NUL', `Name;Email\r\nAl;al@example.fr\r\n${PEOPLE_CSV}\0`],
  ['a run of NULs', `Name;Email\r\nAl\0\0\0\0\0;al@example.fr\r\n${PEOPLE_CSV}`],
])('a file of 5,001 people with %s is refused', async (_, content) => {
  expect(await findRefusalCode(content)).toBe('tooManyStaffRows');
});

test.each(['"\nJo"', '"""Jo""\nMarch"', '"";"Jo\nMarch"'])(
  'a row that starts with %j counts once',
  async (cells) => {
    expect(await findRefusalCode(`Name;Email\r\n${PEOPLE_CSV.replaceAll('Jo', cells)}\0`)).toBeNull();
  },
);

const buildSparseWorkbook = (address) =>
  buildWorkbookWithXml([['Email']], `<row><c r="${address}"><v>1</v></c></row>`);

test.each([
  ['A150000', null],
  ['A150001', 'tooManyStaffCells'],
  ['WB5000', null],
  ['WC5000', 'tooManyStaffCells'],
])('a value at %s gives the refusal %s', async (address, code) => {
  expect(await findRefusalCode(buildSparseWorkbook(address))).toBe(code);
});

test('a formatted cell without a value does not count', async () => {
  const rowXml = '<row r="5000"><c r="A5000"><v>1</v></c><c r="XFD5000" s="0"/></row>';
  expect(await findRefusalCode(buildWorkbookWithXml([['Email']], rowXml))).toBeNull();
});

test('the cells of all sheets count together', async () => {
  const sheet = unzipSync(buildSparseWorkbook('A100000'))[FIRST_SHEET_PART];
  const parts = unzipSync(buildWorkbook({ Lyon: [], Paris: [] }));
  const workbook = zipSync({ ...parts, [FIRST_SHEET_PART]: sheet, 'xl/worksheets/sheet2.xml': sheet });
  expect(await findRefusalCode(workbook)).toBe('tooManyStaffCells');
});

test('a sheet counts wherever the archive keeps it', async () => {
  const parts = unzipSync(
    editWorkbookPart(buildSparseWorkbook('XFD100000'), 'xl/_rels/workbook.xml.rels', (xml) =>
      xml.replace('worksheets/sheet1.xml', '/list.xml'),
    ),
  );
  expect(await findRefusalCode(zipSync({ ...parts, 'list.xml': parts[FIRST_SHEET_PART] }))).toBe(
    'tooManyStaffCells',
  );
});

test('a workbook that understates its size is refused', async () => {
  const workbook = buildWorkbookWithXml([['Email']], ' '.repeat(21 * 1024 * 1024));
  // In the central directory, the unpacked size is 22 bytes before the name.
  workbook.writeUInt32LE(1000, workbook.lastIndexOf(FIRST_SHEET_PART) - 22);
  expect(await findRefusalCode(workbook)).toBe('unreadableWorkbook');
});

test.each([';;;\r\n', 'a""'])('a million times %j is left to the parser', async (text) => {
  expect(await findRefusalCode(text.repeat(1_000_000))).toBeNull();
});

test.each([
  ['unpacks to over 20 MB', [['xl/padding.xml', new Uint8Array(21 * 1024 * 1024)]]],
  ['has over 1,000 parts', Array.from({ length: 1000 }, (_, index) => [`${index}.xml`, new Uint8Array(1)])],
])('a workbook that %s is refused', async (_, addedParts) => {
  const parts = { ...unzipSync(buildWorkbook({ Staff: [['Email']] })), ...Object.fromEntries(addedParts) };
  expect(await findRefusalCode(zipSync(parts, { level: 1 }))).toBe('staffFileTooComplex');
});
