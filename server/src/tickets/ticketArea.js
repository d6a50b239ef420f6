import { createDeskService } from './deskService.js';
import { createDeviceTicketService } from './deviceTicketService.js';
import { createEscrowService } from './escrowService.js';
import { createTicketAccessService } from './ticketAccessService.js';
import { createTicketActionService } from './ticketActionService.js';
import { createTicketChangeService } from './ticketChangeService.js';
import { createTicketConversationService } from './ticketConversationService.js';
import { registerTicketHandover } from './ticketHandover.js';
import { createTicketLogService } from './ticketLogService.js';
import { registerTicketRoutes } from './ticketRoutes.js';
import { createTicketService } from './ticketService.js';
import { registerTicketVisits } from './ticketVisits.js';

export function registerTicketArea(context) {
  context.services.tickets = createTicketService(context);
  context.services.ticketAccess = createTicketAccessService(context);
  context.services.ticketLog = createTicketLogService(context);
  context.services.ticketChanges = createTicketChangeService(context);
  context.services.ticketActions = createTicketActionService(context);
  context.services.ticketConversations = createTicketConversationService(context);
  context.services.escrow = createEscrowService(context);
  context.services.desk = createDeskService(context);
  context.services.deviceTickets = createDeviceTicketService(context);
  registerTicketHandover(context);
  registerTicketVisits(context);
  registerTicketRoutes(context.api, context.services);
}
