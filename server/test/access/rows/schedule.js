import { EVENT_INPUT, MOVED_TIMING } from '../../scheduleFixtures.js';
import { allowAmong, ANY_ACCOUNT, AUTHOR_AND_ADMIN, MEMBERS, PARTIES, PARTIES_AND_ADMIN } from '../roles.js';
import { FIRM, SEARCH_QUERY } from './paths.js';

const TASK = {
  title: 'Order paper',
  assigneeId: '$participant',
  due: EVENT_INPUT.end,
  checklist: [{ text: 'Compare' }],
};
const TASK_EDITORS = allowAmong(PARTIES_AND_ADMIN, AUTHOR_AND_ADMIN);
const SERIES = {
  attendeeIds: ['$participant'],
  reminderMin: 15,
  repeat: 'monthly',
  repeatUntil: '2027-12-31',
};
const ALL_DAY_EVENT = {
  title: 'Trade fair',
  isAllDay: true,
  startDate: '2027-03-04',
  endDate: '2027-03-05',
  timeZone: 'Asia/Taipei',
};
const OWNER_ONLY = allowAmong(PARTIES, ['author']);
const ATTENDEE_ONLY = allowAmong(PARTIES, ['participant']);
const OCCURRENCE = { date: '2027-03-09' };

export const SCHEDULE_ROWS = [
  { route: `GET ${FIRM}/tasks`, allowed: MEMBERS },
  { route: `GET ${FIRM}/tasks`, query: SEARCH_QUERY, allowed: MEMBERS },
  { route: `POST ${FIRM}/tasks`, body: TASK, allowed: MEMBERS },
  { route: 'GET /tasks/:taskId', allowed: PARTIES_AND_ADMIN },
  {
    route: 'PATCH /tasks/:taskId',
    body: { status: 'done' },
    allowed: PARTIES_AND_ADMIN,
    events: { 'task.updated': PARTIES_AND_ADMIN },
  },
  { route: 'PATCH /tasks/:taskId', body: { ...TASK, attachments: ['$taskFile'] }, ...TASK_EDITORS },
  { route: 'DELETE /tasks/:taskId', ...TASK_EDITORS },
  { route: 'PATCH /tasks/:taskId/checklist/:itemId', body: { isDone: true }, allowed: PARTIES_AND_ADMIN },
  { route: 'GET /tasks/:taskId/activity', allowed: PARTIES_AND_ADMIN },
  { route: 'POST /tasks/:taskId/comments', body: { comment: 'Ordered' }, allowed: PARTIES_AND_ADMIN },

  { route: `GET ${FIRM}/events`, allowed: MEMBERS },
  { route: `POST ${FIRM}/events`, body: { ...EVENT_INPUT, ...SERIES }, allowed: MEMBERS },
  { route: `POST ${FIRM}/events`, body: { ...ALL_DAY_EVENT, ...SERIES }, allowed: MEMBERS },
  { route: 'GET /events/:eventId', query: { occurrence: OCCURRENCE.date }, allowed: PARTIES },
  {
    route: 'PATCH /events/:eventId',
    body: { ...MOVED_TIMING, ...SERIES },
    ...OWNER_ONLY,
    events: { 'event.updated': PARTIES },
  },
  { route: 'DELETE /events/:eventId', ...OWNER_ONLY },
  {
    route: 'PATCH /events/:eventId/occurrences/:date',
    params: OCCURRENCE,
    body: MOVED_TIMING,
    ...OWNER_ONLY,
  },
  { route: 'DELETE /events/:eventId/occurrences/:date', params: OCCURRENCE, ...OWNER_ONLY },
  { route: 'POST /events/:eventId/accept', ...ATTENDEE_ONLY },
  { route: 'POST /events/:eventId/decline', ...ATTENDEE_ONLY },
  { route: 'POST /events/:eventId/chat', allowed: PARTIES },
  { route: 'POST /events/:eventId/meeting', body: { mode: 'voice' }, ...OWNER_ONLY },
  { route: 'DELETE /events/:eventId/meeting', ...OWNER_ONLY },
  {
    route: `GET ${FIRM}/schedule`,
    query: { firstDate: '2027-03-01', lastDate: '2027-03-31', timeZone: 'Europe/Paris' },
    allowed: MEMBERS,
  },
  {
    route: `POST ${FIRM}/availability`,
    body: { ...EVENT_INPUT, userIds: ['$author'] },
    allowed: MEMBERS,
    dropsForeignIds: true,
  },
  {
    route: `POST ${FIRM}/availability`,
    body: { ...EVENT_INPUT, userIds: ['unknown'], excludedEventId: '$event' },
    allowed: PARTIES,
  },
  { route: 'GET /me/reminders', ...ANY_ACCOUNT },
  { route: 'PUT /me/reminders/confirmation', body: { reminderIds: ['reminder'] }, ...ANY_ACCOUNT },
];
