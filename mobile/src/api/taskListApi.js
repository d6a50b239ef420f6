import { http } from './httpClient';

export const listTasks = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/tasks`, query);
export const createTask = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/tasks`, input);
export const getTask = (taskId) => http.get(`/tasks/${taskId}`);
export const updateTask = (taskId, changes) => http.patch(`/tasks/${taskId}`, changes);
export const deleteTask = (taskId) => http.delete(`/tasks/${taskId}`);
export const updateChecklistItem = (taskId, itemId, changes) =>
  http.patch(`/tasks/${taskId}/checklist/${itemId}`, changes);
export const listTaskActivity = (taskId, query) => http.get(`/tasks/${taskId}/activity`, query);
export const postTaskComment = (taskId, input) => http.post(`/tasks/${taskId}/comments`, input);
