import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@daybench/rules/time';
import { ApiError } from '../platform/errors.js';
import { runHeavyOperation } from '../platform/serialQueue.js';

const WORKER_URL = new URL('./staffFileWorker.js', import.meta.url);
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 };
const TIMEOUT_MS = 30 * SECOND_MS;

async function parseInWorker(filePath, options) {
  const worker = new Worker(WORKER_URL, {
    workerData: { filePath, options },
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    const [{ staffFile, refusal }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (refusal) throw new ApiError(refusal.status, refusal.code, refusal);
    return staffFile;
  } catch (error) {
    const isOverLimit = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR';
    throw isOverLimit ? new ApiError(413, 'staffFileTooComplex') : error;
  } finally {
    await worker.terminate();
  }
}

/** Runs parseStaffFile in a new worker thread, so that it blocks no other call and its memory is freed afterwards. */
export function readStaffFile(filePath, options) {
  return runHeavyOperation(() => parseInWorker(filePath, options));
}
