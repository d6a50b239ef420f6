import { http } from './httpClient';

const getAccountPath = (enterpriseId) => `/enterprises/${enterpriseId}/account`;

export const listStatement = (enterpriseId, query) =>
  http.get(`${getAccountPath(enterpriseId)}/statement`, query);
export const recordTransfer = (enterpriseId, input) =>
  http.post(`${getAccountPath(enterpriseId)}/transfers`, input);
export const setCreditLimit = (enterpriseId, input) =>
  http.put(`${getAccountPath(enterpriseId)}/credit-limit`, input);
