import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { AUDITED_ROUTES } from './auditedRoutes.js';
import { createAuditService } from './auditService.js';

export function registerAuditArea(context) {
  const { api, services } = context;
  services.audit = createAuditService(context);

  for (const [routeName, action, subjectType, detailNames = []] of AUDITED_ROUTES) {
    api.wrapCommits(routeName, (call, operation) =>
      services.audit.runAudited({ action, subjectType, detailNames }, call, operation),
    );
  }
  api.get(
    '/enterprises/:enterpriseId/audit-log',
    { query: pageQuerySchema },
    ({ user, params, query, locale }) => services.audit.listEntries(user, params.enterpriseId, query, locale),
  );
}
