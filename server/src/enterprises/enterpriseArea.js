import { registerEnterpriseRoutes } from './enterpriseRoutes.js';
import { createEnterpriseService } from './enterpriseService.js';

export function registerEnterpriseArea(context) {
  context.services.enterprises = createEnterpriseService(context);
  registerEnterpriseRoutes(context.api, context.services);
}
