import { registerFriendRoutes } from './friendRoutes.js';
import { createFriendService } from './friendService.js';
import { createQrCodeService } from './qrCodeService.js';

export function registerFriendArea(context) {
  context.services.friends = createFriendService(context);
  context.services.qrCodes = createQrCodeService(context);
  registerFriendRoutes(context.api, context.services);
}
