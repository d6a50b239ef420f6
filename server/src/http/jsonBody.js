import { promisify } from 'node:util';
import { json } from 'express';
import { createConcurrencyLimiter } from '../platform/concurrencyLimiter.js';
import { ApiError } from '../platform/errors.js';
import { assertFewValues, assertJsonWithinLimits } from '../platform/jsonLimits.js';
import { limitChunkedBody } from './chunkedBody.js';
import { getClientAddress } from './clientAddress.js';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
// A body of this size takes no more memory than its connection does.
const MAX_UNCOUNTED_BODY_BYTES = 16 * 1024;
const PARTIAL_BODY_LIMITS = { maxPerKey: 24 * 1024 * 1024, maxTotal: 96 * 1024 * 1024 };

const createError = () => new ApiError(413, 'tooLarge');
const verify = (request, response, content) => assertFewValues(content);

/** Returns `createBodyParser(maxBytes)`. Its parsers share one bound on the memory of partly received bodies. */
export function createBodyParserFactory() {
  const limiter = createConcurrencyLimiter({ ...PARTIAL_BODY_LIMITS, errorCode: 'tooManyUploads' });

  return function createBodyParser(maxBytes = DEFAULT_MAX_BODY_BYTES) {
    // Content-Length would not bound the size of a compressed body.
    const readJson = promisify(json({ limit: maxBytes, inflate: false, type: () => true, verify }));
    const readBody = (request, response) =>
      limitChunkedBody(request, readJson(request, response), { maxBytes, createError });

    /** Any body but an upload is read as JSON, so that a wrong Content-Type cannot make it count as empty. */
    return async function parseBody(request, response) {
      if (request.is('multipart')) return;
      const { 'content-length': contentLength = 0, 'transfer-encoding': transferEncoding } = request.headers;
      const byteCount = transferEncoding ? maxBytes : Number(contentLength);
      if (byteCount > maxBytes) throw createError();
      if (byteCount <= MAX_UNCOUNTED_BODY_BYTES) await readBody(request, response);
      else
        await limiter.runWithReservation(getClientAddress(request), byteCount, () =>
          readBody(request, response),
        );
      assertJsonWithinLimits(request.body);
    };
  };
}
