import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { buildCsv, buildWorkbook } from '../../test/staffFiles.js';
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
