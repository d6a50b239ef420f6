import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { createRecommendationService } from './recommendationService.js';

export function registerRecommendationArea(context) {
  const recommendations = createRecommendationService(context);
  const listPath = '/enterprises/:enterpriseId/recommendations';
  context.api.get(listPath, { query: pageQuerySchema }, ({ user, params, query }) =>
    recommendations.listRecommendations(user, params.enterpriseId, query),
  );
  context.api.post(`${listPath}/:recommendationId/dismiss`, {}, ({ user, params }) =>
    recommendations.dismissRecommendation(user, params.enterpriseId, params.recommendationId),
  );
}
