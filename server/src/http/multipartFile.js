import path from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, FieldError } from '../platform/errors.js';
import { limitChunkedBody } from './chunkedBody.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const DISK_SYSTEM_CALLS = ['open', 'write'];

/** The least size that the file of a multipart `request` can have, by its Content-Length. */
export function getMinFileBytes(request) {
  return Math.max(0, Number(request.headers['content-length'] ?? 0) - MULTIPART_OVERHEAD_BYTES);
}

/** Streams the multipart field `file` to `filePath`, and resolves with its name. Throws 413 past `maxBytes`. */
export async function saveMultipartFile({ request, response }, filePath, maxBytes) {
  const createSizeError = () =>
    new ApiError(413, 'fileTooLarge', { values: { limit: maxBytes / 1024 / 1024 } });
  const maxBodyBytes = maxBytes + MULTIPART_OVERHEAD_BYTES;
  if (getMinFileBytes(request) > maxBytes) throw createSizeError();

  // multer would wait forever for a request that was aborted before it started to listen.
  if (request.socket.destroyed) throw new ApiError(400, 'unreadable');
  const storage = multer.diskStorage({
    destination: path.dirname(filePath),
    filename: (partRequest, part, done) => done(null, path.basename(filePath)),
  });
  // Without fieldNestingDepth, a field named like `a[4294967294]` makes multer build and walk a sparse array.
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };
  const parseBody = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  const reading = parseBody(request, response).catch((error) => {
    if (DISK_SYSTEM_CALLS.includes(error.syscall)) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? createSizeError() : new ApiError(400, 'unreadable');
  });
  await limitChunkedBody(request, reading, { maxBytes: maxBodyBytes, createError: createSizeError });
  if (!request.file?.size) throw new FieldError('file', 'fileMissing');
  // React Native percent-encodes a part's filename, so the app sends the real one in the field `name`.
  return typeof request.body.name === 'string' ? request.body.name : request.file.originalname;
}
