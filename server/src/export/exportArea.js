import { registerExportRoutes } from './exportRoutes.js';
import { createExportService } from './exportService.js';

export function registerExportArea(context) {
  context.services.recordExport = createExportService(context);
  registerExportRoutes(context.api, context.services);
}
