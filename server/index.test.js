import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './test/apiClient.js';
import { SERVER_ENTRY_PATH, startProductionProcess } from './test/productionProcess.js';
import { startSmtpInbox } from './test/smtpInbox.js';

function createDataDirectory() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'daybench-entry-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  return dataDirectory;
}

async function startProduction() {
  const inbox = await startSmtpInbox();
  const server = await startProductionProcess({ dataDirectory: createDataDirectory(), smtpUrl: inbox.url });
  onTestFinished(() => Promise.all([server.stop(), inbox.close()]));
  return { server, inbox, client: createApiClient(server.url) };
}

test('a missing setting stops the server with its name', () => {
  const cwd = createDataDirectory();
  const env = { DATA_DIR: cwd, PUBLIC_URL: 'http://daybench.example', MAIL_FROM: 'a@example.com' };
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_PATH], { cwd, env, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toContain('SMTP_URL is not set');
});

test('the production entry signs a user in with a code sent by SMTP', async () => {
  const { inbox, client } = await startProduction();
  const identifier = 'new@example.com';
  await client.post('/auth/code', { identifier });
  const { user } = await client.post('/auth/verify', { identifier, code: inbox.getLastCode(identifier) });
  expect(user.email).toBe(identifier);
});

test('SIGTERM exits with code 0 while a keep-alive connection is open', async () => {
  const { server, client } = await startProduction();
  await client.get('/health');
  expect(await server.stop()).toBe(0);
});
