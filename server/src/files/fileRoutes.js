import { promisify } from 'node:util';
import { INLINE_IMAGE_TYPES, MAX_FILE_BYTES } from '@daybench/rules/files/fileLimits';
import { uploadQuerySchema } from '@daybench/rules/files/fileSchemas';
import { getMinFileBytes, saveMultipartFile } from '../http/multipartFile.js';

const INLINE_TYPES = [...INLINE_IMAGE_TYPES, 'application/pdf'];

async function sendFile(response, file, directory) {
  response.attachment(file.name).type(file.type);
  if (INLINE_TYPES.includes(file.type)) {
    response.set('Content-Disposition', response.get('Content-Disposition').replace(/^attachment/, 'inline'));
  }
  // Cached copies are revalidated, so that every download checks access. The content of an id never changes.
  response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${file.id}"` });
  try {
    await promisify(response.sendFile).call(response, file.id, { root: directory });
  } catch (error) {
    if (!response.destroyed) throw error;
  }
}

export function registerFileRoutes(api, { files, quota, uploads }) {
  api.post('/files', { query: uploadQuerySchema, isAsync: true, status: 201 }, (call) => {
    if (!call.isReplay()) quota.assertFileFits(call.user.id, getMinFileBytes(call.request));
    return uploads.storeUpload(
      call.user,
      (filePath) => saveMultipartFile(call, filePath, MAX_FILE_BYTES),
      call.commit,
      call.query,
    );
  });
  api.get('/files/:fileId', {}, ({ user, params, response }) =>
    sendFile(response, files.viewFile(user, params.fileId), uploads.directory),
  );
}
