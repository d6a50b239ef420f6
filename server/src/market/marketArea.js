import { idSchema } from '@daybench/rules/commonSchemas';
import * as z from 'zod';
import { localizedTextSchema } from '../catalogs/localizedText.js';
import { registerMarketRoutes } from './marketRoutes.js';
import { createMarketService } from './marketService.js';
import { createSubscriptionService } from './subscriptionService.js';

const marketAppSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  scope: localizedTextSchema,
  category: z
    .enum(['documents', 'finance', 'people', 'sales', 'operations', 'security', 'other'])
    .default('other'),
  url: z.url({ protocol: /^https?$/ }).optional(),
});

export function registerMarketArea(context) {
  context.services.catalogs.defineCatalog('market-apps', marketAppSchema);
  context.services.market = createMarketService(context);
  context.services.subscriptions = createSubscriptionService(context);
  registerMarketRoutes(context.api, context.services);
}
