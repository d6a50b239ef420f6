import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runAdminCommand } from './adminCommand.js';
import { createApiClient } from './apiClient.js';
import { startTestServer } from './testServer.js';

// A script that knows only the core routes: it sends the required fields alone, and its users never set a name.

const PERIOD = { start: '2027-03-02T08:00:00Z', end: '2027-03-02T17:00:00Z' };

let server, admin, member, agent, firmPath;

async function signUp() {
  const identifier = `${randomUUID()}@example.com`;
  await server.anonymous.post('/auth/code', { identifier });
  const { token, user } = await server.anonymous.post('/auth/verify', {
    identifier,
    code: server.inbox.getLastCode(identifier),
  });
  return { ...user, ...createApiClient(server.url, token) };
}

async function addMember() {
  const user = await signUp();
  await user.post('/enterprises/join', { inviteCode: (await admin.get(firmPath)).inviteCode });
  return user;
}

function submitRequest(fields = { type: 'expense', items: [{ category: 'meals', amountCents: 1250 }] }) {
  return member.post(`${firmPath}/requests`, { reason: 'Trip', approverIds: [admin.id], ...fields });
}

async function createTicketPath() {
  const ticket = await member.post(`${firmPath}/tickets`, {
    device: 'Printer',
    problem: 'Jams',
    mode: 'remote',
  });
  return `/tickets/${ticket.id}`;
}

beforeAll(async () => {
  server = await startTestServer();
  [admin, agent] = await Promise.all([signUp(), signUp()]);
  firmPath = `/enterprises/${(await admin.post('/enterprises', { name: 'Test Co', industry: 'Retail' })).id}`;
  member = await addMember();
  const { inviteCode } = await agent.post('/enterprises', { name: 'Fix IT', industry: 'IT' });
  await runAdminCommand(server, ['provider', inviteCode, '--credit-limit', '1000']);
});
afterAll(() => server.destroy());

test('health needs no session', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({ status: 'ok' });
});

test.for([
  'members',
  'punches',
  'requests',
  'tasks',
  'events',
  'meetings',
  'tickets',
  'subscription-requests',
  'alerts',
  '/enterprises',
  '/chats',
  '/stations',
  '/market-apps',
])('%s is a paged list', async (name) => {
  const path = name.startsWith('/') ? name : `${firmPath}/${name}`;
  expect(await admin.get(`${path}?limit=200`)).toMatchObject({ items: expect.any(Array), next: null });
});

test('a profile is changed and read', async () => {
  const user = await signUp();
  await user.patch('/me', { name: 'Hélène' });
  expect(await user.get('/me')).toMatchObject({ name: 'Hélène' });
});

test('a password signs in', async () => {
  const password = 'a long enough password';
  await member.put('/me/password', { password });
  expect(
    (await server.anonymous.post('/auth/password', { identifier: member.email, password })).user.id,
  ).toBe(member.id);
});

test.for([
  ['leaving', (user) => user.post(`${firmPath}/leave`), 404],
  ['removal', (user) => admin.delete(`${firmPath}/members/${user.id}`), 404],
  ['deleting the account', (user) => user.delete('/me'), 401],
])('%s ends access', async ([, endAccess, expectedStatus]) => {
  const user = await addMember();
  await endAccess(user);
  expect((await user.send('GET', firmPath)).status).toBe(expectedStatus);
});

test.for([
  ['PATCH', '', { geofence: { lat: 45.76, lng: 4.84, radiusM: 200 }, workStart: '09:00', workEnd: '18:00' }],
  ['PUT', '/calendar/2027-03-29', { working: false }],
  [
    'POST',
    '/punches',
    { kind: 'in', lat: 45.76, lng: 4.84 },
    { workDay: '2027-03-01', lateMin: 0, earlyMin: 0 },
  ],
  ['POST', '/tasks', { title: 'Order paper' }, { status: 'todo' }],
])('%s /enterprises/:id%s answers with the record', async ([method, path, body, addedFields]) => {
  expect((await admin.send(method, firmPath + path, body)).body).toMatchObject({ ...body, ...addedFields });
});

test('a member is found by a new title', async () => {
  await admin.patch(`${firmPath}/members/${member.id}`, {
    role: 'member',
    departmentId: null,
    title: 'Buyer',
  });
  expect((await admin.get(`${firmPath}/members?q=buyer`)).items).toMatchObject([
    { userId: member.id, name: '' },
  ]);
});

test('a dry run reads a staff file', async () => {
  const { items } = await admin.uploadFile(
    'staff.csv',
    'name,email\nZoé,zoe@example.com',
    `${firmPath}/members/import?dryRun=true`,
  );
  expect(items).toMatchObject([
    { name: 'Zoé', email: 'zoe@example.com', phone: null, department: null, title: null },
  ]);
});

test.for([
  ['leave', { days: 1 }],
  ['overtime', { hours: 9 }],
])('%s needs no subtype', async ([type, duration]) => {
  const { id } = await submitRequest({ type, ...PERIOD });
  expect(await member.get(`/requests/${id}`)).toMatchObject({
    ...duration,
    steps: [{ approverId: admin.id }],
  });
});

