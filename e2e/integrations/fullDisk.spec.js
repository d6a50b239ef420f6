import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { RELEASE_DELAY_MS } from '@daybench/rules/tickets/ticketTransitions';
import { MINUTE_MS } from '@daybench/rules/time';
import { test as baseTest, expect } from '@playwright/test';
import { createDirectChat, sendMessage } from '../../server/test/chatFixtures.js';
import { setUpLoadScenarios, startMixedLoad } from '../../server/test/faults/mixedLoad.js';
import {
  listCorruptUploads,
  listDatabaseViolations,
  readStoredLabels,
} from '../../server/test/faults/storedData.js';
import { startTestServer } from '../../server/test/testServer.js';
import { createTicketDriver, setUpProvider } from '../../server/test/ticketSetup.js';

const DISK_BYTES = 64 * 1024 * 1024;
const RETRY_DELAY_MS = 50;
const DISK_FULL_ERROR = { status: 503, code: 'diskFull' };

// The data directory is on a small tmpfs, in the mount namespace that runIsolated.sh creates.
const test = baseTest.extend({
  disk: async ({}, provide) => {
    const mountPath = await mkdtemp(path.join(tmpdir(), 'daybench-disk-'));
    const fillerPath = path.join(mountPath, 'filler');
    execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', mountPath]);
    await provide({
      dataDirectory: path.join(mountPath, 'data'),
      fill: () => expect(writeFile(fillerPath, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC'),
      free: () => rm(fillerPath),
    });
    execFileSync('umount', [mountPath]);
    await rm(mountPath, { recursive: true });
  },
  server: async ({ disk }, provide) => {
    const server = await startTestServer({ environment: { DATA_DIR: disk.dataDirectory } });
    server.context.logger.level = 'silent';
    await provide(server);
    await server.destroy();
  },
  firm: async ({ server }, provide) => provide(await server.createFirm()),
  overdueTicketPath: async ({ server, firm, disk }, provide) => {
    const agent = await (await setUpProvider(server)).addAgent('Karim Benali');
    const ticketPath = await createTicketDriver({ firm, requester: firm.admin, agent })('awaiting_confirm');
    await disk.fill();
    await server.advanceTime(RELEASE_DELAY_MS);
    await provide(ticketPath);
  },
});

test('a write is refused with the reason', async ({ firm, disk }) => {
  await disk.fill();
  await expect(firm.admin.patch(firm.path, { name: 'Renamed' })).rejects.toMatchObject(DISK_FULL_ERROR);
  expect(await firm.admin.get(firm.path)).toMatchObject({ name: 'Lyon Co' });
});

test('only the reads that an overdue release changes are refused', async ({ firm, overdueTicketPath }) => {
  const getStatus = async (readPath) => (await firm.admin.send('GET', readPath)).status;
  const firmPaths = ['members', 'tasks', 'punches', 'requests'].map((name) => `${firm.path}/${name}`);
  for (const readPath of ['/health', '/me', '/chats', ...firmPaths])
    expect(await getStatus(readPath), readPath).toBe(200);
  for (const readPath of [overdueTicketPath, `${firm.path}/tickets`, `${firm.path}/account`])
    expect(await getStatus(readPath), readPath).toBe(503);
});

test('search finds a message that is not indexed yet', async ({ firm, disk }) => {
  const chat = await createDirectChat(firm, firm.admin, await firm.addMember('Bob Petit'));
  await sendMessage(firm.admin, chat, 'The invoice is ready');
  await disk.fill();
  expect((await firm.admin.get('/messages?q=invoice')).items).toMatchObject([{ chatId: chat.id }]);
});

test('an overdue release precedes the first read once there is space', async ({
  firm,
  disk,
  overdueTicketPath,
}) => {
  await expect(firm.admin.get(overdueTicketPath)).rejects.toMatchObject(DISK_FULL_ERROR);
  await disk.free();
  expect(await firm.admin.get(overdueTicketPath)).toMatchObject({ paymentStatus: 'released' });
});

test('queued mail is sent exactly once', async ({ server, firm, disk }) => {
  const recipients = Array.from({ length: 8 }, (_, index) => `invitee${index}@example.com`);
  server.inbox.isDown = true;
  for (const identifier of recipients) await firm.admin.post(`${firm.path}/invitations`, { identifier });
  await server.advanceTime(0);
  await disk.fill();
  server.inbox.isDown = false;
  for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) await server.advanceTime(MINUTE_MS);
  await disk.free();
  await expect.poll(() => server.inbox.messages.map(({ to }) => to).sort()).toEqual(recipients);
});

test('a mixed load that retries through a full disk stores each write once', async ({ server, disk }) => {
  const counts = { acknowledgedCount: 0, refusedCount: 0 };
  async function sendUntilAcknowledged(send) {
    try {
      const result = await send(server.url);
      counts.acknowledgedCount += 1;
      return result;
    } catch (error) {
      if (error.code !== DISK_FULL_ERROR.code) throw error;
      counts.refusedCount += 1;
      await sleep(RETRY_DELAY_MS);
      return sendUntilAcknowledged(send);
    }
  }

  const load = startMixedLoad(await setUpLoadScenarios(server), sendUntilAcknowledged);
  await expect.poll(() => counts.acknowledgedCount).toBeGreaterThan(50);
  await disk.fill();
  await expect.poll(() => counts.refusedCount).toBeGreaterThan(100);
  await disk.free();
  const acknowledgedLabels = await load.stop();

  expect(readStoredLabels(disk.dataDirectory)).toEqual(acknowledgedLabels);
  expect(listCorruptUploads(disk.dataDirectory)).toEqual([]);
  expect(listDatabaseViolations(disk.dataDirectory)).toEqual([]);
});
