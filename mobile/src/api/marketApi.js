import { http } from './httpClient';

export const listMarketApps = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/market-apps`, query);
export const listSubscriptionRequests = (enterpriseId, query) =>
  http.get(`/enterprises/${enterpriseId}/subscription-requests`, query);
export const requestSubscription = (enterpriseId, input) =>
  http.post(`/enterprises/${enterpriseId}/subscription-requests`, input);
export const approveSubscription = (requestId) => http.post(`/subscription-requests/${requestId}/approve`);
export const rejectSubscription = (requestId, input) =>
  http.post(`/subscription-requests/${requestId}/reject`, input);
export const endSubscription = (requestId) => http.post(`/subscription-requests/${requestId}/end`);
