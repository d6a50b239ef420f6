import { registerStaffImportRoutes } from './staffImportRoutes.js';
import { createStaffImportService } from './staffImportService.js';

export function registerStaffImportArea(context) {
  context.services.staffImport = createStaffImportService(context);
  registerStaffImportRoutes(context.api, context.services);
}
