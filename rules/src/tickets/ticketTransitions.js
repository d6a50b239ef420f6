import { HOUR_MS, toEpochMs } from '../time.js';

export const RELEASE_DELAY_MS = 72 * HOUR_MS;
export const RELEASE_WARNING_MS = 24 * HOUR_MS;
export const START_TIMEOUT_MS = 72 * HOUR_MS;

/** The statuses of the standard process, in order. */
export const STANDARD_STATUSES = ['open', 'quoted', 'paid', 'in_service', 'awaiting_confirm', 'closed'];

const UNPAID_STATUSES = ['open', 'quoted'];
const HELD_STATUSES = ['paid', 'in_service', 'awaiting_confirm', 'disputed'];
export const ACTIVE_STATUSES = [...UNPAID_STATUSES, ...HELD_STATUSES];
export const VISIT_STATUSES = [...UNPAID_STATUSES, 'paid', 'in_service'];

const isOnSite = (ticket) => ticket.mode === 'onsite';
const isStartOverdue = (ticket, now) => now >= toEpochMs(ticket.refundableAt);
const isDivisible = (ticket) => ticket.quoteCents >= 2;
const hasSplitOffer = (ticket) => ticket.splitRefundCents !== null;
const isUnrated = (ticket) => ticket.rating === null;

/**
 * Drives both the server's checks and the app's buttons. `who` lists roles from ticketRoles.js, a row without
 * `to` keeps the status, and `when(ticket, now)` is a further condition.
 */
const TRANSITIONS = [
  { from: ACTIVE_STATUSES, action: 'claim', who: ['candidate'] },
  { from: ACTIVE_STATUSES, action: 'assign', who: ['providerAdmin'] },
  { from: UNPAID_STATUSES, action: 'quote', who: ['agent', 'candidate'], to: 'quoted' },
  { from: ['quoted'], action: 'pay', who: ['customer'], to: 'paid' },
  { from: VISIT_STATUSES, action: 'setVisit', who: ['agent'], when: isOnSite },
  { from: ['paid'], action: 'start', who: ['agent'], to: 'in_service' },
  { from: ['in_service'], action: 'startRemoteSession', who: ['agent', 'customer', 'providerAdmin'] },
  { from: ACTIVE_STATUSES, action: 'addNote', who: ['agent', 'providerAdmin'] },
  { from: ['in_service'], action: 'finish', who: ['agent'], to: 'awaiting_confirm' },
  { from: ['awaiting_confirm', 'disputed'], action: 'confirm', who: ['customer'], to: 'closed' },
  { from: ['awaiting_confirm'], action: 'dispute', who: ['customer'], to: 'disputed' },
  { from: ['disputed'], action: 'orderRework', who: ['providerAdmin'], to: 'in_service' },
  { from: ['disputed'], action: 'offerSplit', who: ['providerAdmin'], when: isDivisible },
  { from: ['disputed'], action: 'acceptSplit', who: ['customer'], to: 'closed', when: hasSplitOffer },
  { from: UNPAID_STATUSES, action: 'cancel', who: ['customer'], to: 'cancelled' },
  { from: ['paid'], action: 'cancel', who: ['customer'], to: 'cancelled', when: isStartOverdue },
  { from: HELD_STATUSES, action: 'cancel', who: ['providerAdmin'], to: 'cancelled' },
  { from: ['closed'], action: 'rate', who: ['customer'], when: isUnrated },
];

const findRole = (transition, roles) => transition.who.find((role) => roles.includes(role));

/** Lists what someone with `roles` may do to `ticket` at `now`, as `{ action, role, to }`. */
export function listOpenTransitions(ticket, roles, now) {
  return TRANSITIONS.filter(({ from, when }) => from.includes(ticket.status) && (!when || when(ticket, now)))
    .map((row) => ({ action: row.action, role: findRole(row, roles), to: row.to ?? ticket.status }))
    .filter(({ role }) => role);
}

/** True if `roles` may take `action` in at least one status. */
export function isActionOfRoles(action, roles) {
  return TRANSITIONS.some((transition) => transition.action === action && findRole(transition, roles));
}
