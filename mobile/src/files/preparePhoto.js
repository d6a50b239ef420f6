import { MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { CallError } from '../api/httpClient';
import { createRandomId } from '../api/randomId';
import { i18n } from '../i18n/i18n';
import { MEDIA_COLORS } from '../theme/tokens';

export const ALPHA_IMAGE_TYPES = ['image/png', 'image/webp', 'image/gif'];
const JPEG_ENCODING = { format: SaveFormat.JPEG, extension: 'jpg', type: 'image/jpeg' };
const PNG_ENCODING = { format: SaveFormat.PNG, extension: 'png', type: 'image/png' };

// Photos are encoded one at a time, because a decoded one can take hundreds of megabytes.
let encodingQueue = Promise.resolve();

/** Returns the upright size of the image in `context`, scaled down to the limit. */
async function measureBoundedSize(context) {
  const image = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_SHORT_SIDE_PX / Math.min(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  image.release();
  return { size, isScaled: scale < 1 };
}

async function encodePhoto({ uri, fileName, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  const { size, isScaled } = await measureBoundedSize(context);
  if (isScaled) context.resize(size);

  // JPEG turns transparent pixels black. Only the web can paint a background first, so phones keep PNG.
  const canPaintBackground = Platform.OS === 'web';
  if (canPaintBackground) context.extent({ ...size, backgroundColor: MEDIA_COLORS.foreground });
  const keepsAlpha = !canPaintBackground && ALPHA_IMAGE_TYPES.includes(mimeType);
  const { format, extension, type } = keepsAlpha ? PNG_ENCODING : JPEG_ENCODING;

  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.82 });
  image.release();
  context.release();
  const name = `${(fileName ?? 'photo').replace(/\.\w+$/, '')}.${extension}`;
  return { key: createRandomId(), uri: saved.uri, name, type, ...size };
}

/**
 * Re-encodes `asset` (`{ uri, fileName, mimeType }`) upright, within the size limit and without its location
 * data. Resolves with the local file `{ key, uri, name, type, width, height }`.
 */
export async function preparePhoto(asset) {
  encodingQueue = encodingQueue.then(() => encodePhoto(asset)).catch(() => null);
  const photo = await encodingQueue;
  if (!photo)
    throw new CallError({ status: 422, code: 'unreadablePhoto', message: i18n.t('files.unreadablePhoto') });
  return photo;
}
