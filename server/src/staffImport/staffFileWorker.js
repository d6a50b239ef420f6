import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../platform/errors.js';
import { findTimeZoneCountry } from '../users/phoneNumbers.js';
import { parseStaffFile } from './staffFileParser.js';

const { filePath, options } = workerData;
const country = options.country ?? findTimeZoneCountry(options.timeZone) ?? options.callerRegion;

try {
  parentPort.postMessage({
    staffFile: await parseStaffFile(readFileSync(filePath), { ...options, country }),
  });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  // Structured cloning drops the own properties of an Error.
  parentPort.postMessage({ refusal: { ...error } });
}
