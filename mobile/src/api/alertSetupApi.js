import { http } from './httpClient';

export const getMonitoring = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/monitoring`);
export const updateMonitoring = (enterpriseId, input) =>
  http.patch(`/enterprises/${enterpriseId}/monitoring`, input);
export const replaceAlertToken = (enterpriseId) => http.post(`/enterprises/${enterpriseId}/alert-token`);
export const revokeAlertToken = (enterpriseId) => http.delete(`/enterprises/${enterpriseId}/alert-token`);
export const listMonitoredEnterprises = (query) => http.get('/monitored-enterprises', query);
