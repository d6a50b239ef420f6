import { expect } from 'vitest';
import {
  createGroup,
  fillChat,
  getUnreadCount,
  markRead,
  sendMessage,
} from '../../../../server/test/chatFixtures.js';
import { POLL_OPTIONS, test } from '../../../test/messengerFixtures';
import { hasOlderMessages, selectMessages } from './conversationState';

const listSequences = ({ store }) => selectMessages(store.getState()).map(({ sequence }) => sequence);
const buildRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

test('has message 10, misses 11 and 12, gets 13 live: shows all in order', async ({
  server,
  device,
  bob,
  chat,
}) => {
  await fillChat(server, bob, chat, 10);
  const conversation = await device.openChat(chat);
  device.shouldDropFrame = ({ data }) => [11, 12].includes(data.sequence);
  await fillChat(server, bob, chat, 3);
  await expect.poll(() => listSequences(conversation), POLL_OPTIONS).toEqual(buildRange(1, 13));
});

test('a live message does not move the resync cursor', async ({ device, bob, chat }) => {
  const conversation = await device.openChat(chat);
  await sendMessage(bob, chat, 'Hello');
  await expect.poll(() => listSequences(conversation), POLL_OPTIONS).toEqual([1]);
  expect(conversation.store.getState().cursor.afterSequence).toBe(0);
});

test('a catch-up covers reads, edits, deletions and membership', async ({
  server,
  firm,
  device,
  alice,
  bob,
}) => {
  const group = await createGroup(firm, alice, [bob, firm.admin]);
  const [first, second] = await fillChat(server, alice, group, 2);
  const { store } = await device.openChat(group);
  device.goOffline();
  await alice.patch(`/messages/${first.id}`, { body: 'Edited' });
  await alice.delete(`/messages/${second.id}`);
  await markRead(bob, second);
  await firm.admin.post(`/chats/${group.id}/leave`);
  await device.goOnline();
  await expect.poll(store.getState, POLL_OPTIONS).toMatchObject({
    latestMessages: [{ body: 'Edited' }, { body: '', deletedAt: expect.any(String) }],
    chat: { members: [{ userId: alice.id }, { userId: bob.id, readSequence: 2 }] },
  });
});

test('after a long absence the window restarts at the latest page', async ({ server, device, bob, chat }) => {
  await fillChat(server, bob, chat, 5);
  const conversation = await device.openChat(chat);
  device.goOffline();
  await fillChat(server, bob, chat, 295);
  await device.goOnline();
  await expect.poll(() => listSequences(conversation), POLL_OPTIONS).toEqual(buildRange(251, 300));
});

test('paging to the first message and back keeps a bounded window', async ({ server, device, bob, chat }) => {
  await fillChat(server, bob, chat, 500);
  const conversation = await device.openChat(chat);
  while (hasOlderMessages(conversation.store.getState())) await conversation.loadOlder();
  expect(listSequences(conversation)).toEqual(buildRange(1, 200));
  while (conversation.store.getState().olderWindow) await conversation.loadNewer();
  expect(listSequences(conversation)).toEqual(buildRange(301, 500));
});

test('a message shown offline is reported as read on reconnect', async ({ device, alice, bob, chat }) => {
  const message = await sendMessage(bob, chat, 'Hello');
  const conversation = await device.openChat(chat);
  device.goOffline();
  conversation.markShown(message);
  await device.goOnline();
  await expect.poll(() => getUnreadCount(alice, chat), POLL_OPTIONS).toBe(0);
});

test('removal from a group clears its messages from the device', async ({ firm, device, alice, bob }) => {
  const group = await createGroup(firm, bob, [alice]);
  await sendMessage(bob, group, 'Hello');
  const { store } = await device.openChat(group);
  await bob.delete(`/chats/${group.id}/members/${alice.id}`);
  await expect
    .poll(store.getState, POLL_OPTIONS)
    .toMatchObject({ latestMessages: [], error: { status: 404 } });
});
