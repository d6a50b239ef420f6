import { http } from './httpClient';

export const createPunch = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/punches`, input);
/** `view` is 'today', 'month', 'board', 'sheet', 'days' or 'export'. */
export const getAttendance = (enterpriseId, view, query) =>
  http.get(`/enterprises/${enterpriseId}/attendance/${view}`, query);
