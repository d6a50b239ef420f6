import { createInflateRaw } from 'node:zlib';
import { Unzip, UnzipPassThrough } from 'fflate';
import { ApiError, FieldError } from '../platform/errors.js';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const MAX_PART_COUNT = 1000;
const CHUNK_BYTES = 64 * 1024;
const DEFLATE_METHOD = 8;
const ZIP_SIGNATURE = '504b0304';
// An .xls workbook, or an .xlsx one that has a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

class DeflatePassThrough extends UnzipPassThrough {
  static compression = DEFLATE_METHOD;
}

const createSizeError = () => new ApiError(413, 'staffFileTooComplex');

/** Throws for a workbook of a kind that cannot be read. */
export function isWorkbook(content) {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new FieldError('file', 'unreadableWorkbook');
  return signature === ZIP_SIGNATURE;
}

/** Lists the archive's XML parts as they are stored, compressed or not. */
function listXmlParts(content) {
  const parts = [];
  let partCount = 0;
  const unzip = new Unzip((file) => {
    partCount += 1;
    if (partCount > MAX_PART_COUNT) throw createSizeError();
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
 * Yields `{ name, chunk }` through each XML part of the archive. It bounds the bytes that they really unpack to, because
 * an archive can understate them, and a worker's heap limit does not cover buffers.
 */
export async function* unpackXmlChunks(content) {
  let unpackedBytes = 0;
  try {
    for (const { name, isDeflated, chunks } of listXmlParts(content)) {
      const source = isDeflated
        ? createInflateRaw({ chunkSize: CHUNK_BYTES }).end(Buffer.concat(chunks))
        : [Buffer.concat(chunks)];
      for await (const chunk of source) {
        unpackedBytes += chunk.length;
        if (unpackedBytes > MAX_UNPACKED_BYTES) throw createSizeError();
        yield { name, chunk };
      }
    }
  } catch (error) {
    throw error instanceof ApiError ? error : new FieldError('file', 'unreadableWorkbook');
  }
}
