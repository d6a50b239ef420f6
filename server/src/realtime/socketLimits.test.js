import { once } from 'node:events';
import { CLOSE_AUTH_TIMEOUT, CLOSE_UNAUTHENTICATED, SOCKET_PATH } from '@daybench/rules/socketProtocol';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../../test/fixtures.js';

const CLOSE_MESSAGE_TOO_BIG = 1009;

test('a socket that does not authenticate is closed', async ({ server }) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  await once(socket, 'open');
  vi.advanceTimersByTime(5000).useRealTimers();
  expect((await once(socket, 'close'))[0]).toBe(CLOSE_AUTH_TIMEOUT);
});

test('a socket whose session ends is closed', async ({ server, alice }) => {
  const { closeCode } = await alice.openSocket();
  await server.context.write(() => server.context.services.sessions.endSessions(alice.id));
  expect(await closeCode).toBe(CLOSE_UNAUTHENTICATED);
});

test('a socket that sends a frame over 256 KB is closed', async ({ alice }) => {
  const { socket, closeCode } = await alice.openSocket();
  socket.send('a'.repeat(256 * 1024 + 1));
  expect(await closeCode).toBe(CLOSE_MESSAGE_TOO_BIG);
});

test('a socket that reads too slowly is closed', async ({ server, alice }) => {
  const { realtime } = server.context;
  const { socket } = await alice.openSocket();
  socket.pause();
  const megabyteOfText = 'a'.repeat(1024 * 1024);
  for (let count = 0; count < 12; count += 1) realtime.sendEvent([alice.id], 'message.new', megabyteOfText);
  await expect.poll(() => [...realtime.getConnections(alice.id)]).toEqual([]);
});

test('frames past the rate limit are refused with 429', async ({ alice }) => {
  const { sendFrame } = await alice.openSocket();
  const replies = await Promise.all(Array.from({ length: 5001 }, () => sendFrame('ping')));
  expect(replies.at(-1)).toMatchObject({ type: 'error', data: { status: 429 } });
});
