import {
  approvalSchema,
  rejectionSchema,
  requestCreateSchema,
  requestQuerySchema,
} from '@daybench/rules/requests/requestSchemas';

export function registerRequestRoutes(api, { requests, approvals }) {
  api.get('/enterprises/:enterpriseId/requests', { query: requestQuerySchema }, ({ user, params, query }) =>
    requests.listRequests(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/requests',
    { body: requestCreateSchema, status: 201 },
    ({ user, params, body }) => requests.createRequest(user, params.enterpriseId, body),
  );
  api.get('/enterprises/:enterpriseId/request-defaults', {}, ({ user, params }) =>
    requests.getFormDefaults(user, params.enterpriseId),
  );
  api.get('/requests/:requestId', {}, ({ user, params }) => requests.viewRequest(user, params.requestId));
  api.post('/requests/:requestId/approve', { body: approvalSchema }, ({ user, params, body }) =>
    approvals.decideRequest(user, params.requestId, 'approved', body.comment),
  );
  api.post('/requests/:requestId/reject', { body: rejectionSchema }, ({ user, params, body }) =>
    approvals.decideRequest(user, params.requestId, 'rejected', body.comment),
  );
  api.post('/requests/:requestId/withdraw', {}, ({ user, params }) =>
    approvals.withdrawRequest(user, params.requestId),
  );
}
