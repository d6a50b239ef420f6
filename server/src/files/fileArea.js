import { registerFileRoutes } from './fileRoutes.js';
import { createFileService } from './fileService.js';
import { createQuotaService } from './quotaService.js';
import { createSpoolService } from './spoolService.js';
import { createUploadService } from './uploadService.js';

export function registerFileArea(context) {
  context.services.files = createFileService(context);
  context.services.quota = createQuotaService(context);
  context.services.spool = createSpoolService(context);
  context.services.uploads = createUploadService(context);
  registerFileRoutes(context.api, context.services);
}
