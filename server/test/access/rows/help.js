import { allowAmong, ANY_ACCOUNT, MEMBERS, STAFF } from '../roles.js';
import { FIRM } from './paths.js';

const HELP_CHAT = '/help-chats/:helpChatId';
const QUEUED = { helpChatId: '$queuedHelpChat' };
const USER_AND_STAFF = ['participant', ...STAFF];
const QUESTION = { body: 'The printer jams' };

export const HELP_ROWS = [
  { route: 'GET /stations', ...ANY_ACCOUNT },
  { route: 'GET /help-articles', query: { limit: 2 }, ...ANY_ACCOUNT },
  { route: `GET ${FIRM}/help-chats`, allowed: MEMBERS },
  { route: `GET ${FIRM}/help-chats/latest`, allowed: MEMBERS },
  { route: `POST ${FIRM}/help-chats`, allowed: MEMBERS },
  { route: 'GET /provider/help-chats', allowed: STAFF, otherStatus: 403 },
  { route: `GET ${HELP_CHAT}`, allowed: ['author'] },
  { route: `GET ${HELP_CHAT}`, params: QUEUED, allowed: USER_AND_STAFF },
  {
    route: `POST ${HELP_CHAT}/messages`,
    body: QUESTION,
    allowed: ['author'],
    events: { 'helpChat.updated': ['author'] },
  },
  {
    route: `POST ${HELP_CHAT}/messages`,
    params: QUEUED,
    body: QUESTION,
    allowed: USER_AND_STAFF,
    events: { 'helpChat.updated': USER_AND_STAFF },
  },
  { route: `POST ${HELP_CHAT}/choice`, body: { articleId: '$article' }, allowed: ['author'] },
  { route: `POST ${HELP_CHAT}/feedback`, body: { isHelpful: false }, allowed: ['author'] },
  { route: `POST ${HELP_CHAT}/hand-off`, allowed: ['author'], grantsAccess: true },
  { route: `POST ${HELP_CHAT}/ticket`, params: QUEUED, ...allowAmong(USER_AND_STAFF, ['participant']) },
  { route: `POST ${HELP_CHAT}/end`, params: QUEUED, allowed: USER_AND_STAFF },
];
