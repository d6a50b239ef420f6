import { createAbsenceService } from './absenceService.js';
import { createBroadcastService } from './broadcastService.js';
import { createHandoverService } from './handoverService.js';
import { registerMemberRoutes } from './memberRoutes.js';
import { createMemberService } from './memberService.js';
import { createMembershipService } from './membershipService.js';

export function registerMemberArea(context) {
  context.services.members = createMemberService(context);
  context.services.memberships = createMembershipService(context);
  context.services.broadcasts = createBroadcastService(context);
  context.services.handover = createHandoverService(context);
  context.services.absences = createAbsenceService(context);
  registerMemberRoutes(context.api, context.services);
}
