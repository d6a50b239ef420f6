import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { createInflateRaw } from 'node:zlib';
import AdmZip from 'adm-zip';
import { ApiError, FieldError } from '../platform/errors.js';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const MAX_PART_COUNT = 1000;
const CHUNK_BYTES = 512 * 1024;
const STORED_METHOD = 0;
const RELATIONSHIPS_PART = 'xl/_rels/workbook.xml.rels';
const ZIP_SIGNATURE = '504b0304';
// An .xls workbook, or an .xlsx one that has a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const createSizeError = () => new ApiError(413, 'staffFileTooComplex');
export const createUnreadableError = () => new FieldError('file', 'unreadableWorkbook');

/** Throws for a workbook of a kind that cannot be read. */
export function isWorkbook(content) {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw createUnreadableError();
  return signature === ZIP_SIGNATURE;
}

function listEntries(content) {
  try {
    const archive = new AdmZip(content, { noSort: true });
    if (archive.getEntryCount() <= MAX_PART_COUNT) return archive.getEntries();
  } catch {
    throw createUnreadableError();
  }
  throw createSizeError();
}

/** Stops at the declared size, because an archive can understate it and a worker's heap limit does not cover buffers. */
async function* unpackEntry(entry) {
  let unpackedBytes = 0;
  try {
    const data = entry.getCompressedData();
    const chunks =
      entry.header.method === STORED_METHOD ? [data] : createInflateRaw({ chunkSize: CHUNK_BYTES }).end(data);
    for await (const chunk of chunks) {
      unpackedBytes += chunk.length;
      if (unpackedBytes > entry.header.size) throw createUnreadableError();
      yield chunk;
    }
  } catch {
    throw createUnreadableError();
  }
}

/** A worksheet can have any path, which the workbook's relationships give. */
async function listWorksheetNames(entries) {
  const entry = entries.find(({ entryName }) => entryName === RELATIONSHIPS_PART);
  if (!entry) throw createUnreadableError();
  return (await readText(unpackEntry(entry)))
    .split('<')
    .filter((tag) => /\/worksheet["']/.test(tag))
    .map((tag) => path.posix.resolve('/xl', tag.match(/Target=["']([^"']*)/)?.[1] ?? '').slice(1));
}

/** Lists the archive's XML parts as `{ name, isWorksheet, unpackChunks }`, or throws if together they are too large. */
export async function listXmlParts(content) {
  const entries = listEntries(content).filter(({ entryName }) => /\.(xml|rels)$/.test(entryName));
  if (entries.reduce((sum, { header }) => sum + header.size, 0) > MAX_UNPACKED_BYTES) throw createSizeError();
  const worksheetNames = new Set(await listWorksheetNames(entries));
  return entries.map((entry) => ({
    name: entry.entryName,
    isWorksheet: worksheetNames.has(entry.entryName),
    unpackChunks: () => unpackEntry(entry),
  }));
}
