import {
  expenseQuerySchema,
  requestCreateSchema,
  requestDefaultsQuerySchema,
  requestDraftSchema,
  requestQuerySchema,
  requestSubmissionSchema,
} from '@daybench/rules/requests/requestSchemas';

export function registerRequestRoutes(api, { expenses, requestChats, requests, requestViews }) {
  api.get('/enterprises/:enterpriseId/requests', { query: requestQuerySchema }, ({ user, params, query }) =>
    requestViews.listRequests(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/requests',
    { body: requestCreateSchema, status: 201 },
    ({ user, params, body }) => requests.createRequest(user, params.enterpriseId, body),
  );
  api.get(
    '/enterprises/:enterpriseId/request-defaults',
    { query: requestDefaultsQuerySchema },
    ({ user, params, query }) => requests.getFormDefaults(user, params.enterpriseId, query.type),
  );
  api.get('/requests/:requestId', {}, ({ user, params }) => requestViews.viewRequest(user, params.requestId));
  api.put('/requests/:requestId', { body: requestDraftSchema }, ({ user, params, body }) =>
    requests.replaceDraft(user, params.requestId, body),
  );
  api.post('/requests/:requestId/submit', { body: requestSubmissionSchema }, ({ user, params, body }) =>
    requests.replaceDraft(user, params.requestId, body),
  );
  api.delete('/requests/:requestId', {}, ({ user, params }) => requests.deleteDraft(user, params.requestId));
  api.post('/requests/:requestId/chat', {}, ({ user, params }) =>
    requestChats.openChat(user, params.requestId),
  );
  api.post('/requests/:requestId/reimburse', {}, ({ user, params }) =>
    expenses.markReimbursed(user, params.requestId),
  );
  api.get('/enterprises/:enterpriseId/expenses', { query: expenseQuerySchema }, ({ user, params, query }) =>
    expenses.listExpenses(user, params.enterpriseId, query),
  );
}
