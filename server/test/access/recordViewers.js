import {
  AUTHOR_AND_ADMIN,
  MEMBERS,
  OPEN_TICKET_VIEWERS,
  PARTIES,
  PARTIES_AND_ADMIN,
  PROVIDER_MEMBERS,
  STAFF,
  TICKET_VIEWERS,
} from './roles.js';

// Chats and messages have short integer ids, which any text may contain.
const MIN_DISTINCTIVE_LENGTH = 6;

/** Who may see each record of the data set, by the access table in docs/security.md. */
export const RECORD_VIEWERS = {
  authorEmail: MEMBERS,
  agentEmail: PROVIDER_MEMBERS,
  removedEmail: ['removed'],
  inviteCode: ['admin'],
  alertToken: [],
  invitation: ['admin', 'friend'],
  department: MEMBERS,
  team: MEMBERS,
  contact: MEMBERS,
  shift: MEMBERS,
  punch: AUTHOR_AND_ADMIN,
  adjustment: AUTHOR_AND_ADMIN,
  request: PARTIES_AND_ADMIN,
  requestFile: PARTIES_AND_ADMIN,
  approvedLeave: PARTIES_AND_ADMIN,
  approvedExpense: PARTIES_AND_ADMIN,
  draft: ['author'],
  task: PARTIES_AND_ADMIN,
  taskFile: PARTIES_AND_ADMIN,
  event: PARTIES,
  chat: PARTIES,
  message: PARTIES,
  messageFile: PARTIES,
  foreignMessage: ['colleague', 'admin'],
  meeting: PARTIES,
  call: PARTIES,
  helpChat: ['author'],
  queuedHelpChat: ['participant', ...STAFF],
  openTicket: OPEN_TICKET_VIEWERS,
  quotedTicket: TICKET_VIEWERS,
  paidTicket: TICKET_VIEWERS,
  ticket: TICKET_VIEWERS,
  ticketFile: TICKET_VIEWERS,
  ticketMessage: TICKET_VIEWERS,
  remoteSession: TICKET_VIEWERS,
  finishedTicket: TICKET_VIEWERS,
  disputedTicket: TICKET_VIEWERS,
  closedTicket: TICKET_VIEWERS,
  transfer: ['admin', 'providerAdmin'],
  device: TICKET_VIEWERS,
  alert: TICKET_VIEWERS,
  sharedDevice: ['admin'],
  sharedAlert: ['admin'],
  subscriptionRequest: AUTHOR_AND_ADMIN,
};

/** The text that the data set writes into the record `name`. A search for 'confidential' matches them all. */
export function getMarkerText(name) {
  return `Confidential <${name}>`;
}

/** Lists the records whose marker text or value, such as the id, occurs in `text`. */
export function listMentionedRecords(text, values) {
  return Object.keys(RECORD_VIEWERS).filter(
    (name) =>
      text.includes(getMarkerText(name)) ||
      (values[name]?.length >= MIN_DISTINCTIVE_LENGTH && text.includes(values[name])),
  );
}
