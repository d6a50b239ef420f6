import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadPrefixedValues } from '../data/prefixedStorage';
import { showErrorToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { getUserStorageKey } from '../session/userStorage';
import { deleteQueuedFile, getQueuedFileUri, listQueuedFileKeys, saveQueuedFile } from './queuedFiles';

export async function deleteQueuedFilesExcept(keptKeys) {
  const keys = await listQueuedFileKeys();
  await Promise.all(keys.filter((key) => !keptKeys.includes(key)).map(deleteQueuedFile));
}

/** The send queue's storage. Each message has its own key, so that two browser tabs cannot overwrite each other. */
export function createQueueStorage() {
  const prefix = getUserStorageKey('queue/messages/');

  async function restoreFiles(entries) {
    const files = entries.map(({ localFile }) => localFile).filter(Boolean);
    for (const file of files) file.uri = await getQueuedFileUri(file.key);
    // What remains belongs to an earlier user of this device.
    await deleteQueuedFilesExcept(files.map(({ key }) => key));
  }

  async function loadEntries() {
    const entries = (await loadPrefixedValues(prefix)).map(([, text]) => JSON.parse(text));
    // Without file storage, text messages are still sent, and the others fail with the Retry mark.
    await restoreFiles(entries).catch(() => {});
    return entries;
  }

  async function saveEntry(entry) {
    if (entry.localFile) await saveQueuedFile(entry.localFile);
    await AsyncStorage.setItem(prefix + entry.clientId, JSON.stringify(entry));
  }

  async function deleteEntry({ clientId, localFile }) {
    await AsyncStorage.removeItem(prefix + clientId);
    if (localFile) await deleteQueuedFile(localFile.key);
  }

  return {
    loadEntries: () => loadEntries().catch(() => []),
    saveEntry: (entry) => saveEntry(entry).catch(() => showErrorToast(i18n.t('chats.storageFull'))),
    // An entry that stays is sent again at the next start, which the server ignores.
    deleteEntry: (entry) => deleteEntry(entry).catch(() => {}),
  };
}
