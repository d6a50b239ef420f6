import { expect } from 'vitest';
import {
  createDirectChat,
  createGroup,
  fillChat,
  listMessages,
  sendMessage,
} from '../../test/chatFixtures.js';
import { test as baseTest } from '../../test/fixtures.js';

const test = baseTest.extend({
  chat: async ({ firm, alice, bob }, provide) => provide(await createDirectChat(firm, alice, bob)),
});

async function sendFile(user, chat, name, content) {
  const file = await user.uploadFile(name, content);
  return sendMessage(user, chat, '', { attachment: { fileId: file.id } });
}

test('a message reaches the other member with the fields of the data model', async ({ alice, bob, chat }) => {
  const [aliceSocket, bobSocket] = await Promise.all([alice.openSocket(), bob.openSocket()]);
  const ack = await aliceSocket.sendFrame('message.send', { chatId: chat.id, clientId: 'c1', body: 'Hello' });
  expect(await bobSocket.waitForEvent('message.new')).toEqual(ack.data);
  expect(ack.data).toMatchObject({
    id: expect.any(String),
    chatId: chat.id,
    senderId: alice.id,
    body: 'Hello',
    imageUrl: null,
    sentAt: '2027-03-01T07:55:00.000Z',
    readBy: [],
  });
});

test('the same clientId again stores and announces nothing new', async ({ alice, bob, chat }) => {
  const socket = await bob.openSocket();
  const first = await sendMessage(alice, chat, 'Hello', { clientId: 'c1' });
  expect(await sendMessage(alice, chat, 'Hello', { clientId: 'c1' })).toEqual(first);
  expect(await socket.listEvents('message.new')).toHaveLength(1);
  expect(await listMessages(bob, chat)).toHaveLength(1);
});

test('a message has 1 to 10,000 characters', async ({ alice, chat }) => {
  const { sendFrame } = await alice.openSocket();
  const sendBody = (body) =>
    sendFrame('message.send', { chatId: chat.id, clientId: `c${body.length}`, body });
  expect(await sendBody('😀'.repeat(10_000))).toMatchObject({ type: 'ack' });
  expect(await sendBody('a'.repeat(10_001))).toMatchObject({ type: 'error', data: { status: 422 } });
  expect(await sendBody(' \n ')).toMatchObject({ type: 'error', data: { status: 422 } });
});

test('a burst of 1,000 frames is stored in order', async ({ alice, chat }) => {
  const { sendFrame } = await alice.openSocket();
  const sequences = Array.from({ length: 1000 }, (_, index) => index + 1);
  const acks = await Promise.all(
    sequences.map((sequence) =>
      sendFrame('message.send', { chatId: chat.id, clientId: `c${sequence}`, body: 'Hi' }),
    ),
  );
  expect(acks.map(({ data }) => data.sequence)).toEqual(sequences);
});

test('history pages from the newest message to the first', async ({ server, alice, chat }) => {
  await fillChat(server, alice, chat, 4);
  const firstPage = await alice.get(`/chats/${chat.id}/messages?limit=2`);
  const lastPage = await alice.get(`/chats/${chat.id}/messages?limit=2&cursor=${firstPage.next}`);
  expect([...firstPage.items, ...lastPage.items].map(({ sequence }) => sequence)).toEqual([4, 3, 2, 1]);
  expect(lastPage.next).toBeNull();
});

test('only the sender edits or deletes a message', async ({ alice, bob, chat }) => {
  const path = `/messages/${(await sendMessage(alice, chat, 'Hello')).id}`;
  await expect(bob.patch(path, { body: 'Changed' })).rejects.toMatchObject({ status: 403 });
  await expect(bob.delete(path)).rejects.toMatchObject({ status: 403 });
});

test('deleting a message removes its text from the replies that quote it', async ({ alice, bob, chat }) => {
  const original = await sendMessage(alice, chat, 'Confidential');
  const reply = await sendMessage(bob, chat, 'Noted', { replyToId: original.id });
  expect(reply.replyTo.body).toBe('Confidential');
  await alice.delete(`/messages/${original.id}`);
  expect(JSON.stringify(await listMessages(bob, chat))).not.toContain('Confidential');
});

test('a reaction counts once per person, and can be removed', async ({ alice, bob, chat }) => {
  const path = `/messages/${(await sendMessage(alice, chat, 'Hello')).id}/reaction`;
  await bob.put(path, { emoji: '👍', isSet: true });
  expect((await bob.put(path, { emoji: '👍', isSet: true })).reactions).toEqual({ '👍': [bob.id] });
  expect((await bob.put(path, { emoji: '👍', isSet: false })).reactions).toEqual({});
});

test('an image has an imageUrl', async ({ alice, chat }) => {
  const message = await sendFile(
    alice,
    chat,
    'dot.gif',
    Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=', 'base64'),
  );
  expect(message.imageUrl).toBe(`/api/v1/files/${message.attachment.id}`);
});

test('a file is readable by members only, until its message is deleted', async ({
  firm,
  alice,
  bob,
  chat,
}) => {
  const message = await sendFile(alice, chat, 'notes.txt', 'Notes');
  const path = `/files/${message.attachment.id}`;
  expect(String(await bob.get(path))).toBe('Notes');
  await expect(firm.admin.get(path)).rejects.toMatchObject({ status: 404 });
  await alice.delete(`/messages/${message.id}`);
  await expect(bob.get(path)).rejects.toMatchObject({ status: 404 });
});

test('forwarding shares the file with the other chat', async ({ firm, alice, bob, chat }) => {
  const original = await sendFile(alice, chat, 'notes.txt', 'Notes');
  const group = await createGroup(firm, bob, [firm.admin]);
  const copy = await sendMessage(bob, group, '', { forwardedId: original.id });
  expect(String(await firm.admin.get(`/files/${copy.attachment.id}`))).toBe('Notes');
});

test.for(['forwardedId', 'replyToId'])(
  '%s cannot name a hidden message',
  async (field, { firm, alice, chat }) => {
    const hidden = await sendMessage(alice, chat, 'Confidential');
    const group = await createGroup(firm, firm.admin, [alice]);
    await expect(sendMessage(firm.admin, group, 'Look', { [field]: hidden.id })).rejects.toMatchObject({
      status: 422,
    });
    expect(await listMessages(alice, group)).toEqual([]);
  },
);
