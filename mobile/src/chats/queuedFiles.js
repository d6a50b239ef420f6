import { Directory, File, Paths } from 'expo-file-system';

// Pickers and the recorder write to the cache, which the system may clear before a queued file is sent.
const getDirectory = () => new Directory(Paths.document, 'queued-files');

export async function saveQueuedFile({ key, uri }) {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  await new File(uri).copy(new File(directory, key));
}

/** Resolved at each start, because the path of the app's container changes when iOS updates the app. */
export async function getQueuedFileUri(key) {
  return new File(getDirectory(), key).uri;
}

export async function listQueuedFileKeys() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function deleteQueuedFile(key) {
  const file = new File(getDirectory(), key);
  if (file.exists) file.delete();
}
