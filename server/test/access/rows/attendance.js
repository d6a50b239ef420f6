import { SHIFT_HOURS } from '../dataSet/office.js';
import { ADMIN_ONLY, AUTHOR_AND_ADMIN, MEMBERS } from '../roles.js';
import { FIRM } from './paths.js';

const MONTH = { month: '2027-03' };
const FIGURE = { ...MONTH, figure: 'fieldCount' };
const DATE = { date: '2027-03-29' };
const SHIFT = {
  ...SHIFT_HOURS,
  name: 'Night',
  breakStart: '01:00',
  breakEnd: '02:00',
  memberIds: ['$colleague'],
};

export const ATTENDANCE_ROWS = [
  { route: `GET ${FIRM}/punches`, allowed: MEMBERS },
  { route: `GET ${FIRM}/punches`, query: { userId: '$author' }, allowed: AUTHOR_AND_ADMIN },
  {
    route: `POST ${FIRM}/punches`,
    body: { kind: 'in', lat: 45.76, lng: 4.84, note: 'On site' },
    allowed: MEMBERS,
    events: { 'punch.new': AUTHOR_AND_ADMIN },
  },
  { route: `GET ${FIRM}/attendance/today`, allowed: MEMBERS },
  { route: `GET ${FIRM}/attendance/month`, query: MONTH, allowed: MEMBERS },
  {
    route: `GET ${FIRM}/attendance/month`,
    query: { ...MONTH, userId: '$author' },
    allowed: AUTHOR_AND_ADMIN,
  },
  { route: `GET ${FIRM}/attendance/days`, query: FIGURE, allowed: MEMBERS },
  {
    route: `GET ${FIRM}/attendance/days`,
    query: { ...FIGURE, userId: '$author' },
    allowed: AUTHOR_AND_ADMIN,
  },
  { route: `GET ${FIRM}/attendance/board`, query: DATE, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/attendance/sheet`, query: MONTH, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/attendance/export`, query: MONTH, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/work-schedule`, allowed: MEMBERS },
  { route: `PUT ${FIRM}/calendar/:date`, params: DATE, body: { working: false }, ...ADMIN_ONLY },
  { route: `DELETE ${FIRM}/calendar/:date`, params: DATE, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/shifts`, allowed: MEMBERS },
  { route: `POST ${FIRM}/shifts`, body: SHIFT, ...ADMIN_ONLY },
  { route: 'GET /shifts/:shiftId', allowed: MEMBERS },
  { route: 'PUT /shifts/:shiftId', body: SHIFT, ...ADMIN_ONLY },
  { route: 'DELETE /shifts/:shiftId', ...ADMIN_ONLY },
  { route: `GET ${FIRM}/exempt-members`, allowed: MEMBERS },
  { route: `PUT ${FIRM}/exempt-members`, body: { memberIds: ['$colleague'] }, ...ADMIN_ONLY },
];
