import { http } from './httpClient';

export const listNotifications = (query) => http.get('/notifications', query);
export const getUnreadCount = () => http.get('/notifications/unread-count');
export const markNotificationRead = (notificationId) => http.post(`/notifications/${notificationId}/read`);
export const markAllNotificationsRead = () => http.post('/notifications/read');
export const markRecordNotificationsRead = (path) => http.post('/notifications/read-record', { path });
export const getMailPreferences = () => http.get('/me/mail-preferences');
export const updateMailPreferences = (changes) => http.patch('/me/mail-preferences', changes);
