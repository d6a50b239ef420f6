import { registerUserRoutes } from './userRoutes.js';
import { createUserService } from './userService.js';

export function registerUserArea(context) {
  context.services.users = createUserService(context);
  registerUserRoutes(context.api, context.services);
}
