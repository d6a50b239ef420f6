import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, FieldError } from '../platform/errors.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Reads the multipart field `file` into `{ name, content }`. Throws 413 when it is over `maxBytes`. */
export async function readMultipartFile(request, response, maxBytes) {
  const createSizeError = () =>
    new ApiError(413, 'fileTooLarge', { values: { limit: maxBytes / 1024 / 1024 } });
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES)
    throw createSizeError();

  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const parseBody = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await parseBody(request, response);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE' ? createSizeError() : new ApiError(400, 'unreadable');
  }
  if (!request.file?.size) throw new FieldError('file', 'fileMissing');
  // React Native percent-encodes a part's filename, so the app sends the real one in the field `name`.
  const name = typeof request.body.name === 'string' ? request.body.name : request.file.originalname;
  return { name, content: request.file.buffer };
}
