import { MAX_FILE_BYTES, MAX_FILE_MB } from '@daybench/rules/files/fileLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRandomId } from '../api/randomId';
import { offerAppSettings } from '../device/systemSettings';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { preparePhoto } from './preparePhoto';

// Each picker resolves with an array of local files, `{ key, uri, name, type }`. A file with a `photoAsset` is
// an original, which must go through prepareLocalFile before its upload.

const CAMERA_IMAGE_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Resolves with up to `maxCount` assets of `pickerResult`, since browsers and document pickers have no limit. */
async function readAssets(pickerResult, maxCount) {
  try {
    const assets = (await pickerResult).assets ?? [];
    if (assets.length > maxCount) showErrorToast(i18n.t('files.tooMany', { count: maxCount }));
    return assets.slice(0, maxCount);
  } catch {
    showErrorToast(i18n.t('files.pickerFailed'));
    return [];
  }
}

function toOriginalPhoto({ uri, fileName, mimeType }) {
  const name = fileName ?? 'photo.jpg';
  return { key: createRandomId(), uri, name, type: mimeType, photoAsset: { uri, fileName: name, mimeType } };
}

export async function prepareLocalFile(localFile) {
  const { key, photoAsset } = localFile;
  return photoAsset ? { ...(await preparePhoto(photoAsset)), key } : localFile;
}

async function prepareOriginals(localFiles) {
  const results = await Promise.allSettled(localFiles.map(prepareLocalFile));
  const failure = results.find((result) => result.reason);
  if (failure) showErrorToast(failure.reason.message);
  return results.flatMap((result) => result.value ?? []);
}

export async function pickOriginalPhotos(maxCount) {
  const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
  return (await readAssets(launchImageLibraryAsync(options), maxCount)).map(toOriginalPhoto);
}

export async function takeOriginalPhoto() {
  if ((await requestCameraPermissionsAsync()).granted)
    return (await readAssets(launchCameraAsync(), 1)).map(toOriginalPhoto);
  await offerAppSettings({ title: i18n.t('files.takePhoto'), message: i18n.t('files.cameraDenied') });
  return [];
}

export async function pickPhotos(maxCount) {
  return prepareOriginals(await pickOriginalPhotos(maxCount));
}

export async function takePhoto() {
  return prepareOriginals(await takeOriginalPhoto());
}

function toDocument({ uri, name, size, mimeType }) {
  if (CAMERA_IMAGE_TYPES.includes(mimeType))
    return { ...toOriginalPhoto({ uri, fileName: name, mimeType }), size };
  return { key: createRandomId(), uri, name, size, type: mimeType || 'application/octet-stream' };
}

export async function pickOriginalDocuments(maxCount) {
  const assets = await readAssets(getDocumentAsync({ multiple: maxCount > 1, base64: false }), maxCount);
  const isTooLarge = (asset) => asset.size > MAX_FILE_BYTES;
  if (assets.some(isTooLarge)) showErrorToast(i18n.t('errors.fileTooLarge', { limit: MAX_FILE_MB }));
  return assets.filter((asset) => !isTooLarge(asset)).map(toDocument);
}

export async function pickDocuments(maxCount) {
  return prepareOriginals(await pickOriginalDocuments(maxCount));
}
