import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { AUDITED_ROUTES } from './auditedRoutes.js';

export function registerAuditRoutes(api, { audit }) {
  for (const [routeName, action, subjectType, detailNames = []] of AUDITED_ROUTES) {
    api.wrapCommits(routeName, (call, operation) =>
      audit.runAudited({ action, subjectType, detailNames }, call, operation),
    );
  }
  api.get(
    '/enterprises/:enterpriseId/audit-log',
    { query: pageQuerySchema },
    ({ user, params, query, locale }) => audit.listEntries(user, params.enterpriseId, query, locale),
  );
}
