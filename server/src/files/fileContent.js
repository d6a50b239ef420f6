import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { FieldError } from '../platform/errors.js';
import { createSerialQueue } from '../platform/serialQueue.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PHOTO_PIXELS = 110_000_000;
const MAX_BUFFERED_PIXELS = 16_000_000;
const MAX_NAME_LENGTH = 200;

// One conversion at a time bounds their memory.
const runSerially = createSerialQueue();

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

/** Returns an upright, bounded JPEG without metadata, or null when the photo needs no conversion. */
async function encodePhoto(image) {
  const metadata = await image.metadata();
  const { width, height, exif, xmp, iptc } = metadata;
  if (!exif && !xmp && !iptc && Math.min(width, height) <= MAX_PHOTO_SHORT_SIDE_PX) return null;
  if (countBufferedPixels(metadata) > MAX_BUFFERED_PIXELS)
    throw new RangeError('photo exceeds MAX_BUFFERED_PIXELS');
  return image
    .autoOrient()
    .resize(MAX_PHOTO_SHORT_SIDE_PX, MAX_PHOTO_SHORT_SIDE_PX, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Resolves with true if it replaced the content of `filePath` with a JPEG. */
async function convertPhoto(filePath) {
  // Loaded on first use, because libvips adds to the idle server's memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(filePath, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' });
  const jpegContent = await encodePhoto(image).catch(() => {
    throw new FieldError('file', 'unreadablePhoto');
  });
  if (jpegContent) await writeFile(filePath, jpegContent);
  return Boolean(jpegContent);
}

/** Converts a photo in place, and returns `{ name, type, size }`. The type comes from the bytes, never the client. */
export async function prepareFileContent({ name: uploadedName, filePath }) {
  const { fileTypeFromFile } = await import('file-type');
  const name = sanitizeName(uploadedName);
  const type = (await fileTypeFromFile(filePath))?.mime ?? 'application/octet-stream';
  const isConverted = PHOTO_TYPES.includes(type) && (await runSerially(() => convertPhoto(filePath)));
  const { size } = await stat(filePath);
  if (!isConverted || type === 'image/jpeg') return { name, type, size };
  return { name: `${path.parse(name).name}.jpg`, type: 'image/jpeg', size };
}
