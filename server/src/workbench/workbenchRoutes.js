import { setupStepParamsSchema, workbenchQuerySchema } from '@daybench/rules/workbench/workbenchSchemas';

export function registerWorkbenchRoutes(api, { workbench, setup }) {
  api.get(
    '/enterprises/:enterpriseId/workbench',
    { query: workbenchQuerySchema },
    ({ user, params, query }) => workbench.getWorkbench(user, params.enterpriseId, query),
  );
  api.put('/enterprises/:enterpriseId/setup/:step', { params: setupStepParamsSchema }, ({ user, params }) =>
    setup.confirmStep(user, params.enterpriseId, params.step),
  );
}
