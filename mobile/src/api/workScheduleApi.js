import { http } from './httpClient';

export const getWorkSchedule = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/work-schedule`);
export const markCalendarDay = (enterpriseId, date, working) =>
  http.put(`/enterprises/${enterpriseId}/calendar/${date}`, { working });
export const unmarkCalendarDay = (enterpriseId, date) =>
  http.delete(`/enterprises/${enterpriseId}/calendar/${date}`);
export const listShifts = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/shifts`);
export const createShift = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/shifts`, input);
export const getShift = (shiftId) => http.get(`/shifts/${shiftId}`);
export const updateShift = (shiftId, input) => http.put(`/shifts/${shiftId}`, input);
export const deleteShift = (shiftId) => http.delete(`/shifts/${shiftId}`);
export const getExemptMembers = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/exempt-members`);
export const setExemptMembers = (enterpriseId, memberIds) =>
  http.put(`/enterprises/${enterpriseId}/exempt-members`, { memberIds });
