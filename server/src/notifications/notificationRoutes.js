import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { mailPreferencesSchema, recordReadSchema } from '@daybench/rules/notifications/notificationSchemas';

export function registerNotificationRoutes(api, { notifications }) {
  api.get('/notifications', { query: pageQuerySchema }, ({ user, query, locale }) =>
    notifications.listNotifications(user, query, locale),
  );
  api.get('/notifications/unread-count', {}, ({ user }) => notifications.getUnreadCount(user));
  api.post('/notifications/read', {}, ({ user }) => notifications.markAllRead(user));
  api.post('/notifications/read-record', { body: recordReadSchema }, ({ user, body }) =>
    notifications.markRecordRead(user, body.path),
  );
  api.post('/notifications/:notificationId/read', {}, ({ user, params }) =>
    notifications.markRead(user, params.notificationId),
  );
  api.get('/me/mail-preferences', {}, ({ user }) => notifications.getMailPreferences(user));
  api.patch('/me/mail-preferences', { body: mailPreferencesSchema }, ({ user, body }) =>
    notifications.updateMailPreferences(user, body),
  );
}
