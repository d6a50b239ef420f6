import { EventEmitter, once } from 'node:events';
import { request as createRequest } from 'node:http';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createUnauthenticatedSocketGuard } from '../../src/realtime/unauthenticatedSockets.js';
import { test } from '../fixtures.js';
import { openSocketClient } from '../socketClient.js';

const CLOSE_ABNORMAL = 1006;

/** Sends `count` POSTs whose bodies never arrive, and resolves with the status of the first answer. */
async function sendStalledRequests(url, count, headers) {
  const requests = Array.from({ length: count }, () => createRequest(url, { method: 'POST', headers }));
  // Destroying a request that has no answer yet emits an error.
  for (const request of requests) request.on('error', () => {}).flushHeaders();
  const [response] = await Promise.race(requests.map((request) => once(request, 'response')));
  for (const request of requests) request.destroy();
  return response.statusCode;
}

test.for([
  ['an 11th concurrent upload', '/files', 'multipart/form-data; boundary=a', 1000, 11, 429],
  ['over 24 MB of partial JSON from one address', '/enterprises', 'application/json', 256 * 1024, 97, 429],
  ['a file over 20 MB', '/files', 'multipart/form-data; boundary=a', 1e9, 1, 413],
  ['JSON over 256 KB', '/enterprises', 'application/json', 256 * 1024 + 1, 1, 413],
  ['an alert hook without the alert token', '/alert-hooks/plain', 'application/json', 1e6, 1, 401],
])(
  '%s is refused before its body is read',
  async ([, path, contentType, byteCount, count, expectedStatus], { server, alice }) => {
    const headers = {
      Authorization: `Bearer ${alice.token}`,
      'Content-Type': contentType,
      'Content-Length': byteCount,
    };
    expect(await sendStalledRequests(server.url + API_PREFIX + path, count, headers)).toBe(expectedStatus);
  },
);

test.for([
  ['nesting of 21 levels', JSON.parse('['.repeat(20) + ']'.repeat(20))],
  ['an array of 5,001 items', Array(5001).fill(0)],
  ['a run of 101 combining marks', '\u0301'.repeat(101)],
])('%s is 413 in a call and in a frame', async ([, extra], { alice }) => {
  const answer = await alice.send('PATCH', '/me', { extra });
  const reply = await (await alice.openSocket()).sendFrame('message.send', { extra });
  expect([answer.status, reply.data.status]).toEqual([413, 413]);
});

test.for([
  ['[', 50_001],
  ['{', 50_001],
])('a body of %s repeated %i times is refused before it is parsed', async ([character, count], { alice }) => {
  const unparsableJson = character.repeat(count);
  expect((await alice.send('PATCH', '/me', unparsableJson)).status).toBe(413);
});

test.for([
  ['JSON', '/enterprises', 'application/json', 1],
  ['an upload', '/files', 'multipart/form-data; boundary=a', 21],
])(
  '%s without a length is refused before its end',
  async ([, path, contentType, megabytes], { server, alice }) => {
    const headers = { Authorization: `Bearer ${alice.token}`, 'Content-Type': contentType };
    const request = createRequest(server.url + API_PREFIX + path, { method: 'POST', headers });
    request.write('--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(Buffer.alloc(megabytes * 1024 * 1024));
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  },
);

test('JSON under another Content-Type is still read', async ({ alice }) => {
  expect(await alice.patch('/me', { name: 'Alix' }, { 'Content-Type': 'text/plain' })).toMatchObject({
    name: 'Alix',
  });
});

test('a multipart field with an array index is 400', async ({ alice }) => {
  const form = new FormData();
  form.append('name[4294967294]', 'a');
  expect((await alice.send('POST', '/files', form)).status).toBe(400);
});

test('abandoned uploads stop counting towards the limit', async ({ server, alice }) => {
  const headers = {
    Authorization: `Bearer ${alice.token}`,
    'Content-Type': 'multipart/form-data; boundary=a',
  };
  await sendStalledRequests(`${server.url}${API_PREFIX}/files`, 11, headers);
  await expect.poll(() => alice.uploadFile('note.txt', 'a'), { timeout: 10_000 }).toMatchObject({ size: 1 });
});

test('a progressive photo of over 16 megapixels is refused', async ({ alice }) => {
  const image = sharp({ create: { width: 4001, height: 4000, channels: 3, background: 'white' } });
  const photo = await image.toColourspace('b-w').jpeg({ progressive: true }).toBuffer();
  await expect(alice.uploadFile('wall.jpg', photo)).rejects.toMatchObject({ code: 'unreadablePhoto' });
});

test('a socket that sends over 4 KB before authenticating is dropped', async ({ server }) => {
  const { socket, closeCode } = await openSocketClient(server.url);
  socket.send('a'.repeat(4097), { fin: false });
  expect(await closeCode).toBe(CLOSE_ABNORMAL);
});

test('past 5,000 unauthenticated sockets, the oldest is dropped', () => {
  const guardSocket = createUnauthenticatedSocketGuard();
  const droppedIndexes = [];
  for (let index = 0; index <= 5000; index += 1)
    guardSocket(
      Object.assign(new EventEmitter(), { terminate: () => droppedIndexes.push(index) }),
      new EventEmitter(),
    );
  expect(droppedIndexes).toEqual([0]);
});

test("a person's 201st socket is refused", async ({ server, alice }) => {
  await Promise.all(Array.from({ length: 200 }, alice.openSocket));
  const { sendFrame } = await openSocketClient(server.url);
  expect((await sendFrame('auth', { token: alice.token })).data).toMatchObject({
    status: 429,
    code: 'tooManyConnections',
  });
});
