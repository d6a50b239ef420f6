import {
  adjustmentSchema,
  allowanceQuerySchema,
  allowanceSchema,
  yearQuerySchema,
} from '@daybench/rules/requests/allowanceSchemas';

export function registerAllowanceRoutes(api, { allowances }) {
  api.get(
    '/enterprises/:enterpriseId/allowances',
    { query: allowanceQuerySchema },
    ({ user, params, query }) => allowances.listAllowances(user, params.enterpriseId, query),
  );
  api.put('/enterprises/:enterpriseId/allowances', { body: allowanceSchema }, ({ user, params, body }) =>
    allowances.saveAllowance(user, params.enterpriseId, body),
  );
  api.get(
    '/enterprises/:enterpriseId/allowances/:userId',
    { query: yearQuerySchema },
    ({ user, params, query }) =>
      allowances.viewMemberAllowances(user, params.enterpriseId, params.userId, query.year),
  );
  api.post(
    '/enterprises/:enterpriseId/allowances/:userId/adjustments',
    { body: adjustmentSchema, status: 201 },
    ({ user, params, body }) => allowances.addAdjustment(user, params.enterpriseId, params.userId, body),
  );
}
