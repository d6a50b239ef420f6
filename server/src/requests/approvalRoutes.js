import {
  approvalSchema,
  approverRuleParamsSchema,
  approverRuleSchema,
  reassignmentSchema,
  rejectionSchema,
  voidingSchema,
} from '@daybench/rules/requests/approvalSchemas';

export function registerApprovalRoutes(api, { approvals, approverRules, reassignments }) {
  api.post('/requests/:requestId/approve', { body: approvalSchema }, ({ user, params, body }) =>
    approvals.decideRequest(user, params.requestId, 'approved', body.comment, body.step),
  );
  api.post('/requests/:requestId/reject', { body: rejectionSchema }, ({ user, params, body }) =>
    approvals.decideRequest(user, params.requestId, 'rejected', body.comment, body.step),
  );
  api.post('/requests/:requestId/withdraw', {}, ({ user, params }) =>
    approvals.withdrawRequest(user, params.requestId),
  );
  api.post('/requests/:requestId/void', { body: voidingSchema }, ({ user, params, body }) =>
    approvals.voidRequest(user, params.requestId, body.comment),
  );
  api.post('/requests/:requestId/reassign', { body: reassignmentSchema }, ({ user, params, body }) =>
    reassignments.reassignStep(user, params.requestId, body),
  );
  api.get('/enterprises/:enterpriseId/approver-rules', {}, ({ user, params }) =>
    approverRules.listRules(user, params.enterpriseId),
  );
  api.put(
    '/enterprises/:enterpriseId/approver-rules/:type',
    { params: approverRuleParamsSchema, body: approverRuleSchema },
    ({ user, params, body }) => approverRules.saveRule(user, params.enterpriseId, params.type, body.steps),
  );
}
