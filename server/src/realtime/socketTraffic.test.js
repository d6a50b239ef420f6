import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { createDirectChat } from '../../test/chatFixtures.js';
import { test } from '../../test/fixtures.js';

const CLOSE_ABNORMAL = 1006;

test('an open socket sends under the name that its user has just saved', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  const { sendFrame } = await alice.openSocket();
  await sendFrame('ping');
  await alice.patch('/me', { name: 'Alice Martin' });
  const reply = await sendFrame('message.send', { chatId: chat.id, clientId: 'first', body: 'Hello' });
  expect(reply.data.senderName).toBe('Alice Martin');
});

test('a socket that has not answered a ping by the next one is closed', async ({ alice }) => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const { socket } = await alice.openSocket();
  vi.advanceTimersByTime(60_000).useRealTimers();
  expect((await once(socket, 'close'))[0]).toBe(CLOSE_ABNORMAL);
});
