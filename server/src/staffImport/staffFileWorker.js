import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { ApiError } from '../platform/errors.js';
import { findTimeZoneCountry } from '../users/phoneNumbers.js';
import { parseStaffFile } from './staffFileParser.js';

parentPort.on('message', async ({ filePath, options }) => {
  const country = options.country ?? findTimeZoneCountry(options.timeZone) ?? options.callerRegion;
  try {
    const staffFile = await parseStaffFile(readFileSync(filePath), { ...options, country });
    parentPort.postMessage({ staffFile });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // Structured cloning drops the own properties of an Error.
    parentPort.postMessage({ refusal: { ...error } });
  }
});
