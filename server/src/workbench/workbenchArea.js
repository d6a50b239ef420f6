import { createSetupService } from './setupService.js';
import { registerWorkbenchRoutes } from './workbenchRoutes.js';
import { createWorkbenchService } from './workbenchService.js';

export function registerWorkbenchArea(context) {
  context.services.setup = createSetupService(context);
  context.services.workbench = createWorkbenchService(context);
  registerWorkbenchRoutes(context.api, context.services);
}
