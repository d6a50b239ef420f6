import { http } from './httpClient';

export const searchDirectory = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/directory`, query);

export const listDepartments = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/departments`);
export const createDepartment = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/departments`, input);
export const updateDepartment = (departmentId, changes) =>
  http.patch(`/departments/${departmentId}`, changes);
export const deleteDepartment = (departmentId) => http.delete(`/departments/${departmentId}`);
export const moveMembers = (departmentId, userIds) =>
  http.post(`/departments/${departmentId}/members`, { userIds });

export const listTeams = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/teams`, query);
export const createTeam = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/teams`, input);
export const getTeam = (teamId) => http.get(`/teams/${teamId}`);
export const updateTeam = (teamId, changes) => http.patch(`/teams/${teamId}`, changes);
export const deleteTeam = (teamId) => http.delete(`/teams/${teamId}`);
export const openTeamChat = (teamId) => http.post(`/teams/${teamId}/chat`);

export const listExternalContacts = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/external-contacts`, query);
export const createExternalContact = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/external-contacts`, input);
export const getExternalContact = (contactId) => http.get(`/external-contacts/${contactId}`);
export const updateExternalContact = (contactId, changes) =>
  http.patch(`/external-contacts/${contactId}`, changes);
export const deleteExternalContact = (contactId) => http.delete(`/external-contacts/${contactId}`);
