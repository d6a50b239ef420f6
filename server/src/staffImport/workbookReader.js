import { inflateRawSync } from 'node:zlib';
import { Unzip, UnzipPassThrough, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError, FieldError } from '../platform/errors.js';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const DEFLATE_METHOD = 8;

class DeflatePassThrough extends UnzipPassThrough {
  static compression = DEFLATE_METHOD;
}

/** Lists the archive's XML parts as they are stored, compressed or not. */
function listXmlParts(content) {
  const parts = [];
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks = [];
    parts.push({ name: file.name, isDeflated: file.compression === DEFLATE_METHOD, chunks });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(DeflatePassThrough);
  unzip.push(content, true);
  return parts;
}

/**
 * Returns an uncompressed copy of the archive's XML parts. zlib bounds the bytes that they really unpack to, because
 * an archive can understate them, and a worker's heap limit does not cover buffers.
 */
function unpackWithinLimit(content) {
  const xmlByName = {};
  let remainingBytes = MAX_UNPACKED_BYTES;
  for (const { name, isDeflated, chunks } of listXmlParts(content)) {
    const bytes = Buffer.concat(chunks);
    const maxOutputLength = Math.max(remainingBytes, 1);
    xmlByName[name] = isDeflated ? inflateRawSync(bytes, { maxOutputLength }) : bytes;
    remainingBytes -= xmlByName[name].length;
  }
  return Buffer.from(zipSync(xmlByName, { level: 0 }).buffer);
}

export async function readWorkbook(content) {
  try {
    const sheets = await readExcelFile(unpackWithinLimit(content));
    const toTextRow = (cells) => cells.map((cell) => String(cell ?? ''));
    return {
      encoding: null,
      sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(toTextRow) })),
    };
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') throw new ApiError(413, 'staffFileTooComplex');
    throw new FieldError('file', 'unreadableWorkbook');
  }
}
