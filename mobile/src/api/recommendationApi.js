import { http } from './httpClient';

export const listRecommendations = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/recommendations`, query);
export const dismissRecommendation = (enterpriseId, recommendationId) =>
  http.post(`/enterprises/${enterpriseId}/recommendations/${recommendationId}/dismiss`);
