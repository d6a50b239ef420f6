import { createAvatarService } from './avatarService.js';
import { createIdentifierService } from './identifierService.js';
import { registerUserRoutes } from './userRoutes.js';
import { createUserService } from './userService.js';

export function registerUserArea(context) {
  context.services.users = createUserService(context);
  context.services.avatars = createAvatarService(context);
  context.services.identifiers = createIdentifierService(context);
  registerUserRoutes(context.api, context.services);
}
