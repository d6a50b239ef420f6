import path from 'node:path';
import { MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { fileTypeFromBuffer } from 'file-type';
import { FieldError } from '../platform/errors.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PHOTO_PIXELS = 110_000_000;
const MAX_NAME_LENGTH = 200;

/** Keeps the end of an overlong name, because that holds the extension. */
function sanitizeName(name) {
  const safeName = name
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}/\\]/gu, '_')
    .trim();
  return [...safeName].slice(-MAX_NAME_LENGTH).join('') || 'file';
}

/** Returns an upright, bounded JPEG without metadata, or null when `content` needs no conversion. */
async function convertPhoto(content) {
  // Loaded on first use, because libvips adds to the idle server's memory.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(content, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' });
    const { width, height, exif, xmp, iptc } = await image.metadata();
    if (!exif && !xmp && !iptc && Math.min(width, height) <= MAX_PHOTO_SHORT_SIDE_PX) return null;
    return await image
      .autoOrient()
      .resize(MAX_PHOTO_SHORT_SIDE_PX, MAX_PHOTO_SHORT_SIDE_PX, { fit: 'outside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new FieldError('file', 'unreadablePhoto');
  }
}

/** Returns the `{ name, type, content }` to store. The type comes from the bytes, never from the client. */
export async function prepareFileContent(upload) {
  const name = sanitizeName(upload.name);
  const type = (await fileTypeFromBuffer(upload.content))?.mime ?? 'application/octet-stream';
  const jpegContent = PHOTO_TYPES.includes(type) ? await convertPhoto(upload.content) : null;
  if (!jpegContent) return { name, type, content: upload.content };
  const jpegName = type === 'image/jpeg' ? name : `${path.parse(name).name}.jpg`;
  return { name: jpegName, type: 'image/jpeg', content: jpegContent };
}
