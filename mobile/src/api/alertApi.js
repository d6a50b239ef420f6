import { http } from './httpClient';

const getListPath = (enterpriseId) => `/enterprises/${enterpriseId}/alerts`;

export const listAlerts = (enterpriseId, query) => http.get(getListPath(enterpriseId), query);
export const createAlert = (enterpriseId, input) => http.post(getListPath(enterpriseId), input);
export const getUnreadAlertCount = (enterpriseId) => http.get(`${getListPath(enterpriseId)}/unread-count`);
export const markAllAlertsRead = (enterpriseId) => http.post(`${getListPath(enterpriseId)}/read`);
export const getAlert = (alertId) => http.get(`/alerts/${alertId}`);
export const markAlertRead = (alertId) => http.post(`/alerts/${alertId}/read`);
export const resolveAlert = (alertId) => http.post(`/alerts/${alertId}/resolve`);
