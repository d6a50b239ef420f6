import { cpSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { test as baseTest, describe, expect } from 'vitest';
import { getDataPaths } from '../../src/platform/dataPaths.js';
import { startTestServer } from '../testServer.js';

// Each numbered directory is a backup of the sample as a released version stored it. Never regenerate one.

function unpackFormat(version) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'daybench-format-'));
  cpSync(path.join(import.meta.dirname, version), dataDirectory, { recursive: true });
  const { database } = getDataPaths(dataDirectory);
  writeFileSync(database, gunzipSync(readFileSync(`${database}.gz`)));
  return dataDirectory;
}

describe.each(['1'])('data of format %s', (version) => {
  const test = baseTest.extend({
    server: async ({}, provide) => {
      const server = await startTestServer({ environment: { DATA_DIR: unpackFormat(version) } });
      await provide(server);
      await server.destroy();
    },
    admin: async ({ server }, provide) => {
      const identifier = { kind: 'email', value: 'camille@lumiere.example' };
      await provide(await server.signIn(server.context.services.users.findUserByIdentifier(identifier).id));
    },
    firmPath: async ({ admin }, provide) =>
      provide(`/enterprises/${(await admin.get('/enterprises')).items[0].id}`),
  });

  test('passes the integrity and foreign key checks', ({ server }) => {
    const { database } = server.context;
    expect([
      database.pragma('integrity_check', { simple: true }),
      database.pragma('foreign_key_check'),
    ]).toEqual(['ok', []]);
  });

  test.for(
    Object.entries({ members: 7, requests: 11, tasks: 10, events: 3, tickets: 9, devices: 8, alerts: 6 }),
  )('keeps its %s', async ([listName, expectedCount], { admin, firmPath }) => {
    expect((await admin.get(`${firmPath}/${listName}?limit=200`)).items).toHaveLength(expectedCount);
  });

  test('keeps its balance', async ({ admin, firmPath }) => {
    expect(await admin.get(`${firmPath}/account`)).toMatchObject({ balanceCents: 27000, heldCents: 32500 });
  });

  test('keeps its messages searchable', async ({ admin }) => {
    const chat = (await admin.get('/chats')).items.find(({ title }) => title === 'Showroom opening');
    expect((await admin.get(`/chats/${chat.id}/messages?q=pendants`)).items).toHaveLength(1);
  });

  test('keeps its attachments', async ({ admin, firmPath }) => {
    const { items } = await admin.get(`${firmPath}/requests?type=expense`);
    const requests = await Promise.all(items.map(({ id }) => admin.get(`/requests/${id}`)));
    const [file] = requests.flatMap((request) => request.files);
    expect(await admin.get(`/files/${file.id}`)).toHaveLength(file.size);
  });
});
