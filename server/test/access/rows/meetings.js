import { MEETING_START } from '../../meetingFixtures.js';
import { allowAmong, ANY_ACCOUNT, MEMBERS, PARTIES } from '../roles.js';
import { FIRM } from './paths.js';

const BOOKING = {
  title: 'Review',
  start: MEETING_START,
  durationMin: 45,
  inviteeIds: ['$participant'],
  mode: 'voice',
};
const HOST_ONLY = allowAmong(PARTIES, ['author']);
const ENTRY = { route: 'FRAME call.enter', body: { meetingId: '$call' } };
const MEDIA_START = { route: 'FRAME media.start', body: { roomName: '$roomName' } };
const IN_CALL = {
  allowed: PARTIES,
  setUpCalls: PARTIES.flatMap((role) => [
    [role, ENTRY],
    [role, MEDIA_START],
  ]),
};
// These frames name no meeting: they act on the call of their own connection.
const OWN_CALL = { ...IN_CALL, otherStatus: 409 };

export const MEETING_ROWS = [
  { route: `GET ${FIRM}/meetings`, allowed: MEMBERS },
  { route: `POST ${FIRM}/meetings`, body: BOOKING, allowed: MEMBERS },
  {
    route: 'POST /meetings',
    body: { ...BOOKING, inviteeIds: ['$friend'] },
    allowed: ['author', 'friend'],
    otherStatus: 422,
    isPersonal: true,
  },
  { route: 'GET /meetings/:meetingId', allowed: PARTIES },
  {
    route: 'GET /meetings/:meetingId',
    params: { meetingId: '$remoteSession' },
    allowed: ['author', 'agent'],
  },
  {
    route: 'PATCH /meetings/:meetingId',
    body: BOOKING,
    ...HOST_ONLY,
    events: { 'meeting.updated': PARTIES },
  },
  { route: 'POST /meetings/:meetingId/cancel', ...HOST_ONLY },
  { route: 'POST /meetings/:meetingId/join', allowed: PARTIES },
  { route: 'POST /meetings/:meetingId/leave', allowed: PARTIES },
  { route: 'POST /meetings/:meetingId/decline', params: { meetingId: '$call' }, allowed: PARTIES },
  { route: 'GET /me/incoming-calls', ...ANY_ACCOUNT },
  { route: 'GET /meeting-limits', ...ANY_ACCOUNT },

  { ...ENTRY, allowed: PARTIES, events: { 'call.updated': ['author'] } },
  { route: 'FRAME call.leave', body: ENTRY.body, ...IN_CALL, events: { 'call.closed': PARTIES } },
  {
    route: 'FRAME call.device',
    body: { device: 'camera', isOn: true },
    ...OWN_CALL,
    events: { 'call.updated': PARTIES },
  },
  {
    ...MEDIA_START,
    ...OWN_CALL,
    events: { 'media.encodings': PARTIES, 'media.close': PARTIES, 'media.open': PARTIES, 'media.failed': [] },
  },
  // A signal for a peer connection that the sender is not part of reaches nobody.
  {
    route: 'FRAME media.signal',
    body: { peerId: 'unknown', description: { type: 'offer', sdp: 'v=0' } },
    ...OWN_CALL,
    events: { 'media.signal': [] },
  },
];
