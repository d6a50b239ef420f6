import { registerFileRoutes } from './fileRoutes.js';
import { createFileService } from './fileService.js';
import { createUploadService } from './uploadService.js';

export function registerFileArea(context) {
  context.services.files = createFileService(context);
  context.services.uploads = createUploadService(context);
  registerFileRoutes(context.api, context.services);
}
