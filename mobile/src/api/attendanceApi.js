import { http } from './httpClient';

export const getTodayAttendance = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/attendance/today`);
export const createPunch = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/punches`, input);
