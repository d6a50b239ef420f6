import { MINUTE_MS } from '@daybench/rules/time';
import { describe, expect, vi } from 'vitest';
import { createCodeService } from '../../src/auth/codeService.js';
import { getClientAddress } from '../../src/http/clientAddress.js';
import { DISK_ALERT } from '../alertSetup.js';
import { startTestServer } from '../testServer.js';
import { test } from '../ticketFixtures.js';
import { TICKET_INPUT } from '../ticketSetup.js';

const STRANGER_ADDRESS = '203.0.113.7';
const OFFICE_ADDRESS = '198.51.100.4';

describe('the address that throttles count', () => {
  test.for([
    ['ignores X-Forwarded-For by default', undefined, '127.0.0.1'],
    ['is the one that the trusted proxy appended', 'loopback', STRANGER_ADDRESS],
    ['ignores X-Forwarded-For from a peer that is not the proxy', '192.0.2.1', '127.0.0.1'],
  ])('%s', async ([, trustedProxy, clientAddress], { onTestFinished }) => {
    const server = await startTestServer({ environment: { TRUST_PROXY: trustedProxy } });
    onTestFinished(server.destroy);
    const sendCode = vi.spyOn(server.context.services.codes, 'sendCode').mockResolvedValue({});
    const headers = { 'X-Forwarded-For': `${OFFICE_ADDRESS}, ${STRANGER_ADDRESS}` };
    await server.anonymous.post('/auth/code', { identifier: 'ada@example.com' }, headers);
    expect(sendCode).toHaveBeenCalledWith(expect.objectContaining({ clientAddress }));
  });

  test.for([
    ['2001:db8:0:100::1', '2001:db8:0:1ff:ffff::2', true],
    ['2001:db8:0:100::1', '2001:db8:0:200::1', false],
    [`::ffff:${STRANGER_ADDRESS}`, STRANGER_ADDRESS, true],
    [`::ffff:${STRANGER_ADDRESS}`, `::ffff:${OFFICE_ADDRESS}`, false],
  ])('is the same for %s and %s: %s', ([firstIp, secondIp, isSame]) => {
    expect(getClientAddress({ ip: firstIp }) === getClientAddress({ ip: secondIp })).toBe(isSame);
  });
});

describe('a stranger who asks for codes', () => {
  const codeTest = test.extend({
    // The same service on senders that deliver nothing, which keeps thousands of codes quick.
    sendCode: async ({ server }, provide) => {
      const sender = { send: async () => {} };
      const codes = createCodeService({ ...server.context, mailer: sender, smsSender: sender });
      await provide((identifier, clientAddress) =>
        codes.sendCode({ identifier, clientAddress, purpose: 'signIn', locale: 'en' }).then(
          () => 200,
          ({ status }) => status,
        ),
      );
    },
  });

  async function countSentCodes(sendCode, kind, getAddress) {
    const sendToNewIdentifier = (_, index) =>
      sendCode({ kind, value: `recipient${index}` }, getAddress(index));
    const statuses = await Promise.all(Array.from({ length: 2100 }, sendToNewIdentifier));
    return statuses.filter((status) => status === 200).length;
  }

  codeTest.for([
    ['email', 400],
    ['phone', 200],
  ])('by %s gets %i, and others still get theirs', async ([kind, limit], { sendCode }) => {
    expect(await countSentCodes(sendCode, kind, () => STRANGER_ADDRESS)).toBe(limit);
    expect(await sendCode({ kind, value: 'employee' }, OFFICE_ADDRESS)).toBe(200);
  });

  codeTest.for([
    ['email', 2000],
    ['phone', 1000],
  ])('by %s from many addresses gets %i', async ([kind, limit], { sendCode }) => {
    expect(await countSentCodes(sendCode, kind, String)).toBe(limit);
  });

  codeTest("for someone else's account does not lock its owner out", async ({ server, sendCode }) => {
    const identifier = { kind: 'email', value: 'ada@example.com' };
    for (let count = 0; count < 30; count += 1) {
      await sendCode(identifier, STRANGER_ADDRESS);
      await server.advanceTime(MINUTE_MS);
    }
    expect([
      await sendCode(identifier, STRANGER_ADDRESS),
      await sendCode(identifier, OFFICE_ADDRESS),
    ]).toEqual([429, 200]);
  });
});

test("a stranger's tickets do not use up the mail limit of provider staff", async ({
  server,
  firm,
  provider,
}) => {
  const { database, services, write } = server.context;
  vi.spyOn(services.mail, 'deliverDueMail').mockResolvedValue();
  await write(() =>
    Array.from({ length: 100 }, () => services.tickets.createTicket(firm.admin, firm.id, TICKET_INPUT)),
  );
  await provider.admin.post(`${provider.path}/alerts`, DISK_ALERT);
  const subjects = database
    .prepare('SELECT subject FROM mail_outbox WHERE recipient = ?')
    .pluck()
    .all(provider.admin.email);
  expect(subjects).toContainEqual(expect.stringContaining(DISK_ALERT.text));
});
