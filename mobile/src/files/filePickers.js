import { MAX_FILE_BYTES, MAX_FILE_MB, MAX_PHOTO_SHORT_SIDE_PX } from '@daybench/rules/files/fileLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRandomId } from '../api/randomId';
import { openAppSettings } from '../device/systemSettings';
import { confirmAction } from '../feedback/confirmation';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';

// Each picker resolves with an array of local files, `{ key, uri, name, type }`. Photos add `width` and `height`.

/** Re-encodes `asset` (`{ uri, fileName }`) as an upright JPEG of bounded size, without its location data. */
export async function preparePhoto({ uri, fileName }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = MAX_PHOTO_SHORT_SIDE_PX / Math.min(image.width, image.height);
  if (scale < 1) {
    image = await context
      .resize({ width: Math.round(image.width * scale), height: Math.round(image.height * scale) })
      .renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
  const name = `${(fileName ?? 'photo').replace(/\.\w+$/, '')}.jpg`;
  return {
    key: createRandomId(),
    uri: saved.uri,
    name,
    type: 'image/jpeg',
    width: saved.width,
    height: saved.height,
  };
}

/** One at a time, because a decoded photo can take hundreds of megabytes. */
async function preparePhotos(assets) {
  const photos = [];
  for (const asset of assets ?? []) {
    try {
      photos.push(await preparePhoto(asset));
    } catch {
      showErrorToast(i18n.t('files.unreadablePhoto'));
    }
  }
  return photos;
}

/** Browsers and document pickers cannot limit how many files are selected. */
function limitCount(assets, maxCount) {
  if (assets?.length > maxCount) showErrorToast(i18n.t('files.tooMany', { count: maxCount }));
  return assets?.slice(0, maxCount) ?? [];
}

export async function pickPhotos(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return preparePhotos(limitCount(assets, maxCount));
}

export async function takePhoto() {
  if ((await requestCameraPermissionsAsync()).granted)
    return preparePhotos((await launchCameraAsync()).assets);
  const question = {
    title: i18n.t('files.takePhoto'),
    message: i18n.t('files.cameraDenied'),
    confirmLabel: i18n.t('common.openSettings'),
  };
  if (await confirmAction(question)) await openAppSettings();
  return [];
}

export async function pickDocuments(maxCount) {
  const assets = limitCount(
    (await getDocumentAsync({ multiple: maxCount > 1, base64: false })).assets,
    maxCount,
  );
  const isTooLarge = (asset) => asset.size > MAX_FILE_BYTES;
  if (assets.some(isTooLarge)) showErrorToast(i18n.t('errors.fileTooLarge', { limit: MAX_FILE_MB }));
  return assets
    .filter((asset) => !isTooLarge(asset))
    .map(({ uri, name, size, mimeType }) => ({
      key: createRandomId(),
      uri,
      name,
      size,
      type: mimeType || 'application/octet-stream',
    }));
}
