import { formatTicketTitle } from '@daybench/rules/tickets/ticketTitle';
import { ConflictError, FieldError } from '../platform/errors.js';
import { SYSTEM_ACTOR } from './ticketLogService.js';
import { createTicketStore } from './ticketStore.js';

/** What becomes of active tickets when a person or an enterprise goes. */
export function registerTicketHandover({ database, hooks, services }) {
  const store = createTicketStore(database);

  function listLeaverTickets(enterpriseId, userId) {
    const requested = store.listActiveOfRequester(enterpriseId, userId);
    const { isProvider } = services.enterprises.getEnterprise(enterpriseId);
    return isProvider ? [...requested, ...store.listActiveOfAgent(userId)] : requested;
  }

  function transferTicket(ticket, { user, fromUserId, toUserId, reason }) {
    const side = services.ticketAccess.findSide(fromUserId, ticket);
    if (side === 'provider' && !services.provider.findStaffMember(toUserId)) {
      throw new FieldError('toUserId', 'notAnAgent');
    }
    const successorSide = services.ticketAccess.findSide(toUserId, ticket);
    if (successorSide && successorSide !== side) throw new FieldError('toUserId', 'bothSides');

    const change =
      side === 'provider'
        ? { event: 'assigned', fields: { agentId: toUserId } }
        : { event: 'handedOver', fields: { requesterId: toUserId } };
    const values = { name: services.users.getUser(toUserId).name };
    // A hand-over is staff administration, so it binds the admin to neither side.
    services.ticketChanges.applyChange(
      ticket,
      { ...user, side: null },
      { ...change, values, comment: reason },
    );
  }

  function applySystemChange(tickets, change) {
    for (const ticket of tickets) services.ticketChanges.applyChange(ticket, SYSTEM_ACTOR, change);
  }

  hooks.on('handover.list', ({ enterpriseId, userId }) =>
    listLeaverTickets(enterpriseId, userId).map((ticket) => ({
      kind: 'ticket',
      id: ticket.id,
      title: formatTicketTitle(ticket),
      path: `/tickets/${ticket.id}`,
    })),
  );

  hooks.on('handover.transfer', (transfer) => {
    if (transfer.kind !== 'ticket') return;
    services.escrow.releaseIfDue(transfer.id);
    const ticket = listLeaverTickets(transfer.enterpriseId, transfer.fromUserId).find(
      ({ id }) => id === transfer.id,
    );
    if (!ticket) throw new ConflictError();
    transferTicket(ticket, transfer);
  });

  // A demoted agent is on no hand-over list, so their tickets go back to the queue.
  hooks.on('member.roleChanged', ({ enterpriseId, userId, role }) => {
    if (role !== 'member' || !services.enterprises.getEnterprise(enterpriseId).isProvider) return;
    applySystemChange(store.listActiveOfAgent(userId), { event: 'unassigned', fields: { agentId: null } });
  });

  // The ledger's listener runs first and refuses if money is held, so these tickets are unpaid or free.
  hooks.on('enterprise.closing', ({ enterpriseId }) => {
    const change = { event: 'enterpriseClosed', fields: { status: 'cancelled' } };
    applySystemChange(store.listActiveOfEnterprise(enterpriseId), change);
    if (services.enterprises.getEnterprise(enterpriseId).isProvider) {
      applySystemChange(store.listActiveWithProvider(), change);
    }
  });
}
