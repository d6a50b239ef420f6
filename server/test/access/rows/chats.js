import { allowAmong, ANY_ACCOUNT, MEMBERS, PARTIES } from '../roles.js';
import { SEARCH_QUERY } from './paths.js';

const AUTHOR_ONLY = allowAmong(PARTIES, ['author']);
const MESSAGE = { clientId: 'client-1', body: 'Bonjour' };

export const CHAT_ROWS = [
  { route: 'GET /chats', query: { enterpriseId: '$enterprise' }, ...ANY_ACCOUNT },
  { route: 'GET /chats', query: SEARCH_QUERY, ...ANY_ACCOUNT },
  { route: 'GET /chats/unread-count', ...ANY_ACCOUNT },
  {
    route: 'POST /chats',
    body: { kind: 'group', enterpriseId: '$enterprise', memberIds: ['$participant', '$admin'] },
    allowed: MEMBERS,
  },
  {
    route: 'POST /chats',
    body: { kind: 'direct', memberIds: ['$friend'] },
    allowed: ['author'],
    otherStatus: 422,
    isPersonal: true,
  },
  { route: 'GET /chats/:chatId', allowed: PARTIES },
  {
    route: 'PATCH /chats/:chatId',
    body: { title: 'Showroom' },
    ...AUTHOR_ONLY,
    events: { 'chat.updated': PARTIES },
  },
  {
    route: 'PATCH /chats/:chatId/settings',
    body: { isMuted: true },
    allowed: PARTIES,
    events: { 'chat.updated': ['author'] },
  },
  { route: 'POST /chats/:chatId/members', body: { memberIds: ['$colleague'] }, ...AUTHOR_ONLY },
  { route: 'DELETE /chats/:chatId/members/:userId', params: { userId: '$author' }, ...AUTHOR_ONLY },
  { route: 'POST /chats/:chatId/leave', allowed: PARTIES },

  { route: 'GET /chats/:chatId/messages', allowed: PARTIES },
  { route: 'GET /chats/:chatId/messages', query: SEARCH_QUERY, allowed: PARTIES },
  { route: 'GET /chats/:chatId/messages', params: { chatId: '$ticketChat' }, allowed: ['author', 'agent'] },
  { route: 'GET /chats/:chatId/changes', query: { afterSequence: 0 }, allowed: PARTIES },
  { route: 'GET /messages', query: SEARCH_QUERY, ...ANY_ACCOUNT },
  {
    route: 'POST /chats/:chatId/messages',
    body: { ...MESSAGE, replyToId: '$message', forwardedId: '$message' },
    allowed: PARTIES,
  },
  {
    route: 'POST /chats/:chatId/messages',
    body: { ...MESSAGE, attachment: { fileId: '$upload', width: 1, height: 1 } },
    allowed: ['author'],
    invalid: ['participant'],
  },
  {
    route: 'PATCH /messages/:messageId',
    body: { body: 'Edited', mentionIds: ['$participant'] },
    ...AUTHOR_ONLY,
    dropsForeignIds: true,
    events: { 'message.updated': PARTIES },
  },
  { route: 'DELETE /messages/:messageId', ...AUTHOR_ONLY },
  { route: 'PUT /messages/:messageId/reaction', body: { emoji: '👍', isSet: true }, allowed: PARTIES },
  {
    route: 'FRAME message.send',
    body: { ...MESSAGE, chatId: '$chat', replyToId: '$message' },
    allowed: PARTIES,
    events: { 'message.new': PARTIES },
  },
  {
    route: 'FRAME message.read',
    body: { chatId: '$chat', messageId: '$message' },
    allowed: ['participant', 'author'],
    events: { 'message.read': PARTIES, 'chat.read': ['participant'] },
  },
];
