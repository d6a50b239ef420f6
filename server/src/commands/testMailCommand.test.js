import { expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { test } from '../../test/fixtures.js';

test('test-mail sends through the SMTP server', async ({ server }) => {
  await runAdminCommand(server, ['test-mail', 'operator@example.com']);
  expect(server.inbox.messages).toMatchObject([
    { to: 'operator@example.com', subject: 'Daybench test mail' },
  ]);
});

test("test-mail fails with the SMTP server's answer", async ({ server }) => {
  server.inbox.isDown = true;
  const result = await runAdminCommand(server, ['test-mail', 'operator@example.com']);
  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Mailbox unavailable') });
});
