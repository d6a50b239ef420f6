import { registerAuthRoutes } from './authRoutes.js';
import { createAuthService } from './authService.js';
import { createCodeService } from './codeService.js';
import { createSessionService } from './sessionService.js';

export function registerAuthArea(context) {
  context.services.sessions = createSessionService(context);
  context.services.codes = createCodeService(context);
  context.services.auth = createAuthService(context);
  registerAuthRoutes(context.api, context.services);
}
