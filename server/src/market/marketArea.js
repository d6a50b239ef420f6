import { registerMarketRoutes } from './marketRoutes.js';
import { createMarketService } from './marketService.js';
import { createSubscriptionService } from './subscriptionService.js';

export function registerMarketArea(context) {
  context.services.market = createMarketService(context);
  context.services.subscriptions = createSubscriptionService(context);
  registerMarketRoutes(context.api, context.services);
}
