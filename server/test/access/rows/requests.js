import { EXPENSE_INPUT, OVERTIME_INPUT } from '../../requestFixtures.js';
import { ADMIN_ONLY, allowAmong, AUTHOR_AND_ADMIN, MEMBERS, PARTIES, PARTIES_AND_ADMIN } from '../roles.js';
import { FIRM } from './paths.js';

const REQUEST = '/requests/:requestId';
const DRAFT = { requestId: '$draft' };
const COMMENT = { comment: 'As discussed' };
const SUBMISSION = { reason: 'Trip', approverIds: ['$participant'] };
const LEAVE = {
  type: 'leave',
  subtype: 'sick',
  start: '2027-03-16T09:00:00+01:00',
  end: '2027-03-17T18:00:00+01:00',
};
const CORRECTION = { type: 'correction', subtype: 'out', start: '2027-02-26T18:00:00+01:00' };
const ALLOWANCE = { year: 2027, subtype: 'annual', days: 2 };

const allowAmongViewers = (allowed) => allowAmong(PARTIES_AND_ADMIN, allowed);

export const REQUEST_ROWS = [
  ...['all', 'pending', 'submitted', 'done'].map((view) => ({
    route: `GET ${FIRM}/requests`,
    query: { view },
    allowed: MEMBERS,
  })),
  {
    route: `POST ${FIRM}/requests`,
    body: { ...LEAVE, ...SUBMISSION, status: 'draft' },
    allowed: MEMBERS,
    dropsForeignIds: true,
    events: { 'request.updated': ['author'] },
  },
  ...[LEAVE, OVERTIME_INPUT, EXPENSE_INPUT, CORRECTION].map((input) => ({
    route: `POST ${REQUEST}/submit`,
    params: DRAFT,
    body: { ...input, ...SUBMISSION, attachments: ['$upload'] },
    allowed: ['author'],
    grantsAccess: true,
    events: { 'request.updated': PARTIES_AND_ADMIN, 'notification.new': ['participant'] },
  })),
  { route: `GET ${FIRM}/request-defaults`, allowed: MEMBERS },
  { route: `GET ${REQUEST}`, allowed: PARTIES_AND_ADMIN },
  { route: `GET ${REQUEST}`, params: DRAFT, allowed: ['author'] },
  {
    route: `PUT ${REQUEST}`,
    params: DRAFT,
    body: { ...EXPENSE_INPUT, status: 'draft', attachments: ['$upload'] },
    allowed: ['author'],
  },
  {
    route: `DELETE ${REQUEST}`,
    params: DRAFT,
    allowed: ['author'],
    events: { 'request.deleted': ['author'] },
  },
  { route: `DELETE ${REQUEST}`, allowed: [], forbidden: ['participant', 'admin'], conflicting: ['author'] },
  { route: `POST ${REQUEST}/approve`, body: COMMENT, ...allowAmongViewers(['participant']) },
  { route: `POST ${REQUEST}/reject`, body: COMMENT, ...allowAmongViewers(['participant']) },
  { route: `POST ${REQUEST}/withdraw`, ...allowAmongViewers(['author']) },
  { route: `POST ${REQUEST}/chat`, ...allowAmongViewers(PARTIES) },
  {
    route: `POST ${REQUEST}/reassign`,
    body: { ...COMMENT, step: 1, approverId: '$admin' },
    ...allowAmongViewers(['admin']),
  },
  {
    route: `POST ${REQUEST}/void`,
    params: { requestId: '$approvedLeave' },
    body: COMMENT,
    ...allowAmongViewers(['admin']),
  },
  {
    route: `POST ${REQUEST}/reimburse`,
    params: { requestId: '$approvedExpense' },
    ...allowAmongViewers(['admin']),
  },
  { route: `GET ${FIRM}/expenses`, query: { month: '2027-03' }, ...ADMIN_ONLY },
  { route: `GET ${FIRM}/approver-rules`, allowed: MEMBERS },
  {
    route: `PUT ${FIRM}/approver-rules/:type`,
    params: { type: 'leave' },
    body: { steps: [{ kind: 'member', userId: '$colleague' }, { kind: 'departmentHead' }] },
    ...ADMIN_ONLY,
  },
  { route: `GET ${FIRM}/allowances`, query: { year: 2027 }, ...ADMIN_ONLY },
  {
    route: `PUT ${FIRM}/allowances`,
    body: { ...ALLOWANCE, userId: '$author' },
    ...ADMIN_ONLY,
    events: { 'allowance.updated': AUTHOR_AND_ADMIN },
  },
  {
    route: `GET ${FIRM}/allowances/:userId`,
    params: { userId: '$author' },
    query: { year: 2027 },
    allowed: AUTHOR_AND_ADMIN,
  },
  {
    route: `POST ${FIRM}/allowances/:userId/adjustments`,
    params: { userId: '$author' },
    body: { ...ALLOWANCE, reason: 'Carried over' },
    ...ADMIN_ONLY,
  },
];
