import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { createApiClient } from '../../test/apiClient.js';
import { test } from '../../test/fixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { runNightlyBackup } from './automaticBackups.js';

const resolveDataPath = (server, name) => path.join(server.settings.dataDirectory, name);

test('a backup taken under load restores the same records and files', async ({
  server,
  firm,
  alice,
  onTestFinished,
}) => {
  const file = await alice.uploadFile('note.txt', 'kept');
  const task = await alice.post(`${firm.path}/tasks`, { title: 'Before the backup' });
  let isBackingUp = true;
  const backup = runAdminCommand(server, ['backup', 'copy']).finally(() => (isBackingUp = false));
  while (isBackingUp) await alice.post(`${firm.path}/tasks`, { title: 'During the backup' });
  expect((await backup).exitCode).toBe(0);

  const environment = { DATA_DIR: resolveDataPath(server, 'restored') };
  await runAdminCommand(server, ['restore', 'copy'], environment);
  const restoredServer = await startTestServer({ environment });
  onTestFinished(() => restoredServer.destroy());
  const client = createApiClient(restoredServer.url, alice.token);
  expect(await client.get(`/tasks/${task.id}`)).toEqual(await alice.get(`/tasks/${task.id}`));
  expect(String(await client.get(`/files/${file.id}`))).toBe('kept');
});

test('restore refuses while the server runs', async ({ server }) => {
  await runAdminCommand(server, ['backup', 'copy']);
  expect(await runAdminCommand(server, ['restore', 'copy', '--replace'])).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Stop the server'),
  });
});

test('restore refuses to overwrite data without --replace', async ({ server }) => {
  await runAdminCommand(server, ['backup', 'copy']);
  await server.stop();
  expect(await runAdminCommand(server, ['restore', 'copy'])).toEqual({
    exitCode: 1,
    output: expect.stringContaining('already holds data'),
  });
});

test('restore with --replace keeps the previous data', async ({ server }) => {
  await runAdminCommand(server, ['backup', 'copy']);
  await server.stop();
  await runAdminCommand(server, ['restore', 'copy', '--replace']);
  const [replacedName] = readdirSync(resolveDataPath(server, 'backups'));
  expect(existsSync(resolveDataPath(server, `backups/${replacedName}/daybench.sqlite`))).toBe(true);
});

test('nightly backups keep the latest seven', async ({ server }) => {
  const firstNight = new Date(2027, 2, 1, 3, 0).getTime();
  for (let day = 0; day < 8; day += 1)
    await runNightlyBackup(server.settings.dataDirectory, firstNight + day * DAY_MS);
  const expectedNames = [2, 3, 4, 5, 6, 7, 8].map((day) => `nightly-2027-03-0${day}`);
  expect(readdirSync(resolveDataPath(server, 'backups'))).toEqual(expectedNames);
});

test('the server backs up before it migrates', async ({ server }) => {
  server.context.database.exec(
    "DROP TABLE catalogs; DELETE FROM schema_migrations WHERE name = '013-catalogs.sql'",
  );
  await server.stop();
  await server.start();
  expect(existsSync(resolveDataPath(server, 'backups/before-013-catalogs/daybench.sqlite'))).toBe(true);
});

test('the server refuses a database from a newer version', async ({ server }) => {
  server.context.database.exec("INSERT INTO schema_migrations VALUES ('999-future.sql')");
  await server.stop();
  await expect(server.start()).rejects.toThrow(/newer version/);
});
