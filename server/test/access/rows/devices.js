import { DISK_ALERT } from '../../alertSetup.js';
import { getMarkerText } from '../recordViewers.js';
import {
  ADMIN_ONLY,
  allowAmong,
  ANY_ACCOUNT,
  AUTHOR_AND_ADMIN,
  MEMBERS,
  ROLES,
  STAFF,
  TICKET_VIEWERS,
} from '../roles.js';
import { FIRM, SEARCH_QUERY } from './paths.js';

const DEVICE = {
  name: 'NAS',
  type: 'server',
  hostname: 'nas.lan',
  ownerId: '$author',
  purchaseDate: '2026-01-05',
  warrantyEndDate: '2028-01-05',
};
// `author` owns the device, and the ticket of `agent` names it.
const DEVICE_ADMIN = allowAmong(TICKET_VIEWERS, ['admin']);
const ALLOW_MONITORING = { route: `PATCH ${FIRM}/monitoring`, body: { isProviderAllowed: true } };
const MONITORED = {
  setUpCalls: [['admin', ALLOW_MONITORING]],
  allowed: ['admin', ...STAFF],
  grantsAccess: true,
};
const HOOK_BODIES = {
  plain: { ...DISK_ALERT, at: '2027-03-01T07:00:00Z' },
  alertmanager: {
    alerts: [
      {
        status: 'firing',
        labels: { instance: 'nas:9100', severity: 'critical' },
        annotations: { summary: 'Down' },
        startsAt: '2027-03-01T07:00:00Z',
      },
    ],
  },
  'uptime-kuma': {
    heartbeat: { status: 0, time: '2027-03-01 07:00:00.000', msg: 'Timeout' },
    monitor: { id: 1, name: 'NAS' },
  },
};

export const DEVICE_ROWS = [
  { route: `GET ${FIRM}/devices`, query: SEARCH_QUERY, allowed: MEMBERS },
  { route: `POST ${FIRM}/devices`, body: DEVICE, ...ADMIN_ONLY },
  { route: 'GET /devices/:deviceId', allowed: TICKET_VIEWERS },
  { route: 'GET /devices/:deviceId', params: { deviceId: '$sharedDevice' }, allowed: ['admin'] },
  { route: 'GET /devices/:deviceId/history', allowed: TICKET_VIEWERS },
  {
    route: 'PUT /devices/:deviceId',
    body: DEVICE,
    ...DEVICE_ADMIN,
    events: { 'device.updated': TICKET_VIEWERS },
  },
  { route: 'DELETE /devices/:deviceId', ...DEVICE_ADMIN },
  { route: 'DELETE /devices/:deviceId', params: { deviceId: '$sharedDevice' }, ...MONITORED },

  { route: `GET ${FIRM}/alerts`, allowed: MEMBERS },
  { route: `GET ${FIRM}/alerts/unread-count`, allowed: MEMBERS },
  { route: `POST ${FIRM}/alerts/read`, allowed: MEMBERS, events: { 'alert.read': ['author'] } },
  {
    route: `POST ${FIRM}/alerts`,
    body: { ...DISK_ALERT, device: getMarkerText('device') },
    ...ADMIN_ONLY,
    events: { 'alert.new': TICKET_VIEWERS, 'notification.new': AUTHOR_AND_ADMIN },
  },
  { route: 'GET /alerts/:alertId', allowed: TICKET_VIEWERS },
  { route: 'GET /alerts/:alertId', params: { alertId: '$sharedAlert' }, allowed: ['admin'] },
  { route: 'POST /alerts/:alertId/read', allowed: TICKET_VIEWERS },
  { route: 'POST /alerts/:alertId/resolve', ...DEVICE_ADMIN, events: { 'alert.updated': TICKET_VIEWERS } },
  { route: 'POST /alerts/:alertId/resolve', params: { alertId: '$sharedAlert' }, ...MONITORED },

  { route: `GET ${FIRM}/monitoring`, ...ADMIN_ONLY },
  { ...ALLOW_MONITORING, ...ADMIN_ONLY, events: { 'monitoring.updated': ['admin', ...STAFF] } },
  { route: `POST ${FIRM}/alert-token`, ...ADMIN_ONLY },
  { route: `DELETE ${FIRM}/alert-token`, ...ADMIN_ONLY },
  { route: 'GET /monitored-enterprises', ...ANY_ACCOUNT },
  // A hook takes the alert token, and no session.
  ...Object.entries(HOOK_BODIES).flatMap(([source, body]) => [
    {
      route: `POST /alert-hooks/${source}`,
      body,
      token: '$alertToken',
      allowed: ROLES,
      isPersonal: true,
      events: { 'alert.new': ['admin'] },
    },
    { route: `POST /alert-hooks/${source}`, body, allowed: [], otherStatus: 401 },
  ]),
  { route: `GET ${FIRM}/alerts`, token: '$alertToken', allowed: [], otherStatus: 401 },

  { route: `GET ${FIRM}/recommendations`, allowed: MEMBERS },
  { route: `POST ${FIRM}/recommendations/:recommendationId/dismiss`, allowed: AUTHOR_AND_ADMIN },
];
