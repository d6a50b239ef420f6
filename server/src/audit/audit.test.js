import { expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { test } from '../../test/ticketFixtures.js';
import { getTranslator } from '../platform/translator.js';
import { AUDITED_ROUTES } from './auditedRoutes.js';

async function listEntries(firm, locale = 'en') {
  return (await firm.admin.get(`${firm.path}/audit-log?limit=200`, { 'Accept-Language': locale })).items;
}

/** Lists the entries after the first `skippedCount`, oldest first, each as one line. */
async function listLines(firm, skippedCount = 1) {
  return (await listEntries(firm))
    .reverse()
    .slice(skippedCount)
    .map(({ text, subject, detailTexts }) => [text, subject, ...detailTexts].filter(Boolean).join(' | '));
}

test('every audited route exists', ({ server }) => {
  const routeNames = server.context.api.routes.map(({ method, path }) => `${method} ${path}`);
  expect(AUDITED_ROUTES.filter(([routeName]) => !routeNames.includes(routeName))).toEqual([]);
});

test('every audited action has a text', () => {
  const keys = AUDITED_ROUTES.map(([, action]) => `audit.actions.${action}`);
  expect(keys.filter((key) => getTranslator('en')(key) === key)).toEqual([]);
});

test("an entry is read in the caller's language", async ({ firm, alice }) => {
  await firm.admin.patch(`${firm.path}/members/${alice.id}`, { role: 'admin' });
  expect((await listEntries(firm, 'zh-Hans'))[0]).toMatchObject({
    action: 'memberUpdated',
    actorName: 'Ada Admin',
    subject: 'Alice Moreau',
    at: '2027-03-01T07:55:00.000Z',
    text: '修改成员',
    detailTexts: ['角色：管理员'],
  });
});

test('only admins read the log', async ({ firm, alice, outsider }) => {
  await expect(alice.get(`${firm.path}/audit-log`)).rejects.toMatchObject({ status: 403 });
  await expect(outsider.get(`${firm.path}/audit-log`)).rejects.toMatchObject({ status: 404 });
});

test('a refused action is not logged', async ({ firm }) => {
  const demotion = firm.admin.patch(`${firm.path}/members/${firm.admin.id}`, { role: 'member' });
  await expect(demotion).rejects.toMatchObject({ code: 'onlyAdmin' });
  expect(await listLines(firm)).toEqual([]);
});

test("a member's change to their own title is not logged", async ({ firm, alice }) => {
  await alice.patch(`${firm.path}/members/${alice.id}`, { title: 'Designer' });
  expect(await listLines(firm)).toEqual([]);
});

test('a replay under the same Idempotency-Key is logged once', async ({ firm }) => {
  const call = [`${firm.path}/departments`, { name: 'Sales' }, { 'Idempotency-Key': 'key' }];
  await firm.admin.post(...call);
  await firm.admin.post(...call);
  expect(await listLines(firm)).toEqual(['Department created | Sales']);
});

test('an action is rolled back when its entry cannot be stored', async ({ server, firm }) => {
  server.context.logger.level = 'silent';
  server.context.database.exec(
    "CREATE TRIGGER refuse_entry BEFORE INSERT ON audit_log BEGIN SELECT RAISE(ABORT, 'refused'); END",
  );
  await expect(firm.admin.patch(firm.path, { name: 'Renamed' })).rejects.toMatchObject({ status: 500 });
  expect((await firm.admin.get(firm.path)).name).toBe('Lyon Co');
});

test("an admin's own demotion is logged", async ({ firm, alice }) => {
  await firm.admin.patch(`${firm.path}/members/${alice.id}`, { role: 'admin' });
  await alice.patch(`${firm.path}/members/${alice.id}`, { role: 'member' });
  expect((await listEntries(firm))[0]).toMatchObject({ actorId: alice.id, detailTexts: ['Role: Member'] });
});

test.for([
  "UPDATE audit_log SET action = 'edited'",
  'DELETE FROM audit_log',
  'INSERT OR REPLACE INTO audit_log SELECT * FROM audit_log',
])('the database refuses %s', async (sql, { server }) => {
  await server.createFirm();
  expect(() => server.context.database.exec(sql)).toThrow('append-only');
});

test("the operator's promote command is logged", async ({ server, firm, alice }) => {
  await runAdminCommand(server, ['promote', firm.id, alice.email]);
  expect((await listEntries(firm))[0]).toMatchObject({ actorName: 'Server operator', subject: alice.email });
});

test('changes to people keep the names of that time', async ({ firm, alice }) => {
  const { admin, path } = firm;
  const department = await admin.post(`${path}/departments`, { name: 'Sales' });
  await admin.patch(`${path}/members/${alice.id}`, { departmentId: department.id, title: '' });
  await admin.patch(`/departments/${department.id}`, { name: 'Retail', headId: alice.id });
  const team = await admin.post(`${path}/teams`, { name: 'Launch', memberIds: [alice.id] });
  await admin.delete(`/teams/${team.id}`);
  await admin.post(`${path}/external-contacts`, { name: 'Paul Roy' });
  await admin.post(`${path}/invitations`, { identifier: 'new@example.com' });
  await admin.delete(`${path}/members/${alice.id}`);
  expect(await listLines(firm)).toEqual([
    'Department created | Sales',
    'Member changed | Alice Moreau | No job title | Department: Sales',
    'Department changed | Sales | Name: Retail | Head: Alice Moreau',
    'Team created | Launch | People: Alice Moreau',
    'Team deleted | Launch',
    'External contact added | Paul Roy',
    'Invitation sent | new@example.com',
    'Member removed | Alice Moreau',
  ]);
});

test('changes to rules are logged with their values', async ({ firm, alice }) => {
  const { admin, path } = firm;
  const hours = { workStart: '22:00', workEnd: '06:00', weekdays: [1, 7] };
  await admin.post(`${path}/shifts`, { name: 'Night', ...hours, memberIds: [] });
  await admin.put(`${path}/calendar/2027-03-29`, { working: false });
  const steps = [{ kind: 'departmentHead' }, { kind: 'member', userId: alice.id }];
  await admin.put(`${path}/approver-rules/leave`, { steps });
  await admin.put(`${path}/allowances`, { userId: null, year: 2027, subtype: 'annual', days: 25.5 });
  await admin.put(`${path}/allowances`, { userId: alice.id, year: 2027, subtype: 'annual', days: null });
  expect(await listLines(firm, 0)).toEqual([
    'Enterprise settings changed | Office: 45.76, 4.84, radius 200 m',
    'Shift created | Night | Hours: 22:00–06:00 | No break | Mon Sun | Nobody',
    'Calendar day changed | Mon, 29 Mar 2027 | Day off',
    'Approvers changed | Leave | Head of department → Alice Moreau',
    'Leave allowance set | Annual leave, 2027, days: 25.5',
    'Leave allowance set | Alice Moreau | Annual leave, 2027: removed',
  ]);
});

test('actions on records name their subject', async ({ firm, alice }) => {
  const { admin, path } = firm;
  const period = { start: '2027-03-02T08:00:00Z', end: '2027-03-02T17:00:00Z' };
  const leaveInput = { type: 'leave', ...period, reason: 'Moving house', approverIds: [admin.id] };
  const leave = await alice.post(`${path}/requests`, leaveInput);
  await admin.post(`/requests/${leave.id}/approve`);
  await admin.post(`/requests/${leave.id}/void`, { comment: 'Came to work' });
  const task = await alice.post(`${path}/tasks`, { title: 'Order paper', assigneeId: alice.id });
  await admin.delete(`/tasks/${task.id}`);
  await admin.post(`${path}/devices`, { name: 'NAS', type: 'server' });
  const [app] = (await alice.get('/market-apps')).items;
  const subscription = await alice.post(`${path}/subscription-requests`, {
    appId: app.id,
    reason: 'For the sales team',
  });
  await admin.post(`/subscription-requests/${subscription.id}/approve`);
  expect(await listLines(firm)).toEqual([
    'Request voided | Alice Moreau | Reason: Came to work',
    'Task deleted | Order paper',
    'Device added | NAS',
    `App request approved | ${app.name}`,
  ]);
});

test("a provider admin's actions go to the provider's log", async ({
  firm,
  provider,
  agent,
  createTicket,
}) => {
  await provider.admin.post(`${firm.path}/account/transfers`, { amountCents: 50_000, reference: 'VIR 12' });
  await provider.admin.put(`${firm.path}/account/credit-limit`, { creditLimitCents: 0 });
  await provider.admin.post(`${await createTicket()}/assign`, { agentId: agent.id });
  expect(await listLines(firm)).toEqual([]);
  expect(await listLines(provider)).toEqual([
    'Service desk settings changed | Default credit limit: €1,000.00',
    'Member changed | Karim Benali | Role: Service agent',
    'Transfer recorded | Lyon Co | €500.00 | Reference: VIR 12',
    'Credit limit set | Lyon Co | €0.00',
    'Ticket assigned | #1 Office printer | To: Karim Benali',
  ]);
});
