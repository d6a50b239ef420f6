import { expect } from 'vitest';
import {
  createDirectChat,
  createGroup,
  fillChat,
  getUnreadCount,
  listMessages,
  markRead,
  sendMessage,
} from '../../test/chatFixtures.js';
import { test } from '../../test/fixtures.js';

test('the sender is told who has read a message', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  const socket = await alice.openSocket();
  const message = await sendMessage(alice, chat, 'Hello');
  await markRead(bob, message);
  expect(await socket.waitForEvent('message.read')).toMatchObject({ messageId: message.id, userId: bob.id });
  expect(await listMessages(alice, chat)).toMatchObject([{ readBy: [bob.id], unreadCount: 0 }]);
});

test('group of 5: one reads, an unread one leaves, a newcomer joins', async ({ firm, alice, bob }) => {
  const [carol, dan, eve] = await Promise.all(['Carol', 'Dan', 'Eve'].map((name) => firm.addMember(name)));
  const group = await createGroup(firm, alice, [bob, carol, dan, firm.admin]);
  const message = await sendMessage(alice, group, 'Hello');
  const counts = [message.unreadCount];
  const recordCount = async () => counts.push((await listMessages(alice, group))[0].unreadCount);
  await markRead(bob, message);
  await recordCount();
  await carol.post(`/chats/${group.id}/leave`);
  await recordCount();
  await alice.post(`/chats/${group.id}/members`, { memberIds: [eve.id] });
  await recordCount();
  expect(counts).toEqual([4, 3, 2, 2]);
});

test('sending a message does not mark earlier ones as read', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await sendMessage(alice, chat, 'Question');
  await sendMessage(bob, chat, 'Queued earlier');
  expect([await getUnreadCount(alice, chat), await getUnreadCount(bob, chat)]).toEqual([1, 1]);
});

test('own and deleted messages are never unread', async ({ server, firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  const [first, second] = await fillChat(server, alice, chat, 3);
  await sendMessage(bob, chat, 'Mine');
  await alice.delete(`/messages/${second.id}`);
  expect(await getUnreadCount(bob, chat)).toBe(2);
  await markRead(bob, first);
  expect(await getUnreadCount(bob, chat)).toBe(1);
});

test('a read cursor never moves back', async ({ server, firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  const [first, second] = await fillChat(server, alice, chat, 2);
  await markRead(bob, second);
  await markRead(bob, first);
  expect(await getUnreadCount(bob, chat)).toBe(0);
});

test('a message of another chat cannot move a read cursor', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  const message = await sendMessage(alice, await createGroup(firm, alice, [bob]), 'Hello');
  expect(await markRead(bob, { id: message.id, chatId: chat.id })).toMatchObject({ data: { status: 404 } });
});
