import { pipeline } from 'node:stream/promises';
import { recordExportQuerySchema } from '@daybench/rules/export/exportSchemas';

async function sendArchive(response, { fileName, chunks }) {
  try {
    await pipeline(chunks, response.attachment(fileName));
  } catch (error) {
    // The client has cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

export function registerExportRoutes(api, { recordExport }) {
  api.get(
    '/enterprises/:enterpriseId/export',
    { query: recordExportQuerySchema },
    async ({ user, params, query, locale, response }) =>
      sendArchive(response, await recordExport.startExport(user, params.enterpriseId, query, locale)),
  );
}
