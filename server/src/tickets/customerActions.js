import { toIso } from '@daybench/rules/time';
import { ConflictError } from '../platform/errors.js';
import { getRefundableAt } from './refundDeadline.js';

/** The handlers of the customer's actions; see ticketActionService.js. */
export function createCustomerActions({ clock, services }) {
  function payQuote(ticket, { quoteCents }, user) {
    const amount = { cents: ticket.quoteCents, currency: ticket.currency };
    if (quoteCents !== ticket.quoteCents) throw new ConflictError('quoteChanged', { amount });
    services.ledger.holdQuote(ticket, user.id);
    const paidAt = toIso(clock.now());
    const refundableAt = getRefundableAt({ paidAt, visitStart: ticket.visitStart });
    return { event: 'paid', values: { amount }, fields: { paymentStatus: 'held', paidAt, refundableAt } };
  }

  function acceptSplit({ splitRefundCents, currency }, { refundCents }) {
    if (refundCents !== splitRefundCents) {
      throw new ConflictError('splitChanged', { amount: { cents: splitRefundCents, currency } });
    }
    return { event: 'splitAccepted' };
  }

  return {
    pay: payQuote,
    acceptSplit,
    confirm: () => ({ event: 'confirmed', fields: { splitRefundCents: null } }),
    dispute: (ticket, { reason }) => ({ event: 'disputed', comment: reason }),
    cancel: (ticket, { reason }) => ({
      event: 'cancelled',
      comment: reason,
      fields: { splitRefundCents: null },
    }),
    rate: (ticket, { rating, comment }) => ({
      event: 'rated',
      values: { rating },
      comment,
      fields: { rating },
    }),
  };
}
