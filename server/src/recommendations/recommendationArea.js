import { registerRecommendationRoutes } from './recommendationRoutes.js';
import { createRecommendationService } from './recommendationService.js';

export function registerRecommendationArea(context) {
  context.services.recommendations = createRecommendationService(context);
  registerRecommendationRoutes(context.api, context.services);
}
