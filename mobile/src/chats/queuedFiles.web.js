import { createStore, del, get, keys, set } from 'idb-keyval';

// IndexedDB, because a blob: URL ends with its page and localStorage is too small for a photo.
const fileStore = createStore('daybench', 'queued-files');

export async function saveQueuedFile({ key, uri }) {
  const response = await fetch(uri);
  await set(key, await response.blob(), fileStore);
}

export async function getQueuedFileUri(key) {
  return URL.createObjectURL(await get(key, fileStore));
}

export function listQueuedFileKeys() {
  return keys(fileStore);
}

export function deleteQueuedFile(key) {
  return del(key, fileStore);
}
