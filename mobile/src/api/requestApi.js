import { http } from './httpClient';

export const listRequests = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/requests`, query);
export const createRequest = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/requests`, input);
export const getRequestDefaults = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/request-defaults`);
export const getRequest = (requestId) => http.get(`/requests/${requestId}`);
export const approveRequest = (requestId, input) => http.post(`/requests/${requestId}/approve`, input);
export const rejectRequest = (requestId, input) => http.post(`/requests/${requestId}/reject`, input);
export const withdrawRequest = (requestId) => http.post(`/requests/${requestId}/withdraw`);
