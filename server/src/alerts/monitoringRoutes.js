import { ALERT_HOOKS, monitoringUpdateSchema } from '@daybench/rules/alerts/alertSchemas';
import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { getBearerToken } from '../http/apiRouter.js';
import { parseInput } from '../platform/errors.js';
import { HOOK_SCHEMAS } from './hookSchemas.js';

// Alertmanager posts a whole group in one body, and does not retry a 413.
const HOOK_OPTIONS = { isPublic: true, maxBodyBytes: 4 * 1024 * 1024 };

export function registerMonitoringRoutes(api, { alertIntake, monitoring }) {
  const settingsPath = '/enterprises/:enterpriseId/monitoring';
  const tokenPath = '/enterprises/:enterpriseId/alert-token';
  api.get(settingsPath, {}, ({ user, params }) => monitoring.viewSettings(user, params.enterpriseId));
  api.patch(settingsPath, { body: monitoringUpdateSchema }, ({ user, params, body }) =>
    monitoring.updateSettings(user, params.enterpriseId, body),
  );
  api.post(tokenPath, { hasSecret: true }, ({ user, params }) =>
    monitoring.replaceToken(user, params.enterpriseId),
  );
  api.delete(tokenPath, {}, ({ user, params }) => monitoring.revokeToken(user, params.enterpriseId));
  api.get('/monitored-enterprises', { query: pageQuerySchema }, ({ user, query }) =>
    monitoring.listMonitoredEnterprises(user, query),
  );

  // Before the body is read, so that only the holder of a token can make the server parse a large one.
  api.use('/alert-hooks', (request, response, next) => {
    monitoring.admitHook(getBearerToken(request));
    next();
  });
  for (const source of ALERT_HOOKS) {
    api.post(`/alert-hooks/${source}`, HOOK_OPTIONS, ({ request }) => {
      const enterpriseId = monitoring.authenticateHook(getBearerToken(request));
      const reports = parseInput(HOOK_SCHEMAS[source], request.body ?? {});
      alertIntake.recordHookReports(enterpriseId, source, reports);
      return { receivedCount: reports.length };
    });
  }
}
