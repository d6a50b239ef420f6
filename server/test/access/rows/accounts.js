import { PASSWORD } from '../dataSet/people.js';
import { ANY_ACCOUNT, excludeRoles, ROLES, SIGNED_IN } from '../roles.js';

const PUBLIC = { allowed: ROLES, isPersonal: true, isSlow: true };
const AUTHOR_ONLY = { allowed: ['author'], isPersonal: true };
const ONLY_ADMINS = ['admin', 'providerAdmin', 'outsider'];
const CODE_SIGN_IN = { identifier: 'newcomer@example.com', code: '$signInCode' };

export const ACCOUNT_ROWS = [
  { route: 'GET /health', ...PUBLIC },
  { route: 'POST /auth/code', body: { identifier: 'visitor@example.com' }, ...PUBLIC },
  { route: 'POST /auth/verify', body: CODE_SIGN_IN, ...PUBLIC },
  {
    route: 'POST /auth/password',
    body: { identifier: '$authorEmail', password: PASSWORD },
    ...PUBLIC,
    grantsAccess: true,
  },
  { route: 'POST /auth/password-reset', body: { ...CODE_SIGN_IN, password: PASSWORD }, ...PUBLIC },
  { route: 'POST /auth/sign-out', ...ANY_ACCOUNT },
  { route: 'GET /me', ...ANY_ACCOUNT },
  {
    route: 'PATCH /me',
    body: { name: 'Alice Martin', locale: 'fr' },
    ...ANY_ACCOUNT,
    events: { 'user.updated': ['author'] },
  },
  { route: 'PATCH /me', body: { avatarFileId: '$upload' }, ...AUTHOR_ONLY, otherStatus: 422 },
  {
    route: 'DELETE /me',
    allowed: excludeRoles(SIGNED_IN, ONLY_ADMINS),
    conflicting: ONLY_ADMINS,
    isPersonal: true,
  },
  {
    route: 'PUT /me/password',
    body: { currentPassword: PASSWORD, password: PASSWORD },
    ...ANY_ACCOUNT,
    isSlow: true,
  },
  {
    route: 'POST /me/identifiers/code',
    body: { identifier: 'third@example.com' },
    ...ANY_ACCOUNT,
    isSlow: true,
  },
  {
    route: 'POST /me/identifiers/verify',
    body: { identifier: 'second@example.com', code: '$identifierCode' },
    ...AUTHOR_ONLY,
    otherStatus: 422,
  },
  { route: 'DELETE /me/identifiers/:kind', params: { kind: 'email' }, ...AUTHOR_ONLY, otherStatus: 409 },
  { route: 'GET /me/sessions', ...ANY_ACCOUNT },
  { route: 'DELETE /me/sessions', ...ANY_ACCOUNT },
  { route: 'DELETE /me/sessions/:sessionId', ...AUTHOR_ONLY },
  { route: 'GET /me/mail-preferences', ...ANY_ACCOUNT },
  { route: 'PATCH /me/mail-preferences', body: { tasks: false }, ...ANY_ACCOUNT },
  { route: 'GET /notifications', query: { limit: 200 }, ...ANY_ACCOUNT },
  { route: 'GET /notifications/unread-count', ...ANY_ACCOUNT },
  { route: 'POST /notifications/read', ...ANY_ACCOUNT, events: { 'notification.read': ['author'] } },
  { route: 'POST /notifications/read-record', body: { path: '/tasks' }, ...ANY_ACCOUNT },
  { route: 'POST /notifications/:notificationId/read', ...AUTHOR_ONLY },
];
