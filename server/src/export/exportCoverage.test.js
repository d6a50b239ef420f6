import { expect } from 'vitest';
import { downloadExport, downloadRows } from '../../test/exportDownloads.js';
import { LEAVE_INPUT } from '../../test/requestFixtures.js';
import { test } from '../../test/ticketFixtures.js';
import { createExportStore } from './exportStore.js';

const OMITTED_TABLES_BY_REASON = {
  'private to the people who take part': `chats chat_members messages message_mentions missed_calls events
    event_participants meetings meeting_members meeting_seats help_chats help_messages ticket_participants`,
  "one person's own": `passwords sessions one_time_codes friendships qr_codes notifications muted_mail_categories
    reminder_confirmations alert_reads recommendation_dismissals`,
  "the server's bookkeeping": `schema_migrations jobs idempotency_records mail_outbox invitation_mail_log catalogs
    storage_usage owner_storage_usage message_search_progress confirmed_setup_steps`,
};
const NIGHT_SHIFT = { name: 'Night', workStart: '22:00', workEnd: '06:00', weekdays: [1, 2] };

test('every table is exported, or omitted for a reason', ({ server }) => {
  const { database } = server.context;
  const store = createExportStore(database);
  const queries = [...store.listTables({ isProvider: true }), ...store.attachmentQueries];
  const isExported = (name) =>
    queries.some(({ source, sql }) => source === name || new RegExp(`(FROM|JOIN) ${name}\\b`).test(sql));
  const omittedNames = database
    .pragma('main.table_list')
    .filter(({ name, type }) => type === 'table' && !name.startsWith('sqlite_') && !isExported(name))
    .map(({ name }) => name);
  const listedNames = Object.values(OMITTED_TABLES_BY_REASON).flatMap((names) => names.split(/\s+/));
  expect(omittedNames.sort()).toEqual(listedNames.sort());
});

test('the enterprise has its office and time zone', async ({ firm }) => {
  expect(await downloadRows(firm, 'Enterprise.csv')).toMatchObject([
    { Name: 'Lyon Co', 'Time zone': 'Europe/Paris', Latitude: '45.76', 'Radius (m)': '200' },
  ]);
});

test('working hours cover the standard hours and each shift', async ({ firm }) => {
  await firm.admin.post(`${firm.path}/shifts`, { ...NIGHT_SHIFT, memberIds: [] });
  expect(await downloadRows(firm, 'Working hours.csv')).toMatchObject([
    { Shift: 'Night', Start: '22:00', End: '06:00', Weekdays: 'Mon Tue' },
    { Type: 'Standard hours', Start: '09:00', End: '18:00', Weekdays: 'Mon Tue Wed Thu Fri' },
  ]);
});

test('a shift assignment names the member and the shift', async ({ firm, alice }) => {
  await firm.admin.post(`${firm.path}/shifts`, { ...NIGHT_SHIFT, memberIds: [alice.id] });
  expect(await downloadRows(firm, 'Shift assignments.csv')).toMatchObject([
    { Member: 'Alice Moreau', Shift: 'Night', 'Applies from': '2027-03-01', 'No punch needed': 'No' },
  ]);
});

test('approver rules list their steps in order', async ({ firm, bob }) => {
  const steps = [{ kind: 'departmentHead' }, { kind: 'member', userId: bob.id }];
  await firm.admin.put(`${firm.path}/approver-rules/leave`, { steps });
  expect(await downloadRows(firm, 'Approver rules.csv')).toMatchObject([
    { Type: 'Leave', Step: '1', Role: expect.stringMatching(/head/i), Approver: '' },
    { Type: 'Leave', Step: '2', Role: 'Member', Approver: 'Bob Petit' },
  ]);
});

test('a reassignment keeps its reason', async ({ firm, alice, bob }) => {
  const { id } = await alice.post(`${firm.path}/requests`, {
    ...LEAVE_INPUT,
    reason: 'Rest',
    approverIds: [bob.id],
  });
  await firm.admin.post(`/requests/${id}/reassign`, { step: 1, approverId: firm.admin.id, comment: 'Away' });
  expect(await downloadRows(firm, 'Request log.csv')).toMatchObject([
    { Action: 'Reassigned', 'Previous approver': 'Bob Petit', Approver: 'Ada Admin', Comment: 'Away' },
  ]);
});

test("the provider gets its customers' payments", async ({ provider, createTicket }) => {
  await createTicket('paid');
  expect(await downloadRows(provider, 'Customer statements.csv')).toMatchObject([
    { Customer: 'Lyon Co', Type: 'Paid into escrow', Amount: '-120.00' },
  ]);
});

test("a customer gets none of another customer's tickets", async ({ server, createTicket }) => {
  await createTicket('paid', { problem: 'PRIVATE' });
  const otherFirm = await server.createFirm({ name: 'Other Co' });
  expect(JSON.stringify(await downloadExport(otherFirm))).not.toMatch(/PRIVATE|Lyon Co/);
});
