import { expect } from 'vitest';
import { createDirectChat, createGroup, listMessages, sendMessage } from '../../test/chatFixtures.js';
import { test } from '../../test/fixtures.js';

async function listTitles(user, query = '') {
  return (await user.get(`/chats?${query}`)).items.map(({ title }) => title);
}

function openRequestChat(server, firm, members) {
  const { services, write } = server.context;
  const source = { sourceType: 'request', sourceId: 'r1', title: 'Alice Moreau', path: '/requests/r1' };
  const memberIds = members.map(({ id }) => id);
  return write(() =>
    services.chats.openSourceChat({ ...source, enterpriseId: firm.id, ownerId: memberIds[0], memberIds }),
  );
}

test('a pair has one direct chat, even when both open it at once', async ({ firm, alice, bob }) => {
  const [first, second] = await Promise.all([
    createDirectChat(firm, alice, bob),
    createDirectChat(firm, bob, alice),
  ]);
  expect(second.id).toBe(first.id);
  expect([first.title, second.title]).toEqual([bob.name, alice.name]);
});

test('a chat cannot include someone outside the enterprise', async ({ firm, alice, outsider }) => {
  await expect(createDirectChat(firm, alice, outsider)).rejects.toMatchObject({ status: 422 });
  await expect(createDirectChat(firm, outsider, alice)).rejects.toMatchObject({ status: 404 });
});

test('an admin cannot see a chat of others', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  for (const suffix of ['', '/messages', '/messages?q=a', '/changes']) {
    await expect(firm.admin.get(`/chats/${chat.id}${suffix}`)).rejects.toMatchObject({ status: 404 });
  }
  await expect(sendMessage(firm.admin, chat, 'Hello')).rejects.toMatchObject({ status: 404 });
});

test('the list pages through pinned chats first, then by latest message', async ({
  server,
  firm,
  alice,
  bob,
}) => {
  const pinned = await createGroup(firm, alice, [bob], 'Pinned');
  const active = await createGroup(firm, alice, [bob], 'Active');
  await createGroup(firm, alice, [bob], 'Idle');
  await alice.patch(`/chats/${pinned.id}/settings`, { isPinned: true });
  await server.advanceTime(1000);
  await sendMessage(bob, active, 'Hello');
  const { next } = await alice.get('/chats?limit=2');
  expect(await listTitles(alice, 'limit=2')).toEqual(['Pinned', 'Active']);
  expect(await listTitles(alice, `cursor=${next}`)).toEqual(['Idle']);
});

test('the list filters by kind, unread state and title', async ({ firm, alice, bob }) => {
  await createGroup(firm, alice, [bob], 'Équipe d’Hélène');
  await sendMessage(bob, await createDirectChat(firm, alice, bob), 'Hello');
  expect(await listTitles(alice, 'filter=group')).toEqual(['Équipe d’Hélène']);
  expect(await listTitles(alice, 'filter=unread')).toEqual([bob.name]);
  expect(await listTitles(alice, 'q=helene')).toEqual(['Équipe d’Hélène']);
});

test('a muted chat is left out of the total unread count', async ({ firm, alice, bob }) => {
  const group = await createGroup(firm, alice, [bob]);
  await sendMessage(bob, group, 'One');
  await sendMessage(bob, await createDirectChat(firm, alice, bob), 'Two');
  await alice.patch(`/chats/${group.id}/settings`, { isMuted: true });
  expect(await alice.get('/chats/unread-count')).toEqual({ unreadCount: 1 });
});

test('only the owner renames, adds and removes', async ({ firm, alice, bob }) => {
  const path = `/chats/${(await createGroup(firm, alice, [bob])).id}`;
  const refusal = { status: 403, code: 'groupOwnerOnly' };
  await expect(bob.patch(path, { title: 'Mine' })).rejects.toMatchObject(refusal);
  await expect(bob.post(`${path}/members`, { memberIds: [firm.admin.id] })).rejects.toMatchObject(refusal);
  await expect(bob.delete(`${path}/members/${alice.id}`)).rejects.toMatchObject(refusal);
  expect(await alice.patch(path, { title: 'Launch' })).toMatchObject({ title: 'Launch' });
});

test('a group gets a new owner when its owner leaves', async ({ firm, alice, bob }) => {
  const group = await createGroup(firm, alice, [bob]);
  await alice.post(`/chats/${group.id}/leave`);
  expect(await bob.get(`/chats/${group.id}`)).toMatchObject({ ownerId: bob.id, memberIds: [bob.id] });
});

test('a group cannot grow past 500 members', async ({ firm, alice, bob }) => {
  const group = await createGroup(firm, alice, [bob]);
  const memberIds = Array.from({ length: 499 }, (_, index) => `user-${index}`);
  await expect(alice.post(`/chats/${group.id}/members`, { memberIds })).rejects.toMatchObject({
    code: 'groupFull',
  });
});

