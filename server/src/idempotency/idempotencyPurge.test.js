import { DAY_MS, SECOND_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { createIdempotencyStore } from './idempotencyStore.js';

test('expired records are deleted 500 a second until none remains', async ({ server }) => {
  const { database, write } = server.context;
  const { insertRecord } = createIdempotencyStore(database);
  const countRecords = () => database.prepare('SELECT count(*) FROM idempotency_records').pluck().get();
  const record = { userId: 'user', route: '/', payloadHash: '', result: '{}', createdAt: server.clock.now() };
  await write(() => {
    for (let index = 0; index < 700; index += 1) insertRecord({ ...record, key: `key-${index}` });
  });

  await server.advanceTime(8 * DAY_MS);
  expect(countRecords()).toBe(200);
  await server.advanceTime(SECOND_MS);
  expect(countRecords()).toBe(0);
});
