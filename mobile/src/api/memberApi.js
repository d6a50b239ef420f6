import { http } from './httpClient';

const getMemberPath = (enterpriseId, userId) => `/enterprises/${enterpriseId}/members/${userId}`;

export const listMembers = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/members`, query);
export const listFormerMembers = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/former-members`, query);
export const getMember = (enterpriseId, userId) => http.get(getMemberPath(enterpriseId, userId));
export const updateMember = (enterpriseId, userId, changes) =>
  http.patch(getMemberPath(enterpriseId, userId), changes);
export const removeMember = (enterpriseId, userId) => http.delete(getMemberPath(enterpriseId, userId));
export const readmitMember = (enterpriseId, userId) =>
  http.post(`${getMemberPath(enterpriseId, userId)}/readmit`);
export const listHandoverItems = (enterpriseId, userId) =>
  http.get(`${getMemberPath(enterpriseId, userId)}/handover`);
export const transferHandoverItem = (enterpriseId, userId, input) =>
  http.post(`${getMemberPath(enterpriseId, userId)}/handover`, input);
