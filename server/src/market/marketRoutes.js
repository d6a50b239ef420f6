import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import {
  subscriptionDecisionSchema,
  subscriptionQuerySchema,
  subscriptionRequestSchema,
} from '@daybench/rules/market/marketSchemas';

export function registerMarketRoutes(api, { market, subscriptions }) {
  const listPath = '/enterprises/:enterpriseId/subscription-requests';
  const itemPath = '/subscription-requests/:requestId';
  api.get('/market-apps', { query: pageQuerySchema }, ({ query, locale }) => market.listApps(query, locale));
  api.get(
    '/enterprises/:enterpriseId/market-apps',
    { query: pageQuerySchema },
    ({ user, params, query, locale }) => market.listEnterpriseApps(user, params.enterpriseId, query, locale),
  );
  api.get(listPath, { query: subscriptionQuerySchema }, ({ user, params, query, locale }) =>
    subscriptions.listRequests(user, params.enterpriseId, query, locale),
  );
  api.post(listPath, { body: subscriptionRequestSchema, status: 201 }, ({ user, params, body, locale }) =>
    subscriptions.createRequest(user, params.enterpriseId, body, locale),
  );
  api.post(`${itemPath}/approve`, { body: subscriptionDecisionSchema }, ({ user, params, body, locale }) =>
    subscriptions.decideRequest(user, params.requestId, { ...body, status: 'approved' }, locale),
  );
  api.post(`${itemPath}/reject`, { body: subscriptionDecisionSchema }, ({ user, params, body, locale }) =>
    subscriptions.decideRequest(user, params.requestId, { ...body, status: 'rejected' }, locale),
  );
  api.post(`${itemPath}/end`, {}, ({ user, params, locale }) =>
    subscriptions.endSubscription(user, params.requestId, locale),
  );
}
