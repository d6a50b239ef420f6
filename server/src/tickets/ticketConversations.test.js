import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';

test('the customer and the agent open the same chat', async ({ alice, agent, createTicket }) => {
  const path = await createTicket('quoted');
  const chat = await alice.post(`${path}/chat`);
  expect(chat.memberIds.toSorted()).toEqual([alice.id, agent.id].toSorted());
  expect(await agent.post(`${path}/chat`)).toMatchObject({ id: chat.id });
});

test('reassigning replaces the agent in the chat', async ({ alice, provider, agent, createTicket }) => {
  const path = await createTicket('quoted');
  const messagesPath = `/chats/${(await alice.post(`${path}/chat`)).id}/messages`;
  await provider.admin.post(`${path}/assign`, { agentId: provider.admin.id });
  expect((await agent.send('GET', messagesPath)).status).toBe(404);
  expect((await provider.admin.send('GET', messagesPath)).status).toBe(200);
});

test("a leaver loses a closed ticket's chat", async ({ firm, alice, createTicket }) => {
  const chat = await alice.post(`${await createTicket('closed')}/chat`);
  await alice.post(`${firm.path}/leave`);
  await expect(alice.get(`/chats/${chat.id}/messages`)).rejects.toMatchObject({ status: 404 });
});

test('both sides reach one remote session, which is logged once', async ({ alice, agent, createTicket }) => {
  const path = await createTicket('in_service');
  const meeting = await agent.post(`${path}/remote-session`);
  expect(await alice.post(`${path}/remote-session`)).toMatchObject({
    id: meeting.id,
    status: 'live',
    inviteeIds: [alice.id],
  });
  const { log } = await alice.get(path);
  expect(log.filter((entry) => entry.event === 'remoteSessionStarted')).toMatchObject([
    { actor: agent.name },
  ]);
});

test('a remote session needs a ticket in service', async ({ agent, createTicket }) => {
  await expect(agent.post(`${await createTicket('paid')}/remote-session`)).rejects.toMatchObject({
    status: 409,
  });
});

test('finishing ends the remote session', async ({ agent, createTicket }) => {
  const path = await createTicket('in_service');
  const meeting = await agent.post(`${path}/remote-session`);
  await agent.post(`${path}/finish`);
  expect(await agent.get(`/meetings/${meeting.id}`)).toMatchObject({ status: 'ended' });
});

test('the two sides of a ticket are visible to each other only', async ({
  server,
  alice,
  bob,
  agent,
  createTicket,
}) => {
  await createTicket('quoted');
  const isVisible = (user, other) =>
    server.context.hooks.emit('user.isVisible', { user, userId: other.id }).includes(true);
  expect([isVisible(alice, agent), isVisible(agent, alice)]).toEqual([true, true]);
  expect([isVisible(bob, agent), isVisible(agent, bob)]).toEqual([false, false]);
});
