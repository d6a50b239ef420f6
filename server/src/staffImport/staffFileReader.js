import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@daybench/rules/time';
import { ApiError } from '../platform/errors.js';
import { createSerialQueue, runHeavyOperation } from '../platform/serialQueue.js';
import { assertFileLimits } from './staffFileLimits.js';

const WORKER_URL = new URL('./staffFileWorker.js', import.meta.url);
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 };
const TIMEOUT_MS = 30 * SECOND_MS;

// Keeps one file in memory at a time, in a queue that waits for neither photos nor the worker.
const runCheckInTurn = createSerialQueue();

// Reused, because loading its libraries takes longer than parsing most files.
let worker = null;

function startWorker() {
  worker = new Worker(WORKER_URL, { resourceLimits: RESOURCE_LIMITS });
  worker.on('error', stopWorker);
  worker.unref();
}

function stopWorker() {
  const termination = worker?.terminate();
  worker = null;
  return termination;
}

async function parseInWorker(job) {
  if (!worker) startWorker();
  try {
    worker.postMessage(job);
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return result;
  } catch (error) {
    await stopWorker();
    const isOverLimit = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR';
    throw isOverLimit ? new ApiError(413, 'staffFileTooComplex') : error;
  }
}

/** Runs parseStaffFile in a worker thread, so that it blocks no other call and has a heap limit of its own. */
export async function readStaffFile(filePath, options) {
  await runCheckInTurn(async () => assertFileLimits(await readFile(filePath)));
  const { staffFile, refusal } = await runHeavyOperation(
    () => parseInWorker({ filePath, options }),
    stopWorker,
  );
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal);
  return staffFile;
}
