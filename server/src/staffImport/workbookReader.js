import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError, FieldError } from '../platform/errors.js';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
// Deflate expands at most about 1,000 times, which bounds the output of one chunk.
const CHUNK_BYTES = 4096;

/**
 * Returns an uncompressed copy of the archive's XML parts. It counts the bytes that they really unpack to, because
 * an archive can understate them, and a worker's heap limit does not cover buffers.
 */
function unpackWithinLimit(content) {
  const chunksByName = new Map();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    chunksByName.set(file.name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunksByName.get(file.name).push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    unzip.push(content.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= content.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ApiError(413, 'staffFileTooComplex');
  }
  const parts = Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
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
    throw error instanceof ApiError ? error : new FieldError('file', 'unreadableWorkbook');
  }
}
