import { mkdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS } from '@daybench/rules/time';
import { getDataPaths } from '../platform/dataPaths.js';
import { syncToDisk } from '../platform/diskSync.js';
import { createId } from '../platform/ids.js';
import { prepareFileContent } from './fileContent.js';
import { createFileStore } from './fileStore.js';
import { hashFile } from './spoolService.js';

const UNATTACHED_RETENTION_MS = 7 * DAY_MS;

/** Puts uploads on disk within the storage quota, and deletes those that no record holds. */
export function createUploadService({ database, afterCommit, clock, jobs, logger, services, settings }) {
  const store = createFileStore(database);
  const directory = getDataPaths(settings.dataDirectory).files;
  mkdirSync(directory, { recursive: true });

  jobs.defineRecurringJob('files.purge', HOUR_MS, () => {
    const fileIds = store.deleteUnattachedFiles(clock.now() - UNATTACHED_RETENTION_MS);
    afterCommit(() => fileIds.forEach(deleteContent));
  });

  function deleteContent(fileId) {
    return rm(path.join(directory, fileId), { force: true }).catch((error) => logger.error(error));
  }

  async function moveContent(filePath, fileId) {
    await syncToDisk(filePath);
    await rename(filePath, path.join(directory, fileId));
    await syncToDisk(directory);
  }

  function insertFile(user, file) {
    services.quota.assertFileFits(user.id, file.size);
    store.insertFile({ ...file, ownerId: user.id, now: clock.now() });
    return file;
  }

  async function saveUpload(user, upload, commit) {
    const contentHash = await hashFile(upload.filePath);
    const file = { id: createId(), ...(await prepareFileContent(upload)) };
    let storedFile;
    try {
      await moveContent(upload.filePath, file.id);
      storedFile = await commit(() => insertFile(user, file), {
        name: file.name,
        contentHash,
      });
      return storedFile;
    } finally {
      // After a refusal or an idempotent replay, no row refers to this content.
      if (storedFile?.id !== file.id) await deleteContent(file.id);
    }
  }

  /**
   * `receiveFile(filePath)` writes the upload and resolves with its name. `isPhoto` makes a JPEG of any PNG or
   * WebP. Returns `{ id, name, type, size }`.
   */
  function storeUpload(user, receiveFile, commit, { isPhoto } = {}) {
    return services.spool.spoolUpload(user, receiveFile, (upload) =>
      saveUpload(user, { ...upload, isPhoto }, commit),
    );
  }

  return { directory, storeUpload };
}
