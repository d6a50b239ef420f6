import { http } from './httpClient';

export const listAuditEntries = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/audit-log`, query);

export const getExportPath = (enterpriseId, filesYear) =>
  `/enterprises/${enterpriseId}/export${filesYear ? `?filesYear=${filesYear}` : ''}`;
