import { MAX_NOTE_COUNT, MAX_VISIT_LEAD_DAYS } from '@daybench/rules/tickets/ticketSchemas';
import { DAY_MS, MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';
import { ConflictError, FieldError } from '../platform/errors.js';
import { getRefundableAt } from './refundDeadline.js';

/** The handlers of the provider's actions; see ticketActionService.js. */
export function createProviderActions({ clock, services }) {
  function assignAgent(ticket, { agentId }) {
    const agent = services.provider.findStaffMember(agentId);
    if (!agent) throw new FieldError('agentId', 'notAnAgent');
    if (services.ticketAccess.findSide(agentId, ticket) === 'customer')
      throw new FieldError('agentId', 'bothSides');
    if (agentId === ticket.agentId) throw new ConflictError();
    return { event: 'assigned', values: { name: agent.name }, fields: { agentId } };
  }

  function setQuote(ticket, { quoteCents, comment }, user) {
    const { currency } = services.enterprises.findProvider();
    return {
      event: 'quoted',
      values: { amount: { cents: quoteCents, currency } },
      comment,
      fields: { agentId: user.id, quoteCents, currency, quotedAt: ticket.quotedAt ?? toIso(clock.now()) },
    };
  }

  function setVisit(ticket, { start, durationMin }) {
    const now = clock.now();
    const endMs = toEpochMs(start) + durationMin * MINUTE_MS;
    if (endMs <= now || toEpochMs(start) > now + MAX_VISIT_LEAD_DAYS * DAY_MS) {
      throw new FieldError('start', 'visitOutOfRange', { days: MAX_VISIT_LEAD_DAYS });
    }
    const fields = { visitStart: start, visitEnd: toIso(endMs) };
    // A new visit time never takes back a right to cancel that the customer already has.
    if (ticket.status === 'paid' && now < toEpochMs(ticket.refundableAt)) {
      fields.refundableAt = getRefundableAt({ paidAt: ticket.paidAt, visitStart: start });
    }
    const { timeZone } = services.enterprises.getEnterprise(ticket.enterpriseId);
    return { event: 'visitSet', values: { start: { at: start, timeZone } }, fields };
  }

  function addNote(ticket, { comment, photos }) {
    if (services.ticketLog.countEvents(ticket.id, 'noteAdded') >= MAX_NOTE_COUNT) {
      throw new FieldError('comment', 'tooManyNotes', { limit: MAX_NOTE_COUNT });
    }
    return { event: 'noteAdded', comment, photos };
  }

  function offerSplit({ quoteCents, currency }, { refundCents, comment }) {
    if (refundCents <= 0 || refundCents >= quoteCents) {
      throw new FieldError('refundCents', 'splitOutOfRange', { amount: { cents: quoteCents, currency } });
    }
    const values = { amount: { cents: refundCents, currency } };
    return { event: 'splitOffered', values, comment, fields: { splitRefundCents: refundCents } };
  }

  return {
    claim: (ticket, input, user) => ({ event: 'claimed', fields: { agentId: user.id } }),
    assign: assignAgent,
    quote: setQuote,
    setVisit,
    start: () => ({ event: 'started' }),
    addNote,
    finish: (ticket, { comment, photos }) => ({ event: 'finished', comment, photos }),
    orderRework: (ticket, { reason }) => ({
      event: 'reworkOrdered',
      comment: reason,
      fields: { splitRefundCents: null },
    }),
    offerSplit,
  };
}
