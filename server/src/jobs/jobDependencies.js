const FIRM = '/enterprises/:enterpriseId';

// An open ticket also decides who sees its device and that device's alerts.
const TICKET_PATHS = [
  `${FIRM}/tickets`,
  '/tickets/:ticketId',
  '/provider/tickets',
  '/provider/ticket-counts',
  '/provider/agents',
  '/provider/metrics',
  '/devices/:deviceId',
  '/devices/:deviceId/history',
  `${FIRM}/alerts`,
  `${FIRM}/alerts/unread-count`,
  '/alerts/:alertId',
  `${FIRM}/recommendations`,
  `${FIRM}/members/:userId/handover`,
  `${FIRM}/export`,
];
const ACCOUNT_PATHS = [`${FIRM}/account`, `${FIRM}/account/statement`, '/provider/customers'];
const HELP_CHAT_PATHS = [
  `${FIRM}/help-chats`,
  `${FIRM}/help-chats/latest`,
  '/help-chats/:helpChatId',
  '/provider/help-chats',
];
const MEETING_PATHS = [
  `${FIRM}/meetings`,
  '/meetings/:meetingId',
  '/me/incoming-calls',
  `${FIRM}/events`,
  '/events/:eventId',
];

/** The jobs that change a record, each with the GET routes that show it. Other jobs only notify or purge. */
const READ_PATHS_BY_JOB_TYPE = {
  'ticket.release': [...TICKET_PATHS, ...ACCOUNT_PATHS],
  'helpChat.queueTimeout': [...HELP_CHAT_PATHS, ...TICKET_PATHS],
  'helpChat.idleTimeout': HELP_CHAT_PATHS,
  'meeting.expire': MEETING_PATHS,
  'meeting.ringTimeout': MEETING_PATHS,
  'meeting.seatTimeout': MEETING_PATHS,
  'event.meeting': MEETING_PATHS,
};

/** Lists the job types that must not be overdue when the route answers. A change needs all of them. */
export function listRequiredJobTypes(method, path) {
  return Object.keys(READ_PATHS_BY_JOB_TYPE).filter(
    (type) => method !== 'get' || READ_PATHS_BY_JOB_TYPE[type].includes(path),
  );
}
