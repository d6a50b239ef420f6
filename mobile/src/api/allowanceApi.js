import { http } from './httpClient';

const getListPath = (enterpriseId) => `/enterprises/${enterpriseId}/allowances`;

export const listAllowances = (enterpriseId, query) => http.get(getListPath(enterpriseId), query);
export const saveAllowance = (enterpriseId, input) => http.put(getListPath(enterpriseId), input);
export const getMemberAllowances = (enterpriseId, userId, year) =>
  http.get(`${getListPath(enterpriseId)}/${userId}`, { year });
export const addAdjustment = (enterpriseId, userId, input) =>
  http.post(`${getListPath(enterpriseId)}/${userId}/adjustments`, input);
