import { expect, vi } from 'vitest';
import { createGroup, listMessages } from '../../../../server/test/chatFixtures.js';
import { POLL_OPTIONS, test } from '../../../test/messengerFixtures';

async function listBodies(user, chat) {
  return (await listMessages(user, chat)).map(({ body }) => body).reverse();
}

test('time offline uses up no tries', async ({ device, chat }) => {
  device.goOffline();
  device.sendText(chat, 'Hello');
  await vi.waitUntil(() => device.checkOnline.mock.calls.length > 10, POLL_OPTIONS);
  expect(device.getQueuedEntries()).toMatchObject([{ failureCount: 0, isFailed: false }]);
});

test('a message fails after three tries', async ({ server, device, chat }) => {
  await server.stop();
  const sendFrame = vi.spyOn(device.realtime, 'send');
  device.sendText(chat, 'Hello');
  await expect.poll(device.getQueuedEntries, POLL_OPTIONS).toMatchObject([{ isFailed: true }]);
  expect(sendFrame).toHaveBeenCalledTimes(3);
});

test('failed messages are sent in order on reconnect', async ({ server, device, bob, chat }) => {
  await server.stop();
  device.sendText(chat, 'One');
  device.sendText(chat, 'Two');
  await expect
    .poll(device.getQueuedEntries, POLL_OPTIONS)
    .toMatchObject([{ isFailed: true }, { isFailed: true }]);
  await server.start();
  await expect.poll(() => listBodies(bob, chat), POLL_OPTIONS).toEqual(['One', 'Two']);
});

test('the queue keeps its order through a restart of the app', async ({ device, bob, chat }) => {
  device.goOffline();
  device.sendText(chat, 'One');
  device.sendText(chat, 'Two');
  await device.restartApp();
  device.sendText(chat, 'Three');
  await expect.poll(() => listBodies(bob, chat), POLL_OPTIONS).toEqual(['One', 'Two', 'Three']);
});

test('a refused message keeps its reason and does not block the next', async ({ device, bob, chat }) => {
  device.sendText(chat, 'a'.repeat(10_001));
  device.sendText(chat, 'Short');
  await expect
    .poll(device.getQueuedEntries, POLL_OPTIONS)
    .toMatchObject([{ isFailed: true, refusalMessage: expect.any(String) }]);
  expect(await listBodies(bob, chat)).toEqual(['Short']);
});

test('a message for a chat that the user has left is dropped and reported', async ({
  firm,
  device,
  alice,
  bob,
}) => {
  const group = await createGroup(firm, bob, [alice]);
  await bob.delete(`/chats/${group.id}/members/${alice.id}`);
  device.sendText(group, 'Hello');
  await expect.poll(device.getQueuedEntries, POLL_OPTIONS).toEqual([]);
  expect(device.onChatLost).toHaveBeenCalledOnce();
});

test('a message that is deleted while its file uploads is not sent', async ({ device, alice, bob, chat }) => {
  function upload() {
    device.queue.removeEntry(device.getQueuedEntries()[0]);
    return alice.uploadFile('salaries.csv', 'name,salary');
  }
  device.queue.enqueueMessage({ chatId: chat.id, clientId: 'file', body: '', localFile: { upload } });
  device.sendText(chat, 'Next');
  await expect.poll(device.getQueuedEntries, POLL_OPTIONS).toEqual([]);
  expect(await listBodies(bob, chat)).toEqual(['Next']);
});
