import { importQuerySchema, MAX_IMPORT_FILE_BYTES } from '@daybench/rules/invitations/invitationSchemas';
import { saveMultipartFile } from '../http/multipartFile.js';
import { getRequestRegion } from '../http/requestLocale.js';

export function registerStaffImportRoutes(api, { staffImport }) {
  api.post(
    '/enterprises/:enterpriseId/members/import',
    { isAsync: true, query: importQuerySchema },
    ({ user, params, query, locale, request, response, commit }) =>
      staffImport.importStaff(user, params.enterpriseId, {
        query,
        locale,
        commit,
        callerRegion: getRequestRegion(request),
        receiveFile: (filePath) => saveMultipartFile({ request, response }, filePath, MAX_IMPORT_FILE_BYTES),
      }),
  );
}
