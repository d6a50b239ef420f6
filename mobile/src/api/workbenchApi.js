import { http } from './httpClient';

export const getWorkbench = (enterpriseId) => http.get(`/enterprises/${enterpriseId}/workbench`);
