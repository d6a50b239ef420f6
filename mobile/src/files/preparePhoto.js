import { MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { CallError } from '../api/httpClient';
import { createRandomId } from '../api/randomId';
import { i18n } from '../i18n/i18n';
import { MEDIA_COLORS } from '../theme/tokens';

export const ALPHA_IMAGE_TYPES = ['image/png', 'image/webp', 'image/gif'];
const CAN_PAINT_BACKGROUND = Platform.OS === 'web';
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

/** Saves the image of `context`, whose original has `mimeType`, and releases both. */
export async function savePhoto(context, { fileName, mimeType }) {
  // JPEG turns transparent pixels black, and phones cannot paint a background. They leave that step to the server.
  const keepsAlpha = !CAN_PAINT_BACKGROUND && ALPHA_IMAGE_TYPES.includes(mimeType);
  const { format, extension, type } = keepsAlpha ? PNG_ENCODING : JPEG_ENCODING;
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format, compress: 0.82 });
  image.release();
  context.release();
  const name = `${fileName.replace(/\.\w+$/, '')}.${extension}`;
  return { key: createRandomId(), uri, name, type, width, height, isPhoto: true };
}

async function encodePhoto(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  const { size, isScaled } = await measureBoundedSize(context);
  if (isScaled) context.resize(size);
  if (CAN_PAINT_BACKGROUND) context.extent({ ...size, backgroundColor: MEDIA_COLORS.foreground });
  return savePhoto(context, asset);
}

/**
 * Re-encodes `asset` (`{ uri, fileName, mimeType }`) upright, within the size limit and without its location
 * data. Resolves with the local file `{ key, uri, name, type, width, height, isPhoto }`.
 */
export async function preparePhoto(asset) {
  encodingQueue = encodingQueue.then(() => encodePhoto(asset)).catch(() => null);
  const photo = await encodingQueue;
  if (!photo)
    throw new CallError({ status: 422, code: 'unreadablePhoto', message: i18n.t('files.unreadablePhoto') });
  return photo;
}
