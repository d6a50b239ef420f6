import { buffer as readBuffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { createUnreadableError, listXmlParts } from './workbookArchive.js';
import { toRowXml, unpackRowFragments } from './worksheetRows.js';

/** A sheet formatted to its bottom has a million empty rows, and the library's time grows with their square. */
async function copyFilledRows(part) {
  let xml = '';
  for await (const fragments of unpackRowFragments(part)) xml += fragments.map(toRowXml).join('');
  return Buffer.from(`<worksheet><sheetData>${xml}</sheetData></worksheet>`, 'latin1');
}

/** The library gets an uncompressed copy, because it would unpack without a limit. */
async function copyUncompressed(content) {
  const parts = {};
  for (const part of await listXmlParts(content))
    parts[part.name] = await (part.isWorksheet ? copyFilledRows(part) : readBuffer(part.unpackChunks()));
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

const toTextRow = (cells) =>
  cells.every((cell) => cell === null) ? [] : cells.map((cell) => String(cell ?? ''));

export async function readWorkbook(content) {
  const sheets = await readExcelFile(await copyUncompressed(content)).catch(() => {
    throw createUnreadableError();
  });
  return {
    encoding: null,
    // A sheet that holds only a chart has no data.
    sheets: sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: data.map(toTextRow) })),
  };
}
