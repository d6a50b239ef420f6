import { execFile } from 'node:child_process';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_FILE_BYTES, MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { fileTypeFromFile } from 'file-type';
import { FieldError } from '../platform/errors.js';
import { createLibraryLoader } from '../platform/lazyLibrary.js';
import { runHeavyOperation } from '../platform/serialQueue.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PHOTO_PIXELS = 110_000_000;
const MAX_BUFFERED_PIXELS = 16_000_000;
const MAX_NAME_LENGTH = 200;
const CONVERSION_TIMEOUT_MS = 30_000;
const PHOTO_PROCESS_PATH = path.join(import.meta.dirname, 'photoProcess.js');

const execFileAsync = promisify(execFile);
// libvips would add 10 MiB to the idle server's memory.
const loadSharp = createLibraryLoader('sharp');

/** Keeps the end of an overlong name, because that holds the extension. */
function sanitizeName(name) {
  const safeName = name
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}/\\]/gu, '_')
    .trim();
  return [...safeName].slice(-MAX_NAME_LENGTH).join('') || 'file';
}

/** libvips streams a baseline JPEG or PNG. It holds all of any other input in memory, and all of its output. */
function countBufferedPixels({ width, height, format, isProgressive }) {
  const isStreamed = format !== 'webp' && !isProgressive;
  const scale = isStreamed ? Math.min(1, MAX_PHOTO_SHORT_SIDE_PX / Math.min(width, height)) : 1;
  return width * height * scale ** 2;
}

function rejectPhoto() {
  throw new FieldError('file', 'unreadablePhoto');
}

async function needsConversion(filePath, isPhoto) {
  const sharp = loadSharp();
  sharp.cache(false);
  const metadata = await sharp(filePath, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
    .metadata()
    .catch(rejectPhoto);
  const { width, height, format, exif, xmp, iptc } = metadata;
  const isClean = !exif && !xmp && !iptc && Math.min(width, height) <= MAX_PHOTO_SHORT_SIDE_PX;
  if (isClean && (format === 'jpeg' || !isPhoto)) return false;
  if (countBufferedPixels(metadata) > MAX_BUFFERED_PIXELS) rejectPhoto();
  return true;
}

/** Runs in a child process, because glibc keeps the hundreds of megabytes that libvips frees on its threads. */
async function convertPhoto(filePath) {
  const options = { encoding: 'buffer', maxBuffer: MAX_FILE_BYTES, timeout: CONVERSION_TIMEOUT_MS };
  const { stdout } = await execFileAsync(process.execPath, [PHOTO_PROCESS_PATH, filePath], options).catch(
    (error) => {
      // A process that could not start says nothing about the photo.
      if (error.syscall) throw error;
      rejectPhoto();
    },
  );
  await writeFile(filePath, stdout);
}

/** Converts a photo in place, and returns `{ name, type, size }`. The type comes from the bytes, never the client. */
export async function prepareFileContent({ name: uploadedName, filePath, isPhoto }) {
  const name = sanitizeName(uploadedName);
  const type = (await fileTypeFromFile(filePath))?.mime ?? 'application/octet-stream';
  const isConverted = PHOTO_TYPES.includes(type) && (await needsConversion(filePath, isPhoto));
  if (isConverted) await runHeavyOperation(() => convertPhoto(filePath));
  const { size } = await stat(filePath);
  if (!isConverted || type === 'image/jpeg') return { name, type, size };
  return { name: `${path.parse(name).name}.jpg`, type: 'image/jpeg', size };
}
