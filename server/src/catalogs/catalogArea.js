import { createCatalogService } from './catalogService.js';

export function registerCatalogArea(context) {
  context.services.catalogs = createCatalogService(context);
}
