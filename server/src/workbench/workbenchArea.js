import { createWorkbenchService } from './workbenchService.js';

export function registerWorkbenchArea(context) {
  const workbench = createWorkbenchService(context);
  context.api.get('/enterprises/:enterpriseId/workbench', {}, ({ user, params }) =>
    workbench.getWorkbench(user, params.enterpriseId),
  );
}