test.for([
  ['approve', 'approved'],
  ['reject', 'rejected', { comment: 'No receipt' }],
  ['withdraw', 'withdrawn'],
])('%s makes a request %s', async ([action, status, body]) => {
  const { id } = await submitRequest();
  const user = action === 'withdraw' ? member : admin;
  expect(await user.post(`/requests/${id}/${action}`, body)).toMatchObject({ status });
});

test.for([
  ['requests', () => submitRequest()],
  [
    'events',
    () => member.post(`${firmPath}/events`, { title: 'Review', ...PERIOD, attendeeIds: [admin.id] }),
  ],
])('%s open a chat of their people', async ([resource, createSource]) => {
  const { memberIds } = await member.post(`/${resource}/${(await createSource()).id}/chat`);
  expect(new Set(memberIds)).toEqual(new Set([admin.id, member.id]));
});

test.for([
  ['tasks', {}],
  ['events', PERIOD],
  ['meetings', { start: PERIOD.start, durationMin: 30, mode: 'video' }],
])('one of the %s is read by its id', async ([resource, fields]) => {
  const { id } = await member.post(`${firmPath}/${resource}`, { title: 'Review', ...fields });
  expect(await member.get(`/${resource}/${id}`)).toMatchObject({ id, title: 'Review' });
});

test('a meeting is joined and left without a socket', async () => {
  const input = {
    title: 'Sync',
    start: '2027-03-01T08:00:00Z',
    durationMin: 30,
    inviteeIds: [admin.id],
    mode: 'voice',
  };
  const { id } = await member.post(`${firmPath}/meetings`, input);
  expect((await member.post(`/meetings/${id}/join`)).status).toBe('live');
  expect((await member.post(`/meetings/${id}/leave`)).status).toBe('ended');
});

test.for(['direct', 'group'])('a message in a %s chat is delivered, found and read', async (kind) => {
  const { id: chatId } = await member.post('/chats', {
    kind,
    enterpriseId: firmPath.split('/')[2],
    memberIds: [admin.id],
  });
  const [sender, reader] = await Promise.all([member.openSocket(), admin.openSocket()]);
  await sender.sendFrame('message.send', { chatId, clientId: '1', body: 'Bonjour' });
  const { id: messageId } = await reader.waitForEvent('message.new');
  await reader.sendFrame('message.read', { chatId, messageId });
  expect((await member.get(`/chats/${chatId}/messages?q=bonjour`)).items).toMatchObject([
    { id: messageId, readBy: [admin.id] },
  ]);
});

test('a ticket goes through escrow and a dispute', async () => {
  const path = await createTicketPath();
  await agent.post(`${path}/quote`, { quoteCents: 12_000 });
  await member.post(`${path}/pay`, { quoteCents: 12_000 });
  await agent.post(`${path}/start`);
  await agent.post(`${path}/finish`);
  await member.post(`${path}/dispute`, { reason: 'It still jams' });
  await member.post(`${path}/confirm`);
  expect(await member.get(path)).toMatchObject({ status: 'closed', paymentStatus: 'released' });
  expect(await admin.get(`${firmPath}/account`)).toEqual({
    balanceCents: -12_000,
    heldCents: 0,
    creditLimitCents: 100_000,
  });
});

test('a ticket is cancelled without a reason', async () => {
  expect(await member.post(`${await createTicketPath()}/cancel`)).toMatchObject({ status: 'cancelled' });
});

test.for([
  ['plain', { device: 'NAS', level: 'warn', text: 'Disk full' }, 'Disk full'],
  ['alertmanager', { alerts: [{ status: 'firing', labels: { alertname: 'HostDown' } }] }, 'HostDown'],
  ['uptime-kuma', { msg: 'Testing' }, 'Testing'],
])('the %s hook raises an alert', async ([source, body, text]) => {
  const { token } = await admin.post(`${firmPath}/alert-token`);
  await createApiClient(server.url, token).post(`/alert-hooks/${source}`, body);
  expect((await admin.get(`${firmPath}/alerts`)).items).toContainEqual(expect.objectContaining({ text }));
});

test('an app is requested', async () => {
  const {
    items: [app],
  } = await member.get('/market-apps');
  expect(
    await member.post(`${firmPath}/subscription-requests`, { appId: app.id, reason: 'Invoices' }),
  ).toMatchObject({ status: 'pending' });
});

test('a scanned code asks for friendship', async () => {
  const { payload } = await agent.post('/me/qr', { nonce: randomUUID() });
  expect(await member.post('/friends/scan', { payload })).toMatchObject({
    friendId: agent.id,
    status: 'pending',
  });
});

test('a file is uploaded and downloaded', async () => {
  const { id } = await member.uploadFile('note.txt', 'A note');
  expect(String(await member.get(`/files/${id}`))).toBe('A note');
});
