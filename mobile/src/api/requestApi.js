import { http } from './httpClient';

export const listRequests = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/requests`, query);
export const createRequest = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/requests`, input);
export const getRequestDefaults = (enterpriseId, type) =>
  http.get(`/enterprises/${enterpriseId}/request-defaults`, { type });
export const getRequest = (requestId) => http.get(`/requests/${requestId}`);
export const updateDraft = (requestId, input) => http.put(`/requests/${requestId}`, input);
export const submitDraft = (requestId, input) => http.post(`/requests/${requestId}/submit`, input);
export const deleteDraft = (requestId) => http.delete(`/requests/${requestId}`);
export const approveRequest = (requestId, input) => http.post(`/requests/${requestId}/approve`, input);
export const rejectRequest = (requestId, input) => http.post(`/requests/${requestId}/reject`, input);
export const withdrawRequest = (requestId) => http.post(`/requests/${requestId}/withdraw`);
export const voidRequest = (requestId, input) => http.post(`/requests/${requestId}/void`, input);
export const reassignStep = (requestId, input) => http.post(`/requests/${requestId}/reassign`, input);
export const markReimbursed = (requestId) => http.post(`/requests/${requestId}/reimburse`);
export const openRequestChat = (requestId) => http.post(`/requests/${requestId}/chat`);
export const listExpenses = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/expenses`, query);
export const listApproverRules = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/approver-rules`);
export const saveApproverRule = (enterpriseId, type, steps) =>
  http.put(`/enterprises/${enterpriseId}/approver-rules/${type}`, { steps });
