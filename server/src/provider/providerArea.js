import { registerProviderRoutes } from './providerRoutes.js';
import { createProviderService } from './providerService.js';

export function registerProviderArea(context) {
  context.services.provider = createProviderService(context);
  registerProviderRoutes(context.api, context.services);
}
