import { DAY_MS, HOUR_MS } from '@daybench/rules/time';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures.js';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };
const createEnterprise = (user, name, headers) =>
  user.post('/enterprises', { name, industry: 'Retail' }, headers);

describe('idempotency', () => {
  test('concurrent calls with one key create one record', async ({ server }) => {
    const user = await server.createUser('Una');
    const [first, second] = await Promise.all([1, 2].map(() => createEnterprise(user, 'Shop', KEY_HEADER)));
    expect(second).toEqual(first);
    expect((await user.get('/enterprises')).items).toHaveLength(1);
  });

  test('another body under a used key is 409', async ({ alice }) => {
    await createEnterprise(alice, 'Shop', KEY_HEADER);
    await expect(createEnterprise(alice, 'Store', KEY_HEADER)).rejects.toMatchObject({ status: 409 });
  });

  test('a refusal does not use up the key', async ({ alice }) => {
    await expect(createEnterprise(alice, 'S', KEY_HEADER)).rejects.toMatchObject({ status: 422 });
    await expect(createEnterprise(alice, 'Shop', KEY_HEADER)).resolves.toMatchObject({ name: 'Shop' });
  });

  test('a key expires after 7 days', async ({ server, alice }) => {
    await createEnterprise(alice, 'Shop', KEY_HEADER);
    await server.advanceTime(7 * DAY_MS + HOUR_MS);
    await expect(createEnterprise(alice, 'Store', KEY_HEADER)).resolves.toMatchObject({ name: 'Store' });
  });
});

describe('paging', () => {
  test('a cursor continues the list until next is null', async ({ server }) => {
    const user = await server.createUser('Una');
    for (const name of ['One', 'Two', 'Three']) await createEnterprise(user, name);
    const firstPage = await user.get('/enterprises?limit=2');
    const lastPage = await user.get(`/enterprises?limit=2&cursor=${firstPage.next}`);
    expect([...firstPage.items, ...lastPage.items].map(({ name }) => name)).toEqual(['Three', 'Two', 'One']);
    expect(lastPage.next).toBeNull();
  });

  test.for(['cursor=garbage', 'limit=201', 'limit=0'])('%s is 422', async (query, { alice }) => {
    await expect(alice.get(`/enterprises?${query}`)).rejects.toMatchObject({ status: 422 });
  });
});

describe('errors', () => {
  test('messages follow Accept-Language', async ({ alice }) => {
    const { body } = await alice.send(
      'POST',
      '/enterprises',
      { name: 'Shop' },
      { 'Accept-Language': 'zh-TW,en;q=0.5' },
    );
    expect(body).toEqual({
      error: { code: 'invalid', message: '請檢查標示的欄位。', fields: { industry: '此欄位為必填。' } },
    });
  });

  test('malformed JSON is 400', async ({ alice }) => {
    await expect(alice.post('/enterprises', '{"name":')).rejects.toMatchObject({
      status: 400,
      code: 'unreadable',
    });
  });

  test('an oversized body is 413', async ({ alice }) => {
    await expect(createEnterprise(alice, 'x'.repeat(300_000))).rejects.toMatchObject({ status: 413 });
  });

  test('an unknown route is a JSON 404', async ({ alice }) => {
    await expect(alice.get('/nothing')).rejects.toMatchObject({ status: 404, code: 'notFound' });
  });
});

test('answers carry security headers and the server time', async ({ server }) => {
  const { headers } = await server.anonymous.send('GET', '/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-server-time': String(server.clock.now()),
  });
});
