import { toIso } from '@daybench/rules/time';
import { createTicketNotifier } from './ticketNotifier.js';
import { createTicketStore } from './ticketStore.js';

const FINAL_STATUSES = ['closed', 'cancelled'];

/** The only writer of an existing ticket, so that no change misses its log entry, timer or settlement. */
export function createTicketChangeService(context) {
  const { database, clock, hooks, realtime, services } = context;
  const store = createTicketStore(database);
  const { notifyEvent, notifyShortfall, notifyFunding } = createTicketNotifier(context);

  // A quoted ticket shows the account's shortfall.
  hooks.on('account.fundingChanged', ({ enterpriseId, previousAccount }) => {
    for (const ticket of store.listActiveOfEnterprise(enterpriseId)) {
      if (ticket.status !== 'quoted') continue;
      notifyFunding(ticket, previousAccount);
      publishUpdate(ticket, services.ticketAccess.listViewerIds(ticket));
    }
  });

  function publishUpdate({ id, enterpriseId }, viewerIds) {
    realtime.publishEvent(viewerIds, 'ticket.updated', { id, enterpriseId });
  }

  /** Carries out what entering `ticket.status` entails, and returns the fields that this changes. */
  function enterStatus(ticket, actor) {
    const releaseAt = services.escrow.resetReleaseTimer(ticket);
    if (!FINAL_STATUSES.includes(ticket.status)) return { releaseAt };
    const paymentStatus = services.escrow.settleTicket(ticket, actor);
    return { releaseAt, paymentStatus, endedAt: toIso(clock.now()) };
  }

  /** `fields` are the ticket's new values, and the rest is the log entry. Returns the updated ticket. */
  function applyChange(previous, actor, { fields, ...logEntry }) {
    const ticket = { ...previous, ...fields };
    services.ticketLog.appendEntry(ticket.id, actor, logEntry);
    if (ticket.status !== previous.status) Object.assign(ticket, enterStatus(ticket, actor));
    store.updateTicket(ticket);

    hooks.emit('ticket.changed', { ticket });
    notifyEvent(ticket, actor, logEntry);
    if (logEntry.event === 'quoted') notifyShortfall(ticket, actor);
    // Those who have just lost access get the event too, so that the ticket leaves their queue.
    publishUpdate(ticket, [previous, ticket].flatMap(services.ticketAccess.listViewerIds));
    return ticket;
  }

  return { applyChange };
}
