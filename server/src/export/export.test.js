import { expect, onTestFinished } from 'vitest';
import { downloadExport, downloadRows } from '../../test/exportDownloads.js';
import { OFFICE_POSITION, startTestServer } from '../../test/testServer.js';
import { test } from '../../test/ticketFixtures.js';

async function createExpense(firm, user, { reason = 'Client visit', ...input } = {}) {
  const receipt = await user.uploadFile('发票 été.txt', `Receipt: ${reason}`);
  const items = [{ category: 'travel', amountCents: 1250, description: reason }];
  const expense = { type: 'expense', reason, items, attachments: [receipt.id], approverIds: [firm.admin.id] };
  return user.post(`${firm.path}/requests`, { ...expense, ...input });
}

const createTask = (firm, title) =>
  firm.admin.post(`${firm.path}/tasks`, { title, assigneeId: firm.admin.id });

test('only admins export', async ({ firm, alice, outsider }) => {
  await expect(alice.get(`${firm.path}/export`)).rejects.toMatchObject({ status: 403 });
  await expect(outsider.get(`${firm.path}/export`)).rejects.toMatchObject({ status: 404 });
});

test("a request names its approvers, with times in the enterprise's zone", async ({ firm, alice }) => {
  const { id } = await createExpense(firm, alice);
  await firm.admin.post(`/requests/${id}/approve`);
  expect(await downloadRows(firm, 'Requests.csv')).toMatchObject([
    {
      Requester: 'Alice Moreau',
      Amount: '12.50',
      'Approved by': 'Ada Admin',
      Decided: '2027-03-01 08:55:00',
    },
  ]);
});

test('French has a byte order mark, semicolons and decimal commas', async ({ firm, createTicket }) => {
  await createTicket('paid');
  expect((await downloadExport(firm, { locale: 'fr' }))['Relevé de compte.csv']).toBe(
    '\uFEFFDate et heure;Type;Ticket;Référence;Montant;Solde;Devise\r\n' +
      '2027-03-01 08:55:00;Mis sous séquestre;1;;-120,00;-120,00;EUR\r\n',
  );
});

test('text that starts like a formula is escaped', async ({ firm }) => {
  await createTask(firm, '=1+1');
  await createTask(firm, '-1+1');
  expect(await downloadRows(firm, 'Tasks.csv')).toMatchObject([{ Title: "'=1+1" }, { Title: "'-1+1" }]);
});

test('only field punches have coordinates', async ({ firm, alice, bob }) => {
  await alice.post(`${firm.path}/punches`, OFFICE_POSITION);
  await bob.post(`${firm.path}/punches`, { lat: 48.85, lng: 2.35, note: 'At a client' });
  expect(await downloadRows(firm, 'Punches.csv')).toMatchObject([
    { Member: 'Alice Moreau', Latitude: '', Longitude: '' },
    { Member: 'Bob Petit', Latitude: '48.85', Longitude: '2.35' },
  ]);
});

test("drafts, chats, events and other firms' records are left out", async ({ server, firm, alice, bob }) => {
  await createExpense(firm, alice, { reason: 'PRIVATE draft', status: 'draft' });
  await alice.post('/chats', { kind: 'group', enterpriseId: firm.id, memberIds: [bob.id], title: 'PRIVATE' });
  await alice.post(`${firm.path}/events`, {
    title: 'PRIVATE',
    start: '2027-03-02T08:00:00Z',
    end: '2027-03-02T09:00:00Z',
  });
  await createTask(await server.createFirm({ adminName: 'PRIVATE admin' }), 'PRIVATE task');
  expect(JSON.stringify(await downloadExport(firm, { query: '?filesYear=2027' }))).not.toContain('PRIVATE');
});

test('attachments are included for the chosen year only', async ({ firm, alice }) => {
  const { id } = await createExpense(firm, alice);
  const receiptPath = `Requests/${id}/1-发票 été.txt`;
  expect((await downloadExport(firm, { query: '?filesYear=2027' }))[receiptPath]).toBe(
    'Receipt: Client visit',
  );
  expect((await downloadExport(firm, { query: '?filesYear=2026' }))[receiptPath]).toBeUndefined();
});

test('attachments past the size limit are refused before the download starts', async ({
  server,
  firm,
  alice,
}) => {
  await createExpense(firm, alice);
  server.context.database.prepare('UPDATE files SET size = ?').run(4 * 1024 ** 3);
  await expect(downloadExport(firm, { query: '?filesYear=2027' })).rejects.toMatchObject({ status: 413 });
});

test('a table of several pages has each record once', async ({ firm }) => {
  const titles = Array.from({ length: 201 }, (_, index) => `Task ${index}`);
  await Promise.all(titles.map((title) => createTask(firm, title)));
  expect((await downloadRows(firm, 'Tasks.csv')).map((row) => row.Title).sort()).toEqual(titles.sort());
});

test('an export is logged', async ({ firm }) => {
  expect((await downloadRows(firm, 'Admin log.csv')).at(-1)).toMatchObject({
    By: 'Ada Admin',
    Action: 'Records exported',
  });
});

test('the eleventh export in a row is refused', async ({ firm }) => {
  for (let count = 0; count < 10; count += 1) await downloadExport(firm);
  await expect(downloadExport(firm)).rejects.toMatchObject({ status: 429 });
});

test('the exports of the sample hold no untranslated key', async () => {
  const server = await startTestServer({ hasSample: true });
  onTestFinished(server.destroy);
  const { enterprises, members } = server.context.services;
  const files = [];
  for (const { id } of enterprises.listOpenEnterprises()) {
    const admin = await server.signIn(members.listAdminIds(id)[0]);
    files.push(await downloadExport({ admin, path: `/enterprises/${id}` }));
  }
  const keyPattern =
    /\b(export|audit|roles|punch|requests|expenses|tasks|tickets|ticketLog|ledger|devices|alerts|\w+Types)\.(?!csv)\w+|{{/g;
  expect(JSON.stringify(files).match(keyPattern)).toBeNull();
});