test('a newcomer sees nothing from before joining', async ({ firm, alice, bob }) => {
  const group = await createGroup(firm, alice, [firm.admin]);
  const earlier = await sendMessage(alice, group, 'Confidential');
  await alice.post(`/chats/${group.id}/members`, { memberIds: [bob.id] });
  const chats = await bob.get('/chats');
  const socket = await bob.openSocket();
  await sendMessage(alice, group, 'Welcome', { replyToId: earlier.id });
  const received = [await socket.listEvents('message.new'), await listMessages(bob, group)];
  expect(received).toMatchObject([[{ body: 'Welcome' }], [{ body: 'Welcome' }]]);
  expect(JSON.stringify([chats, received, await bob.get('/messages?q=confidential')])).not.toContain(
    'Confidential',
  );
});

test.for([
  ['the group', ({ group, bob }) => `/chats/${group.id}/members/${bob.id}`],
  ['the enterprise', ({ firm, bob }) => `${firm.path}/members/${bob.id}`],
])(
  'someone removed from %s gets nothing more on an open socket',
  async ([, getPath], { firm, alice, bob }) => {
    const group = await createGroup(firm, firm.admin, [alice, bob]);
    const socket = await bob.openSocket();
    await firm.admin.delete(getPath({ firm, group, bob }));
    await socket.sendFrame('ping');
    socket.frames.length = 0;
    const message = await sendMessage(alice, group, 'After');
    await alice.patch(`/messages/${message.id}`, { body: 'Edited' });
    await firm.admin.patch(`/chats/${group.id}`, { title: 'Renamed' });
    await socket.sendFrame('message.send', { chatId: group.id, clientId: 'c1', body: 'Hello' });
    expect(socket.frames).toMatchObject([{ type: 'error', data: { status: 404 } }]);
  },
);

test('a direct chat becomes read-only when the other person leaves the enterprise', async ({
  firm,
  alice,
  bob,
}) => {
  const chat = await createDirectChat(firm, alice, bob);
  await sendMessage(bob, chat, 'Goodbye');
  await bob.post(`${firm.path}/leave`);
  expect(await listMessages(alice, chat)).toMatchObject([{ body: 'Goodbye', senderName: bob.name }]);
  await expect(sendMessage(alice, chat, 'Wait')).rejects.toMatchObject({ status: 403, code: 'chatClosed' });
});

test('opening the chat of a source again does not bring a leaver back', async ({
  server,
  firm,
  alice,
  bob,
}) => {
  const chatId = await openRequestChat(server, firm, [alice, bob]);
  await bob.post(`${firm.path}/leave`);
  expect(await openRequestChat(server, firm, [alice, bob])).toBe(chatId);
  expect(await alice.get(`/chats/${chatId}`)).toMatchObject({
    memberIds: [alice.id],
    sourcePath: '/requests/r1',
  });
});

test('the members of the chat of a source cannot be changed by hand', async ({
  server,
  firm,
  alice,
  bob,
}) => {
  const chatId = await openRequestChat(server, firm, [alice, bob]);
  await expect(alice.delete(`/chats/${chatId}/members/${bob.id}`)).rejects.toMatchObject({
    code: 'chatFollowsSource',
  });
});

test('friends chat without an enterprise, until the friendship ends', async ({ alice, outsider }) => {
  const input = { kind: 'direct', memberIds: [outsider.id] };
  await expect(alice.post('/chats', input)).rejects.toMatchObject({ code: 'chatNeedsFriend' });
  const { payload } = await alice.post('/me/qr', { nonce: crypto.randomUUID() });
  await outsider.post('/friends/scan', { payload });
  await alice.post(`/friends/${outsider.id}/accept`);
  const chat = await alice.post('/chats', input);
  const message = await sendMessage(outsider, chat, 'Hello');
  await alice.delete(`/friends/${outsider.id}`);
  await expect(outsider.patch(`/messages/${message.id}`, { body: 'Hi' })).rejects.toMatchObject({
    code: 'chatClosed',
  });
  await expect(sendMessage(outsider, chat, 'Hello again')).rejects.toMatchObject({ code: 'chatClosed' });
});

test("someone who joins a ticket's chat sees its earlier messages", async ({ server, alice, outsider }) => {
  const { services, write } = server.context;
  const source = { sourceType: 'ticket', sourceId: 't1', enterpriseId: null, title: 'Printer' };
  const chat = { id: await write(() => services.chats.openSourceChat({ ...source, memberIds: [alice.id] })) };
  await sendMessage(alice, chat, 'It jams');
  await write(() => services.chats.syncSourceChat({ ...source, memberIds: [alice.id, outsider.id] }));
  expect(await listMessages(outsider, chat)).toMatchObject([{ body: 'It jams' }]);
});
