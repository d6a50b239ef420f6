import { MAX_PAGE_SIZE } from '@daybench/rules/pageLimits';
import { http } from './httpClient';

export const listTimeZones = (query) => http.get('/time-zones', query);
export const listCurrencies = (query) => http.get('/currencies', query);
export const listEnterprises = () => http.get('/enterprises', { limit: MAX_PAGE_SIZE });
export const createEnterprise = (input) => http.post('/enterprises', input);
export const joinEnterprise = (input) => http.post('/enterprises/join', input);
export const updateEnterprise = (enterpriseId, changes) =>
  http.patch(`/enterprises/${enterpriseId}`, changes);
export const replaceInviteCode = (enterpriseId) => http.post(`/enterprises/${enterpriseId}/invite-code`);
export const disableInviteCode = (enterpriseId) => http.delete(`/enterprises/${enterpriseId}/invite-code`);
export const leaveEnterprise = (enterpriseId) => http.post(`/enterprises/${enterpriseId}/leave`);
export const closeEnterprise = (enterpriseId) => http.delete(`/enterprises/${enterpriseId}`);
