import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getAuthorizedSource } from '../api/fileApi';
import { CallError, sendCall } from '../api/httpClient';
import { i18n } from '../i18n/i18n';
import { onSessionEnd } from '../session/sessionLifecycle';
import { toLocalFileName } from './localFileName';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

onSessionEnd(() => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
});

function getExportFile(name) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, toLocalFileName(name));
}

/** Hands `bytes` (a Uint8Array) to the system's share sheet as a file. */
export async function exportBytes({ name, type, bytes }) {
  const file = getExportFile(name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** The native download reports only the status of a refusal, so the call is repeated to read its reason. */
async function throwDownloadError(path, downloadError) {
  if (/status\D+4\d\d/.test(downloadError.message)) await sendCall({ url: path });
  throw new CallError();
}

/** Downloads the answer of the API route `path`, and hands it to the share sheet as a file. */
export async function exportDownload({ path, name, type }) {
  const { uri, headers: authorizationHeaders } = getAuthorizedSource(API_PREFIX + path);
  const headers = { ...authorizationHeaders, 'Accept-Language': i18n.language };
  const file = await File.downloadFileAsync(uri, getExportFile(name), { headers, idempotent: true }).catch(
    (error) => throwDownloadError(path, error),
  );
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
