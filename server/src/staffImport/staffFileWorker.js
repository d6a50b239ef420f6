import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../platform/errors.js';
import { parseStaffFile } from './staffFileParser.js';

try {
  parentPort.postMessage({
    staffFile: await parseStaffFile(readFileSync(workerData.filePath), workerData.options),
  });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  // Structured cloning drops the own properties of an Error.
  parentPort.postMessage({ refusal: { ...error } });
}
