import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS } from '@daybench/rules/time';
import { getDataPaths } from '../platform/dataPaths.js';
import { syncToDisk } from '../platform/diskSync.js';
import { ApiError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { prepareFileContent } from './fileContent.js';
import { createFileStore } from './fileStore.js';

const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
// An upload is held in memory until it is stored, so their number is bounded.
const MAX_ACTIVE_UPLOADS_PER_USER = 10;

/** Puts uploads on disk within the storage quota, and deletes those that no record holds. */
export function createUploadService({ database, afterCommit, clock, jobs, logger, settings }) {
  const store = createFileStore(database);
  const directory = getDataPaths(settings.dataDirectory).files;
  const activeUploads = new Set();
  mkdirSync(directory, { recursive: true });

  jobs.defineRecurringJob('files.purge', HOUR_MS, () => {
    const fileIds = store.deleteUnattachedFiles(clock.now() - UNATTACHED_RETENTION_MS);
    afterCommit(() => fileIds.forEach(deleteContent));
  });

  function deleteContent(fileId) {
    return rm(path.join(directory, fileId), { force: true }).catch((error) => logger.error(error));
  }

  async function writeContent(fileId, content) {
    await writeFile(path.join(directory, fileId), content, { flush: true });
    await syncToDisk(directory);
  }

  function insertFile(user, file) {
    if (store.getUsedBytes() + file.size > settings.storageQuotaBytes)
      throw new ApiError(413, 'storageQuotaReached');
    store.insertFile({ ...file, ownerId: user.id, now: clock.now() });
    return file;
  }

  async function saveUpload(user, upload, commit) {
    const { name, type, content } = await prepareFileContent(upload);
    const file = { id: createId(), name, type, size: content.length };
    let storedFile;
    try {
      await writeContent(file.id, content);
      storedFile = await commit(() => insertFile(user, file), {
        name,
        contentHash: hash('sha256', upload.content),
      });
      return storedFile;
    } finally {
      // After a refusal or an idempotent replay, no row refers to this content.
      if (storedFile?.id !== file.id) await deleteContent(file.id);
    }
  }

  /** `readUpload()` resolves with `{ name, content }`. Returns `{ id, name, type, size }`. */
  async function storeUpload(user, readUpload, commit) {
    if ([...activeUploads].filter(({ userId }) => userId === user.id).length >= MAX_ACTIVE_UPLOADS_PER_USER) {
      throw new ApiError(429, 'tooManyUploads', { retryAfterSeconds: 5 });
    }
    const activeUpload = { userId: user.id };
    activeUploads.add(activeUpload);
    try {
      return await saveUpload(user, await readUpload(), commit);
    } finally {
      activeUploads.delete(activeUpload);
    }
  }

  return { directory, storeUpload };
}
