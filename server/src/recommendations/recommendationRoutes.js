import { pageQuerySchema } from '@daybench/rules/commonSchemas';

const LIST_PATH = '/enterprises/:enterpriseId/recommendations';

export function registerRecommendationRoutes(api, { recommendations }) {
  api.get(LIST_PATH, { query: pageQuerySchema }, ({ user, params, query }) =>
    recommendations.listRecommendations(user, params.enterpriseId, query),
  );
  api.post(`${LIST_PATH}/:recommendationId/dismiss`, { isAsync: true }, ({ user, params, commit }) =>
    recommendations.dismissRecommendation(user, params, commit),
  );
}
