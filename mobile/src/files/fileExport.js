import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getAuthorizedSource, getFilePath } from '../api/fileApi';
import { CallError } from '../api/httpClient';
import { onSessionEnd } from '../session/sessionLifecycle';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

onSessionEnd(() => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
});

function getExportFile(name) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name.replace(/[/\\]/g, '_'));
}

/** Hands `bytes` (a Uint8Array) to the system's share sheet as a file. */
export async function exportBytes({ name, type, bytes }) {
  const file = getExportFile(name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Downloads the server's file `{ id, name, type }`, and hands it to the share sheet. */
export async function exportServerFile({ id, name, type }) {
  const { uri, headers } = getAuthorizedSource(getFilePath(id));
  const file = await File.downloadFileAsync(uri, getExportFile(name), { headers, idempotent: true }).catch(
    () => {
      throw new CallError();
    },
  );
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
