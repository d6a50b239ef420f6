import { expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { test } from '../../test/fixtures.js';

test('the running server sees the new provider and its credit limit at once', async ({ server, firm }) => {
  expect(await firm.admin.get('/provider')).toEqual({ provider: null });
  const { inviteCode } = await firm.admin.get(firm.path);
  const result = await runAdminCommand(server, [
    'provider',
    inviteCode.toLowerCase(),
    '--credit-limit',
    '1000',
  ]);
  expect(result).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('Lyon Co is the IT provider'),
  });
  expect(await firm.admin.get('/provider')).toMatchObject({
    provider: { id: firm.id, role: 'admin', defaultCreditLimitCents: 100_000 },
  });
});

test('a credit limit with a separator is refused, and marks no provider', async ({ server, firm }) => {
  const { inviteCode } = await firm.admin.get(firm.path);
  const result = await runAdminCommand(server, ['provider', inviteCode, '--credit-limit', '1.000']);
  expect(result).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('--credit-limit must be an integer'),
  });
  expect(await firm.admin.get('/provider')).toEqual({ provider: null });
});
