import { createHash } from 'node:crypto';
import { createReadStream, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createConcurrencyLimiter } from '../platform/concurrencyLimiter.js';
import { getDataPaths } from '../platform/dataPaths.js';
import { createId } from '../platform/ids.js';

const MAX_ACTIVE_UPLOADS_PER_USER = 10;

/** Identifies an upload under its Idempotency-Key. */
export async function hashFile(filePath) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

/** Receives uploads into temporary files, so that memory does not grow with their number or size. */
export function createSpoolService({ hooks, logger, services, settings }) {
  const directory = getDataPaths(settings.dataDirectory).spool;
  const limiter = createConcurrencyLimiter({
    maxPerKey: MAX_ACTIVE_UPLOADS_PER_USER,
    errorCode: 'tooManyUploads',
  });
  mkdirSync(directory, { recursive: true });

  // A killed server leaves its partial uploads behind.
  hooks.on('server.starting', () => {
    for (const fileName of readdirSync(directory)) rmSync(path.join(directory, fileName));
  });

  /**
   * `receiveFile(filePath)` writes the upload and resolves with its name. The file exists until
   * `processUpload({ name, filePath })` settles, and its result is returned.
   */
  function spoolUpload(user, receiveFile, processUpload) {
    return limiter.runWithReservation(user.id, 1, async () => {
      services.quota.assertFreeDiskSpace();
      const filePath = path.join(directory, createId());
      try {
        const name = await receiveFile(filePath);
        return await processUpload({ name, filePath });
      } finally {
        await rm(filePath, { force: true }).catch((error) => logger.error(error));
      }
    });
  }

  return { spoolUpload };
}
