import { http } from './httpClient';

export const listScheduleEntries = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/schedule`, query);
export const listAvailability = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/availability`, input);
export const listReminders = () => http.get('/me/reminders');
export const confirmReminders = (reminderIds) => http.put('/me/reminders/confirmation', { reminderIds });
