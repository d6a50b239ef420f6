import { statfsSync } from 'node:fs';
import { MAX_FILE_BYTES } from '@daybench/rules/files/fileLimits';
import { DAY_MS } from '@daybench/rules/time';
import { ApiError } from '../platform/errors.js';
import { createRateLimiter } from '../platform/rateLimiter.js';
import { createQuotaStore } from './quotaStore.js';

const ACCOUNT_SHARE = 0.1;
const GROWTH_REFILL_MS = 30 * DAY_MS;
const DISK_RESERVE_SHARE = 0.05;
const MAX_DISK_RESERVE_BYTES = 1024 * 1024 * 1024;

/** Bounds the disk space that all uploads take, and that one account takes in files and in the database. */
export function createQuotaService({ database, clock, settings }) {
  const store = createQuotaStore(database);
  const shareBytes = Math.max(settings.storageQuotaBytes * ACCOUNT_SHARE, MAX_FILE_BYTES);
  const growthLimiter = createRateLimiter(clock, {
    capacity: shareBytes,
    refillIntervalMs: GROWTH_REFILL_MS / shareBytes,
  });

  /** Uploads stop before the disk is full, so that the database can still be written. */
  function assertFreeDiskSpace() {
    const { bavail, blocks, bsize } = statfsSync(settings.dataDirectory);
    if (bavail * bsize < Math.min(blocks * bsize * DISK_RESERVE_SHARE, MAX_DISK_RESERVE_BYTES))
      throw new ApiError(503, 'diskFull');
  }

  function assertFileFits(ownerId, size) {
    if (store.getUsedBytes() + size > settings.storageQuotaBytes)
      throw new ApiError(413, 'storageQuotaReached');
    if (store.getOwnerBytes(ownerId) + size > shareBytes) throw new ApiError(413, 'storageShareReached');
  }

  /** Call inside `write`. Charges `accountKey` the bytes by which `operation` grows the database, or throws 429. */
  function runWithGrowthLimit(accountKey, operation) {
    const previousBytes = store.getDatabaseBytes();
    const result = operation();
    const addedBytes = store.getDatabaseBytes() - previousBytes;
    if (addedBytes > 0) growthLimiter.consumeToken(accountKey, addedBytes);
    return result;
  }

  return { assertFreeDiskSpace, assertFileFits, runWithGrowthLimit };
}
