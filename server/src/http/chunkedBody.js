/**
 * Settles as `reading` does, but rejects with `createError()` once a body without a Content-Length passes `maxBytes`.
 * Express's parser and multer would report that only at the body's end, however far off.
 */
export function limitChunkedBody(request, reading, { maxBytes, createError }) {
  if (!request.headers['transfer-encoding']) return reading;
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    request.on('data', function countBytes(chunk) {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      request.off('data', countBytes);
      reject(createError());
    });
    reading.then(resolve, reject);
  });
}
