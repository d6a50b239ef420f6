import { http } from './httpClient';

export const listTasks = (enterpriseId, query) => http.get(`/enterprises/${enterpriseId}/tasks`, query);
export const createTask = (enterpriseId, input) => http.post(`/enterprises/${enterpriseId}/tasks`, input);
