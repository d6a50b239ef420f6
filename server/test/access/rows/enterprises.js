import { ADMIN_ONLY, allowAmong, ANY_ACCOUNT, AUTHOR_AND_ADMIN, EMPLOYEES, MEMBERS } from '../roles.js';
import { FIRM } from './paths.js';

const MEMBER = `${FIRM}/members/:userId`;
const AUTHOR = { userId: '$author' };
const PARTICIPANT = { userId: '$participant' };
const REMOVED = { userId: '$removed' };
const INVITEE_ONLY = { allowed: ['friend'], isPersonal: true };

export const ENTERPRISE_ROWS = [
  { route: 'GET /time-zones', ...ANY_ACCOUNT },
  { route: 'GET /currencies', ...ANY_ACCOUNT },
  { route: 'GET /enterprises', ...ANY_ACCOUNT },
  {
    route: 'POST /enterprises',
    body: { name: 'Test Co', industry: 'Retail', timeZone: 'Asia/Shanghai', currency: 'CNY' },
    ...ANY_ACCOUNT,
  },
  { route: 'POST /enterprises/join', body: { inviteCode: '$inviteCode' }, ...ANY_ACCOUNT },
  { route: `GET ${FIRM}`, allowed: MEMBERS },
  {
    route: `PATCH ${FIRM}`,
    body: { geofence: { lat: 45, lng: 4, radiusM: 100 }, workStart: '08:00', weekdays: [1, 2] },
    ...ADMIN_ONLY,
    events: { 'enterprise.updated': MEMBERS },
  },
  { route: `DELETE ${FIRM}`, allowed: [], forbidden: EMPLOYEES, conflicting: ['admin'] },
  { route: `DELETE ${FIRM}`, params: { enterpriseId: '$foreignEnterprise' }, allowed: ['outsider'] },
  { route: `POST ${FIRM}/invite-code`, ...ADMIN_ONLY },
  { route: `DELETE ${FIRM}/invite-code`, ...ADMIN_ONLY },
  { route: `POST ${FIRM}/leave`, allowed: EMPLOYEES, conflicting: ['admin'] },
  { route: `GET ${FIRM}/audit-log`, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/export`, ...ADMIN_ONLY, isSlow: true },
  { route: `GET ${FIRM}/export`, query: { filesYear: 2027 }, ...ADMIN_ONLY, isSlow: true },
  { route: `GET ${FIRM}/workbench`, allowed: MEMBERS },
  { route: `PUT ${FIRM}/setup/:step`, params: { step: 'hours' }, ...ADMIN_ONLY },

  { route: `GET ${FIRM}/members`, allowed: MEMBERS },
  { route: `GET ${FIRM}/former-members`, ...ADMIN_ONLY },
  { route: `GET ${MEMBER}`, params: AUTHOR, allowed: MEMBERS },
  { route: `GET ${MEMBER}`, params: REMOVED, allowed: ['admin'] },
  { route: `GET ${MEMBER}`, params: { userId: '$outsider' }, allowed: [] },
  {
    route: `PATCH ${MEMBER}`,
    params: AUTHOR,
    body: { title: 'Designer' },
    ...allowAmong(MEMBERS, AUTHOR_AND_ADMIN),
  },
  {
    route: `PATCH ${MEMBER}`,
    params: AUTHOR,
    body: { role: 'admin', departmentId: '$department' },
    ...ADMIN_ONLY,
  },
  { route: `DELETE ${MEMBER}`, params: AUTHOR, ...ADMIN_ONLY },
  { route: `POST ${MEMBER}/readmit`, params: REMOVED, ...ADMIN_ONLY, grantsAccess: true },
  { route: `POST ${MEMBER}/readmit`, params: { userId: '$outsider' }, allowed: [], forbidden: EMPLOYEES },
  { route: `GET ${MEMBER}/handover`, params: PARTICIPANT, ...ADMIN_ONLY },
  {
    route: `POST ${MEMBER}/handover`,
    params: PARTICIPANT,
    body: { kind: 'task', id: '$task', toUserId: '$admin', reason: 'Away' },
    ...ADMIN_ONLY,
  },
  {
    route: `POST ${FIRM}/members/import`,
    file: { name: 'staff.csv', content: 'Name,Email\nZoé,zoe@example.com' },
    ...ADMIN_ONLY,
    isSlow: true,
  },

  { route: `GET ${FIRM}/invitations`, ...ADMIN_ONLY },
  {
    route: `POST ${FIRM}/invitations`,
    body: { identifier: 'zoe@example.com', departmentId: '$department' },
    ...ADMIN_ONLY,
  },
  {
    route: 'POST /invitations/:invitationId/resend',
    allowed: ['admin'],
    events: { 'invitation.updated': ['admin', 'friend'] },
  },
  { route: 'DELETE /invitations/:invitationId', allowed: ['admin'] },
  { route: 'GET /me/invitations', ...ANY_ACCOUNT },
  { route: 'POST /invitations/:invitationId/accept', ...INVITEE_ONLY },
  { route: 'POST /invitations/:invitationId/decline', ...INVITEE_ONLY },
];
