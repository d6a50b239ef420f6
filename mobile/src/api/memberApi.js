import { http } from './httpClient';

export const listMembers = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/members`, query);
