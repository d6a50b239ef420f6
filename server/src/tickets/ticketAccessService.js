import { getRoleSide, listTicketRoles } from '@daybench/rules/tickets/ticketRoles';
import { isActionOfRoles, listOpenTransitions } from '@daybench/rules/tickets/ticketTransitions';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';

/** Who sees a ticket, and who may take which action on it. */
export function createTicketAccessService({ clock, services }) {
  function listViewingRoles(userId, ticket) {
    return listTicketRoles(ticket, {
      userId,
      customerRole: services.members.findMember(ticket.enterpriseId, userId)?.role,
      providerRole: services.provider.findStaffMember(userId)?.role,
    });
  }

  function canSeeTicket(userId, ticket) {
    return Boolean(ticket) && listViewingRoles(userId, ticket).length > 0;
  }

  function requireVisibleTicket(user, ticketId) {
    const ticket = services.tickets.findTicket(ticketId);
    if (!canSeeTicket(user.id, ticket)) throw new NotFoundError();
    return ticket;
  }

  function listViewerIds(ticket) {
    const staffIds = services.provider
      .listStaff()
      .filter(({ userId, role }) => listTicketRoles(ticket, { userId, providerRole: role }).length > 0)
      .map((member) => member.userId);
    const requesterIds = canSeeTicket(ticket.requesterId, ticket) ? [ticket.requesterId] : [];
    return [...requesterIds, ...services.members.listAdminIds(ticket.enterpriseId), ...staffIds];
  }

  /** Someone who belongs to both enterprises is bound to the side on which they first acted. */
  function findSide(userId, ticket) {
    if (userId === ticket.requesterId) return 'customer';
    if (userId === ticket.agentId) return 'provider';
    return services.ticketLog.findActorSide(ticket.id, userId);
  }

  function listActingRoles(userId, ticket) {
    const side = findSide(userId, ticket);
    return listViewingRoles(userId, ticket).filter((role) => !side || getRoleSide(role) === side);
  }

  function findTransition(userId, ticket, action) {
    return listOpenTransitions(ticket, listActingRoles(userId, ticket), clock.now()).find(
      (transition) => transition.action === action,
    );
  }

  /** Returns `{ action, role, to }`, or throws the error that says why `user` cannot take `action` now. */
  function requireTransition(user, ticket, action) {
    if (!ticket) throw new NotFoundError();
    const transition = findTransition(user.id, ticket, action);
    if (transition) return transition;

    // The agent who loses a race to claim no longer sees the ticket, but is owed a 409.
    if (findTransition(user.id, { ...ticket, agentId: null }, action))
      throw new ConflictError('ticketClaimed');
    const viewingRoles = listViewingRoles(user.id, ticket);
    if (viewingRoles.length === 0) throw new NotFoundError();
    if (!isActionOfRoles(action, viewingRoles)) throw new ForbiddenError();
    if (!isActionOfRoles(action, listActingRoles(user.id, ticket))) throw new ForbiddenError('bothSides');
    if (action === 'cancel' && ticket.status === 'paid') throw new ConflictError('cancellationNotOpen');
    throw new ConflictError();
  }

  return { canSeeTicket, requireVisibleTicket, listViewerIds, findSide, listActingRoles, requireTransition };
}
