import { registerAuditRoutes } from './auditRoutes.js';
import { createAuditService } from './auditService.js';

export function registerAuditArea(context) {
  context.services.audit = createAuditService(context);
  registerAuditRoutes(context.api, context.services);
}
