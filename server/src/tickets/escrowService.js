import { locateMoney } from '@daybench/rules/tickets/ticketMoney';
import { RELEASE_DELAY_MS, RELEASE_WARNING_MS } from '@daybench/rules/tickets/ticketTransitions';
import { toEpochMs, toIso } from '@daybench/rules/time';
import { SYSTEM_ACTOR } from './ticketLogService.js';
import { createTicketNotifier } from './ticketNotifier.js';

const RELEASE_JOB = 'ticket.release';
const WARNING_JOB = 'ticket.releaseWarning';

function getSettlement({ status, splitRefundCents }) {
  if (status === 'cancelled') return { kind: 'refund', paymentStatus: 'refunded' };
  if (splitRefundCents === null) return { kind: 'release', paymentStatus: 'released' };
  return { kind: 'split', paymentStatus: 'split' };
}

/** How a ticket's hold ends: its settlement, and the timer of the automatic release. */
export function createEscrowService(context) {
  const { clock, jobs, services } = context;
  const { notifyEvent } = createTicketNotifier(context);

  jobs.defineJob(RELEASE_JOB, releaseIfDue);
  jobs.defineJob(WARNING_JOB, (ticketId) => {
    const ticket = services.tickets.findTicket(ticketId);
    // After downtime, both jobs can be overdue at once.
    if (!isReleaseDue(ticket)) notifyEvent(ticket, SYSTEM_ACTOR, { event: 'releaseWarning' });
  });

  function isReleaseDue(ticket) {
    return ticket?.status === 'awaiting_confirm' && clock.now() >= toEpochMs(ticket.releaseAt);
  }

  /** Closes the ticket if its deadline has passed. Returns its current state, or undefined for an unknown id. */
  function releaseIfDue(ticketId) {
    const ticket = services.tickets.findTicket(ticketId);
    if (!isReleaseDue(ticket)) return ticket;
    const change = { event: 'timedOut', fields: { status: 'closed' } };
    return services.ticketChanges.applyChange(ticket, SYSTEM_ACTOR, change);
  }

  /** Starts the timer in awaiting_confirm, and stops it in any other status. Returns the deadline, or null. */
  function resetReleaseTimer({ id, status }) {
    if (status !== 'awaiting_confirm') {
      jobs.cancelJob(WARNING_JOB, id);
      jobs.cancelJob(RELEASE_JOB, id);
      return null;
    }
    const releaseAt = clock.now() + RELEASE_DELAY_MS;
    jobs.scheduleJob(WARNING_JOB, id, releaseAt - RELEASE_WARNING_MS);
    jobs.scheduleJob(RELEASE_JOB, id, releaseAt);
    return toIso(releaseAt);
  }

  /** Empties the hold of a closed or cancelled ticket, if it has one. Returns the payment status. */
  function settleTicket(ticket, actor) {
    if (ticket.paymentStatus !== 'held') return ticket.paymentStatus;
    const { kind, paymentStatus } = getSettlement(ticket);
    const shares = { customer: 0, provider: 0, ...locateMoney({ ...ticket, paymentStatus }) };
    services.ledger.settleHold(ticket, { kind, shares }, actor.id);
    services.ticketLog.appendEntry(ticket.id, SYSTEM_ACTOR, {
      event: paymentStatus,
      values: {
        refunded: { cents: shares.customer, currency: ticket.currency },
        released: { cents: shares.provider, currency: ticket.currency },
      },
    });
    return paymentStatus;
  }

  return { releaseIfDue, resetReleaseTimer, settleTicket };
}
