import { readdirSync, statfsSync } from 'node:fs';
import { DAY_MS } from '@daybench/rules/time';
import { expect, vi } from 'vitest';
import { getDataPaths } from '../../src/platform/dataPaths.js';
import { createDirectChat } from '../chatFixtures.js';
import { test as baseTest } from '../fixtures.js';
import { startTestServer } from '../testServer.js';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const SHARE_BYTES = 20 * 1024 * 1024;
const LONG_TEXT = '报'.repeat(10_000);

const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer({ environment: { STORAGE_QUOTA_MB: '200' } });
    await provide(server);
    await server.destroy();
  },
});

/** Grows the database in the name of `user`, in ever smaller steps, until no page of their share remains. */
async function exhaustGrowthShare({ context: { database, services, write } }, user) {
  await write(() => database.exec('CREATE TABLE padding (content BLOB)'));
  const insertPadding = database.prepare('INSERT INTO padding VALUES (zeroblob(?))');
  for (let byteCount = 2 ** 24; byteCount >= 4096; byteCount /= 2)
    await Promise.allSettled([
      write(() => services.quota.runWithGrowthLimit(user.id, () => insertPadding.run(byteCount))),
    ]);
}

test('an account that has used its share of the quota is refused, and others are not', async ({
  alice,
  bob,
}) => {
  await alice.uploadFile('big.bin', Buffer.alloc(SHARE_BYTES));
  await expect(alice.uploadFile('note.txt', 'a')).rejects.toMatchObject({
    status: 413,
    code: 'storageShareReached',
  });
  expect(await bob.uploadFile('note.txt', 'a')).toMatchObject({ size: 1 });
});

test('the upload that has filled the share can be replayed', async ({ alice }) => {
  const form = new FormData();
  form.append('file', new Blob([Buffer.alloc(SHARE_BYTES)]), 'big.bin');
  const upload = () => alice.post('/files', form, { 'Idempotency-Key': 'first' });
  expect(await upload()).toEqual(await upload());
});

test("a deleted file returns to its owner's share", async ({ server, alice }) => {
  await alice.uploadFile('big.bin', Buffer.alloc(SHARE_BYTES));
  await server.advanceTime(8 * DAY_MS);
  expect(await alice.uploadFile('note.txt', 'a')).toMatchObject({ size: 1 });
});

test('a refused upload leaves no file on disk', async ({ server, alice }) => {
  server.settings.storageQuotaBytes = 1;
  await expect(alice.uploadFile('note.txt', 'ab')).rejects.toMatchObject({ status: 413 });
  const { files, spool } = getDataPaths(server.settings.dataDirectory);
  expect([...readdirSync(files), ...readdirSync(spool)]).toEqual([]);
});

test('uploads stop before the disk is full', async ({ alice }) => {
  statfsSync.mockReturnValueOnce({ bsize: 4096, blocks: 1_000_000, bavail: 49_999 });
  await expect(alice.uploadFile('note.txt', 'a')).rejects.toMatchObject({ status: 503, code: 'diskFull' });
});

test('calls past the share of database growth are refused for that account only', async ({
  server,
  firm,
  alice,
  bob,
}) => {
  await exhaustGrowthShare(server, alice);
  const createTask = (user) =>
    user.send('POST', `${firm.path}/tasks`, { title: 'Long', description: LONG_TEXT });
  expect([(await createTask(alice)).status, (await createTask(bob)).status]).toEqual([429, 201]);
});

test('a message past the share of database growth is refused', async ({ server, firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await exhaustGrowthShare(server, alice);
  const { sendFrame } = await alice.openSocket();
  const reply = await sendFrame('message.send', { chatId: chat.id, clientId: '1', body: LONG_TEXT });
  expect(reply.data.status).toBe(429);
});
