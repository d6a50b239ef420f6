import { alertCreateSchema, alertQuerySchema } from '@daybench/rules/alerts/alertSchemas';

export function registerAlertRoutes(api, { alerts }) {
  const listPath = '/enterprises/:enterpriseId/alerts';
  api.get(listPath, { query: alertQuerySchema }, ({ user, params, query }) =>
    alerts.listAlerts(user, params.enterpriseId, query),
  );
  api.get(`${listPath}/unread-count`, {}, ({ user, params }) =>
    alerts.getUnreadCount(user, params.enterpriseId),
  );
  api.post(`${listPath}/read`, {}, ({ user, params }) => alerts.markAllRead(user, params.enterpriseId));
  api.post(listPath, { body: alertCreateSchema, status: 201 }, ({ user, params, body }) =>
    alerts.createAlert(user, params.enterpriseId, body),
  );
  api.get('/alerts/:alertId', {}, ({ user, params }) => alerts.viewAlert(user, params.alertId));
  api.post('/alerts/:alertId/read', {}, ({ user, params }) => alerts.markRead(user, params.alertId));
  api.post('/alerts/:alertId/resolve', {}, ({ user, params }) => alerts.resolveAlert(user, params.alertId));
}
