import { http } from './httpClient';

export const getWorkbench = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/workbench`, query);
export const confirmSetupStep = (enterpriseId, step) =>
  http.put(`/enterprises/${enterpriseId}/setup/${step}`);
