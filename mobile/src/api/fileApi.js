import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { appendFilePart } from '../files/filePart';
import { useSessionStore } from '../session/sessionStore';
import { sendCall } from './httpClient';

export const TRANSFER_TIMEOUT_MS = 300_000;

export const getFilePath = (fileId) => `${API_PREFIX}/files/${fileId}`;

/** Returns `{ uri, headers }` for a native loader. `path` is from getFilePath, or a user's `avatarUrl`. */
export function getAuthorizedSource(path) {
  const { serverUrl, token } = useSessionStore.getState();
  return { uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } };
}

/**
 * Posts `localFile` (`{ key, uri, name, type }`) as multipart. Its `key` is the Idempotency-Key, so a retry
 * stores one copy. `onProgress` receives a fraction from 0 to 1.
 */
export async function uploadFile(
  localFile,
  { url = '/files', params = { isPhoto: localFile.isPhoto }, onProgress } = {},
) {
  const data = new FormData();
  data.append('name', localFile.name);
  await appendFilePart(data, localFile);
  return sendCall({
    method: 'post',
    url,
    params,
    data,
    timeout: TRANSFER_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': localFile.key },
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}
