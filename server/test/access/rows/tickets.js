import { QUOTE_CENTS, TICKET_INPUT } from '../../ticketSetup.js';
import {
  allowAmong,
  ANY_ACCOUNT,
  AUTHOR_AND_ADMIN,
  MEMBERS,
  OPEN_TICKET_VIEWERS,
  STAFF,
  TICKET_VIEWERS,
} from '../roles.js';
import { FIRM, SEARCH_QUERY } from './paths.js';

const QUOTE = { quoteCents: QUOTE_CENTS };
const REASON = { reason: 'It still jams' };
const ACCOUNT_VIEWERS = ['admin', 'providerAdmin'];
// Everyone signed in may know that the provider exists.
const STAFF_ONLY = { allowed: STAFF, otherStatus: 403 };
const PROVIDER_ADMIN_ONLY = { allowed: ['providerAdmin'], otherStatus: 403 };

function buildActionRow(action, ticketId, allowed, body) {
  const viewers = ticketId === '$openTicket' ? OPEN_TICKET_VIEWERS : TICKET_VIEWERS;
  return {
    route: `POST /tickets/:ticketId/${action}`,
    params: { ticketId },
    body,
    ...allowAmong(viewers, allowed),
  };
}

export const TICKET_ROWS = [
  { route: `GET ${FIRM}/tickets`, allowed: MEMBERS },
  {
    route: `POST ${FIRM}/tickets`,
    body: TICKET_INPUT,
    allowed: MEMBERS,
    events: { 'ticket.updated': OPEN_TICKET_VIEWERS },
  },
  {
    route: `POST ${FIRM}/tickets`,
    body: { ...TICKET_INPUT, deviceId: '$device', photos: ['$upload'] },
    allowed: ['author'],
    invalid: MEMBERS,
  },
  { route: 'GET /tickets/:ticketId', allowed: TICKET_VIEWERS },
  { route: 'GET /tickets/:ticketId', params: { ticketId: '$openTicket' }, allowed: OPEN_TICKET_VIEWERS },
  {
    route: 'GET /tickets/:ticketId/funding',
    query: QUOTE,
    ...allowAmong(TICKET_VIEWERS, ['agent', 'providerAdmin']),
  },
  buildActionRow('claim', '$openTicket', STAFF),
  buildActionRow('quote', '$openTicket', STAFF, QUOTE),
  // Staff who lose the race for a ticket get 409.
  {
    ...buildActionRow('quote', '$quotedTicket', ['agent'], QUOTE),
    conflicting: STAFF,
    forbidden: AUTHOR_AND_ADMIN,
  },
  buildActionRow('assign', '$ticket', ['providerAdmin'], { agentId: '$providerAdmin' }),
  {
    ...buildActionRow('pay', '$quotedTicket', AUTHOR_AND_ADMIN, QUOTE),
    events: { 'ticket.updated': TICKET_VIEWERS, 'account.updated': ACCOUNT_VIEWERS },
  },
  // The customer cancels before payment, and a provider admin after it.
  {
    ...buildActionRow('cancel', '$quotedTicket', AUTHOR_AND_ADMIN, REASON),
    conflicting: ['providerAdmin'],
    forbidden: ['agent'],
  },
  {
    ...buildActionRow('cancel', '$paidTicket', ['providerAdmin'], REASON),
    conflicting: AUTHOR_AND_ADMIN,
    forbidden: ['agent'],
  },
  buildActionRow('visit', '$paidTicket', ['agent'], { start: '2027-03-03T10:00:00+01:00', durationMin: 60 }),
  buildActionRow('start', '$paidTicket', ['agent']),
  buildActionRow('notes', '$ticket', ['agent', 'providerAdmin'], { comment: 'Roller replaced' }),
  buildActionRow('chat', '$ticket', TICKET_VIEWERS),
  buildActionRow('remote-session', '$ticket', TICKET_VIEWERS),
  buildActionRow('finish', '$ticket', ['agent'], { photos: ['$agentUpload'] }),
  buildActionRow('confirm', '$finishedTicket', AUTHOR_AND_ADMIN),
  buildActionRow('dispute', '$finishedTicket', AUTHOR_AND_ADMIN, REASON),
  buildActionRow('rework', '$disputedTicket', ['providerAdmin'], REASON),
  buildActionRow('offer-split', '$disputedTicket', ['providerAdmin'], { refundCents: 3000 }),
  buildActionRow('accept-split', '$disputedTicket', AUTHOR_AND_ADMIN, { refundCents: 6000 }),
  buildActionRow('rate', '$closedTicket', AUTHOR_AND_ADMIN, { rating: 5 }),

  { route: `GET ${FIRM}/account`, allowed: ACCOUNT_VIEWERS },
  { route: `GET ${FIRM}/account/statement`, allowed: ACCOUNT_VIEWERS },
  {
    route: `POST ${FIRM}/account/transfers`,
    body: { amountCents: 1000, reference: 'VIR 42' },
    ...allowAmong(ACCOUNT_VIEWERS, ['providerAdmin']),
  },
  {
    route: `PUT ${FIRM}/account/credit-limit`,
    body: { creditLimitCents: 1000 },
    ...allowAmong(ACCOUNT_VIEWERS, ['providerAdmin']),
  },
  { route: 'GET /provider', ...ANY_ACCOUNT },
  {
    route: 'PATCH /provider',
    body: { staffedHours: [{ weekdays: [2], start: '09:00', end: '17:00' }] },
    ...PROVIDER_ADMIN_ONLY,
    events: { 'provider.updated': STAFF },
  },
  ...['all', 'unassigned', 'mine', 'waiting', 'disputed'].map((view) => ({
    route: 'GET /provider/tickets',
    query: { view },
    ...STAFF_ONLY,
  })),
  { route: 'GET /provider/tickets', query: SEARCH_QUERY, ...STAFF_ONLY },
  { route: 'GET /provider/ticket-counts', ...STAFF_ONLY },
  { route: 'GET /provider/agents', ...STAFF_ONLY },
  { route: 'GET /provider/metrics', ...PROVIDER_ADMIN_ONLY },
  { route: 'GET /provider/customers', ...PROVIDER_ADMIN_ONLY },
];
