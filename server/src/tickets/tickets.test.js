import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';
import { QUOTE_CENTS, TICKET_INPUT } from '../../test/ticketSetup.js';

test('an on-site ticket needs an address', async ({ firm, alice }) => {
  const creation = alice.post(`${firm.path}/tickets`, { ...TICKET_INPUT, address: ' ' });
  await expect(creation).rejects.toMatchObject({
    status: 422,
    fields: { address: 'This field is required.' },
  });
});

test.for(['deviceId', 'stationId'])('an unknown %s is refused', async (field, { firm, alice }) => {
  const creation = alice.post(`${firm.path}/tickets`, { ...TICKET_INPUT, [field]: 'unknown' });
  await expect(creation).rejects.toMatchObject({ status: 422, fields: { [field]: expect.any(String) } });
});

test('without a provider, a ticket waits in open', async ({ firm, alice }) => {
  expect(await alice.post(`${firm.path}/tickets`, TICKET_INPUT)).toMatchObject({
    status: 'open',
    paymentStatus: 'unpaid',
  });
  expect(await alice.get('/provider')).toEqual({ provider: null });
});

test("the log is in the reader's language", async ({ alice, createTicket }) => {
  const { log } = await alice.get(await createTicket('quoted'), { 'Accept-Language': 'fr' });
  expect(log.map((entry) => entry.text)).toEqual(['Ticket ouvert', 'Devis de 120,00\u00a0€']);
});

test('a colleague, an outsider and a plain provider member get 404', async ({
  bob,
  outsider,
  provider,
  createTicket,
}) => {
  const path = await createTicket();
  for (const user of [bob, outsider, await provider.addMember('Paul Clerk')]) {
    await expect(user.get(path)).rejects.toMatchObject({ status: 404 });
    await expect(user.post(`${path}/quote`, { quoteCents: 1 })).rejects.toMatchObject({ status: 404 });
  }
});

test('an admin lists all tickets, and a member only their own', async ({ firm, bob, createTicket }) => {
  await createTicket();
  expect((await firm.admin.get(`${firm.path}/tickets`)).items).toHaveLength(1);
  expect((await bob.get(`${firm.path}/tickets`)).items).toEqual([]);
});

test('other agents see a ticket only while it is unassigned', async ({ provider, agent, createTicket }) => {
  const otherAgent = await provider.addAgent('Mei Zhang');
  const path = await createTicket();
  expect(await otherAgent.get(path)).toMatchObject({ viewerRoles: ['candidate'] });
  await agent.post(`${path}/claim`);
  await expect(otherAgent.get(path)).rejects.toMatchObject({ status: 404 });
});

test('of two agents who quote at once, one gets 409', async ({ provider, agent, createTicket }) => {
  const agents = [agent, await provider.addAgent('Mei Zhang')];
  const path = await createTicket();
  const answers = await Promise.all(
    agents.map((user) => user.send('POST', `${path}/quote`, { quoteCents: 100 })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("neither side can take the other's actions", async ({ alice, agent, createTicket }) => {
  const path = await createTicket('quoted');
  await expect(alice.post(`${path}/quote`, { quoteCents: 1 })).rejects.toMatchObject({ status: 403 });
  await expect(agent.post(`${path}/pay`, { quoteCents: QUOTE_CENTS })).rejects.toMatchObject({ status: 403 });
});

test('an agent cannot quote a ticket that they requested', async ({ provider, agent }) => {
  const { id } = await agent.post(`${provider.path}/tickets`, TICKET_INPUT);
  await expect(agent.post(`/tickets/${id}/quote`, { quoteCents: 0 })).rejects.toMatchObject({
    status: 403,
    code: 'bothSides',
  });
});

test('a ticket cannot be assigned to its requester', async ({ provider, agent }) => {
  const { id } = await agent.post(`${provider.path}/tickets`, TICKET_INPUT);
  await expect(provider.admin.post(`/tickets/${id}/assign`, { agentId: agent.id })).rejects.toMatchObject({
    status: 422,
    code: 'bothSides',
  });
});

test('an admin of both sides who quoted cannot pay, even after reassigning', async ({ provider, agent }) => {
  const requester = await provider.addMember('Paul Clerk');
  const { id } = await requester.post(`${provider.path}/tickets`, TICKET_INPUT);
  await provider.admin.post(`/tickets/${id}/quote`, { quoteCents: 500 });
  await provider.admin.post(`/tickets/${id}/assign`, { agentId: agent.id });
  await expect(provider.admin.post(`/tickets/${id}/pay`, { quoteCents: 500 })).rejects.toMatchObject({
    status: 403,
    code: 'bothSides',
  });
});

test("a ticket's photo is readable by its agent, and not by a colleague", async ({
  alice,
  bob,
  agent,
  createTicket,
}) => {
  const file = await alice.uploadFile('error.txt', 'E-42');
  await createTicket('open', { photos: [file.id] });
  expect((await agent.send('GET', `/files/${file.id}`)).status).toBe(200);
  expect((await bob.send('GET', `/files/${file.id}`)).status).toBe(404);
});

test("a work note's photo is readable by the requester, and not by a colleague", async ({
  alice,
  bob,
  agent,
  createTicket,
}) => {
  const file = await agent.uploadFile('roller.txt', 'worn');
  await agent.post(`${await createTicket('quoted')}/notes`, { comment: 'Worn roller', photos: [file.id] });
  expect((await alice.send('GET', `/files/${file.id}`)).status).toBe(200);
  expect((await bob.send('GET', `/files/${file.id}`)).status).toBe(404);
});

test('ticket.updated reaches those who see the ticket, and no colleague', async ({
  alice,
  bob,
  agent,
  createTicket,
}) => {
  const sockets = await Promise.all([alice, agent, bob].map((user) => user.openSocket()));
  await createTicket();
  const eventLists = await Promise.all(sockets.map((socket) => socket.listEvents('ticket.updated')));
  expect(eventLists.map((events) => events.length)).toEqual([1, 1, 0]);
});

test('a closed ticket is rated once', async ({ alice, createTicket }) => {
  const path = await createTicket('closed');
  expect(await alice.post(`${path}/rate`, { rating: 4 })).toMatchObject({ rating: 4 });
  await expect(alice.post(`${path}/rate`, { rating: 1 })).rejects.toMatchObject({ status: 409 });
});

test('a visit shows on both schedules', async ({ server, firm, alice, provider, agent, createTicket }) => {
  const path = await createTicket('paid');
  await agent.post(`${path}/visit`, { start: '2027-03-02T09:00:00Z', durationMin: 120 });
  const range = { start: '2027-03-02T00:00:00.000Z', end: '2027-03-03T00:00:00.000Z' };
  const listEntries = (user, enterpriseId) =>
    server.context.hooks.emit('schedule.list', { user, enterpriseId, ...range }).flat();
  const expectedEntry = { kind: 'visit', end: '2027-03-02T11:00:00.000Z', place: TICKET_INPUT.address, path };
  expect(listEntries(alice, firm.id)).toMatchObject([expectedEntry]);
  expect(listEntries(agent, provider.id)).toMatchObject([expectedEntry]);
});

test('a visit in the past is refused', async ({ agent, createTicket }) => {
  const visit = agent.post(`${await createTicket('quoted')}/visit`, { start: '2027-02-01T09:00:00Z' });
  await expect(visit).rejects.toMatchObject({ status: 422, code: 'visitOutOfRange' });
});
