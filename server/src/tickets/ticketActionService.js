import { getRoleSide } from '@daybench/rules/tickets/ticketRoles';
import { createCustomerActions } from './customerActions.js';
import { createProviderActions } from './providerActions.js';

export function createTicketActionService(context) {
  const { services } = context;
  // Each `handler(ticket, input, user)` checks its input, and returns the change for `applyChange`.
  const handlers = { ...createCustomerActions(context), ...createProviderActions(context) };

  /** Returns the ticket, the log's actor and the next status, or throws if `user` may not take `action`. */
  function authorizeAction(user, ticketId, action) {
    // The deadline can pass while a call waits in the write queue. If the action is then refused, the
    // rollback restores the overdue job, which runs before any further call.
    const ticket = services.escrow.releaseIfDue(ticketId);
    const { role, to } = services.ticketAccess.requireTransition(user, ticket, action);
    return { ticket, actor: { ...user, side: getRoleSide(role) }, status: to };
  }

  /** Takes one action of the transition table, and returns the updated ticket. */
  function performAction(user, ticketId, action, input = {}) {
    const { ticket, actor, status } = authorizeAction(user, ticketId, action);
    const change = handlers[action](ticket, input, user);
    return services.ticketChanges.applyChange(ticket, actor, {
      ...change,
      fields: { ...change.fields, status },
    });
  }

  return { authorizeAction, performAction };
}
