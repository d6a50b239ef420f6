import { MINUTE_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { createDirectChat, createGroup, markRead, sendMessage } from '../../test/chatFixtures.js';
import { test as baseTest } from '../../test/fixtures.js';

const test = baseTest.extend({
  chat: async ({ firm, alice, bob }, provide) => provide(await createDirectChat(firm, alice, bob)),
});

function recordMissedCall(server, user) {
  const { services, write } = server.context;
  const path = '/meetings/m1';
  return write(() => {
    services.notifications.notifyUsers({ userIds: [user.id], type: 'meeting.missed', path });
    services.digests.recordMissedCall({ userId: user.id, callerName: 'Ada Admin', path });
  });
}

async function listMailAfter(server, minuteCount, user) {
  await server.advanceTime(minuteCount * MINUTE_MS);
  return server.listMail(user);
}

test('one mail lists the messages, mentions and calls unseen after 10 minutes', async ({
  server,
  firm,
  alice,
  bob,
  chat,
}) => {
  await sendMessage(alice, chat, 'Confidential');
  await sendMessage(alice, chat, 'Confidential');
  await sendMessage(alice, await createGroup(firm, alice, [bob]), '@Bob Petit', { mentionIds: [bob.id] });
  await recordMissedCall(server, bob);
  expect(await listMailAfter(server, 9, bob)).toEqual([]);
  const [{ text }] = await listMailAfter(server, 1, bob);
  expect(text).toContain(
    `2 unread messages from Alice Moreau\nhttp://daybench.example/chats/${chat.id}?enterprise=`,
  );
  expect(text).toContain('1 message mentions you in Showroom');
  expect(text).toContain('Missed call from Ada Admin');
  expect(text).not.toContain('Confidential');
  expect(await listMailAfter(server, 60, bob)).toHaveLength(1);
});

test('what has been seen is not mailed', async ({ server, alice, bob, chat }) => {
  await markRead(bob, await sendMessage(alice, chat, 'Hello'));
  await recordMissedCall(server, bob);
  await server.context.write(() => server.context.services.notifications.markAllRead(bob));
  expect(await listMailAfter(server, 10, bob)).toEqual([]);
});

test('a later message waits its own 10 minutes', async ({ server, alice, bob, chat }) => {
  await markRead(bob, await sendMessage(alice, chat, 'Seen'));
  await server.advanceTime(8 * MINUTE_MS);
  await sendMessage(alice, chat, 'Unseen');
  expect(await listMailAfter(server, 9, bob)).toEqual([]);
  expect(await listMailAfter(server, 1, bob)).toHaveLength(1);
});

test("a message is in one digest only, in the reader's language", async ({ server, alice, bob, chat }) => {
  await bob.patch('/me', { locale: 'zh-Hans' });
  await sendMessage(alice, chat, 'One');
  await server.advanceTime(10 * MINUTE_MS);
  await sendMessage(alice, chat, 'Two');
  const expectedMail = { subject: 'Alice Moreau 发来 1 条未读消息' };
  expect(await listMailAfter(server, 10, bob)).toMatchObject([expectedMail, expectedMail]);
});

test('muted chats and group messages without a mention are not mailed', async ({
  server,
  firm,
  alice,
  bob,
  chat,
}) => {
  await bob.patch(`/chats/${chat.id}/settings`, { isMuted: true });
  await sendMessage(alice, chat, 'Hello');
  await sendMessage(alice, await createGroup(firm, alice, [bob]), 'Hello all');
  expect(await listMailAfter(server, 10, bob)).toEqual([]);
});
