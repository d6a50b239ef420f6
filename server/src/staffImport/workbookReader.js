import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { FieldError } from '../platform/errors.js';
import { unpackXmlChunks } from './workbookArchive.js';

/** The library gets an uncompressed copy, because it would unpack without a limit. */
async function copyUncompressed(content) {
  const chunksByName = {};
  for await (const { name, chunk } of unpackXmlChunks(content)) (chunksByName[name] ??= []).push(chunk);
  const parts = Object.entries(chunksByName).map(([name, chunks]) => [name, Buffer.concat(chunks)]);
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
}

export async function readWorkbook(content) {
  const sheets = await readExcelFile(await copyUncompressed(content)).catch(() => {
    throw new FieldError('file', 'unreadableWorkbook');
  });
  const toTextRow = (cells) => cells.map((cell) => String(cell ?? ''));
  return {
    encoding: null,
    sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(toTextRow) })),
  };
}
