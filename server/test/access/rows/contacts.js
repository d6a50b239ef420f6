import { ADMIN_ONLY, allowAmong, ANY_ACCOUNT, AUTHOR_AND_ADMIN, MEMBERS, PARTIES } from '../roles.js';
import { FIRM, SEARCH_QUERY } from './paths.js';

const TEAM = { name: 'Showroom', memberIds: ['$colleague'] };
const CONTACT = { name: 'Eva Lenoir', company: 'Lumen', phone: '06 39 98 00 01', country: 'FR' };
const SUBSCRIPTION = '/subscription-requests/:requestId';
const DECISION = {
  params: { requestId: '$subscriptionRequest' },
  body: { comment: 'Noted' },
  ...allowAmong(AUTHOR_AND_ADMIN, ['admin']),
};
const FRIENDSHIP = { params: { userId: '$friend' }, allowed: ['author'], isPersonal: true };

export const CONTACT_ROWS = [
  { route: `GET ${FIRM}/directory`, query: SEARCH_QUERY, allowed: MEMBERS },
  { route: `GET ${FIRM}/departments`, allowed: MEMBERS },
  {
    route: `POST ${FIRM}/departments`,
    body: { name: 'Sales', parentId: '$department', headId: '$colleague' },
    ...ADMIN_ONLY,
    events: { 'directory.updated': MEMBERS },
  },
  { route: 'PATCH /departments/:departmentId', body: { headId: '$colleague', order: 0 }, ...ADMIN_ONLY },
  { route: 'DELETE /departments/:departmentId', ...ADMIN_ONLY },
  { route: 'POST /departments/:departmentId/members', body: { userIds: ['$colleague'] }, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/teams`, allowed: MEMBERS },
  { route: `POST ${FIRM}/teams`, body: TEAM, ...ADMIN_ONLY },
  { route: 'GET /teams/:teamId', allowed: MEMBERS },
  { route: 'PATCH /teams/:teamId', body: TEAM, ...ADMIN_ONLY },
  { route: 'DELETE /teams/:teamId', ...ADMIN_ONLY },
  { route: 'POST /teams/:teamId/chat', ...allowAmong(MEMBERS, PARTIES) },
  { route: `GET ${FIRM}/external-contacts`, allowed: MEMBERS },
  { route: `POST ${FIRM}/external-contacts`, body: CONTACT, ...ADMIN_ONLY },
  { route: 'GET /external-contacts/:contactId', allowed: MEMBERS },
  { route: 'PATCH /external-contacts/:contactId', body: CONTACT, ...ADMIN_ONLY },
  { route: 'DELETE /external-contacts/:contactId', ...ADMIN_ONLY },

  { route: 'POST /me/qr', body: { nonce: '3f2c1a9e-7b4d-4c6a-9e21-5d8f0b7a6c43' }, ...ANY_ACCOUNT },
  { route: 'POST /friends/scan', body: { payload: '$qrPayload' }, ...ANY_ACCOUNT },
  { route: 'GET /friends', ...ANY_ACCOUNT },
  { route: 'GET /friends/:userId', ...FRIENDSHIP },
  { route: 'DELETE /friends/:userId', ...FRIENDSHIP, events: { 'friend.updated': ['author', 'friend'] } },
  { route: 'POST /friends/:userId/accept', ...FRIENDSHIP, params: { userId: '$colleague' } },
  {
    route: 'POST /friends/:userId/accept',
    params: { userId: '$author' },
    allowed: [],
    forbidden: ['colleague'],
    conflicting: ['friend'],
  },

  { route: 'GET /market-apps', ...ANY_ACCOUNT },
  { route: `GET ${FIRM}/market-apps`, allowed: MEMBERS },
  { route: `GET ${FIRM}/subscription-requests`, allowed: MEMBERS },
  {
    route: `POST ${FIRM}/subscription-requests`,
    body: { appId: '$marketApp', reason: 'For invoices' },
    allowed: MEMBERS,
    events: { 'subscription.updated': MEMBERS, 'notification.new': ['admin'] },
  },
  { route: `POST ${SUBSCRIPTION}/approve`, ...DECISION },
  { route: `POST ${SUBSCRIPTION}/reject`, ...DECISION },
  { route: `POST ${SUBSCRIPTION}/end`, ...DECISION, params: { requestId: '$subscription' } },
];
