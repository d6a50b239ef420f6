import { registerTaskRoutes } from './taskRoutes.js';
import { createTaskService } from './taskService.js';

export function registerTaskArea(context) {
  context.services.tasks = createTaskService(context);
  registerTaskRoutes(context.api, context.services);
}
