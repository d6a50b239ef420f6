import { createInvitationMailService } from './invitationMailService.js';
import { registerInvitationRoutes } from './invitationRoutes.js';
import { createInvitationService } from './invitationService.js';
import { createInviteeService } from './inviteeService.js';

export function registerInvitationArea(context) {
  context.services.invitationMail = createInvitationMailService(context);
  context.services.invitations = createInvitationService(context);
  context.services.invitees = createInviteeService(context);
  registerInvitationRoutes(context.api, context.services);
}
