import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR_MS } from '@daybench/rules/time';
import { describe, test as baseTest } from 'vitest';
import { startTestServer } from '../../test/testServer.js';

const SLOW_REPLY_DELAY_MS = 11_000;
const EMAIL = 'new@example.com';
const PHONE = '+33639981234';
const NOT_DELIVERED_ERROR = { status: 503, code: 'codeNotDelivered' };

const test = baseTest.extend({
  gateway: async ({}, provide) => {
    const gateway = { handleRequest: (response) => response.end() };
    const httpServer = createServer((request, response) => gateway.handleRequest(response));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    gateway.url = `http://127.0.0.1:${httpServer.address().port}/?to={to}&text={text}`;
    await provide(gateway);
    httpServer.close().closeAllConnections();
  },
  server: async ({ gateway }, provide) => {
    const server = await startTestServer({ environment: { SMS_URL: gateway.url } });
    server.context.logger.level = 'silent';
    await provide(server);
    await server.destroy();
  },
});

const requestCode = (server, identifier) => server.anonymous.post('/auth/code', { identifier });

async function sendInvitation(server) {
  const firm = await server.createFirm();
  await firm.admin.post(`${firm.path}/invitations`, { identifier: EMAIL });
  await server.advanceTime(0);
}

// Concurrent, because the slow cases wait for real timeouts.
describe.concurrent('SMTP and SMS outages', () => {
  test('a slow SMTP server receives a queued mail once', async ({ server, expect }) => {
    server.inbox.replyDelayMs = SLOW_REPLY_DELAY_MS;
    await sendInvitation(server);
    await server.advanceTime(HOUR_MS);
    expect(server.inbox.messages).toHaveLength(1);
  });

  test('a code request times out on a slow SMTP server', async ({ server, expect }) => {
    server.inbox.replyDelayMs = SLOW_REPLY_DELAY_MS;
    await expect(requestCode(server, EMAIL)).rejects.toMatchObject(NOT_DELIVERED_ERROR);
  });

  test('a code request times out on an SMS gateway that never answers', async ({
    server,
    gateway,
    expect,
  }) => {
    gateway.handleRequest = () => {};
    await expect(requestCode(server, PHONE)).rejects.toMatchObject(NOT_DELIVERED_ERROR);
  });

  test('mail queued during an SMTP outage survives a restart and arrives once', async ({
    server,
    expect,
  }) => {
    server.inbox.isDown = true;
    await sendInvitation(server);
    await server.stop();
    await server.start();
    server.inbox.isDown = false;
    await server.advanceTime(HOUR_MS);
    await server.advanceTime(HOUR_MS);
    expect(server.inbox.messages).toHaveLength(1);
  });

  test('a code can be requested as soon as the SMTP server is back', async ({ server, expect }) => {
    server.inbox.isDown = true;
    await expect(requestCode(server, EMAIL)).rejects.toMatchObject(NOT_DELIVERED_ERROR);
    server.inbox.isDown = false;
    await expect(requestCode(server, EMAIL)).resolves.toHaveProperty('resendAfterSeconds');
  });

  test('a code can be requested as soon as the SMS gateway is back', async ({ server, gateway, expect }) => {
    gateway.handleRequest = (response) => response.destroy();
    await expect(requestCode(server, PHONE)).rejects.toMatchObject(NOT_DELIVERED_ERROR);
    gateway.handleRequest = (response) => response.end();
    await expect(requestCode(server, PHONE)).resolves.toHaveProperty('resendAfterSeconds');
  });
});
