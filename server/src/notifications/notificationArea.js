import { createMailService } from '../mail/mailService.js';
import { registerNotificationRoutes } from './notificationRoutes.js';
import { createNotificationService } from './notificationService.js';

export function registerNotificationArea(context) {
  context.services.mail = createMailService(context);
  context.services.notifications = createNotificationService(context);
  registerNotificationRoutes(context.api, context.services);
}
