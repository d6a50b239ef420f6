import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY_MS, MINUTE_MS } from '@daybench/rules/time';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { startTestServer } from '../../test/testServer.js';

const EMAIL = 'new@example.com';
const PASSWORD = 'correct horse battery';

async function requestCode(server, identifier = EMAIL) {
  await server.anonymous.post('/auth/code', { identifier });
  return server.inbox.getLastCode(identifier);
}

const verifyCode = (server, code, identifier = EMAIL) =>
  server.anonymous.post('/auth/verify', { identifier, code });
const signInWithPassword = (server, user, password) =>
  server.anonymous.post('/auth/password', { identifier: user.email, password });

describe('one-time codes', () => {
  test('the first verified code creates an account without a name', async ({ server }) => {
    const { user } = await verifyCode(server, await requestCode(server));
    expect(user).toMatchObject({ email: EMAIL, name: '', hasPassword: false });
  });

  test('an address matches whatever its case, width and surrounding space', async ({ server }) => {
    const { user } = await verifyCode(server, await requestCode(server), ' New＠Example.COM\u00a0');
    expect(user.email).toBe(EMAIL);
  });

  test('a code works once', async ({ server }) => {
    const code = await requestCode(server);
    await verifyCode(server, code);
    await expect(verifyCode(server, code)).rejects.toMatchObject({ status: 422, code: 'wrongCode' });
  });

  test('a code expires after 10 minutes', async ({ server }) => {
    const code = await requestCode(server);
    await server.advanceTime(10 * MINUTE_MS);
    await expect(verifyCode(server, code)).rejects.toMatchObject({ status: 422 });
  });

  test('a code is invalid after 5 failed attempts', async ({ server }) => {
    const code = await requestCode(server);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(server, wrongCode)));
    await expect(verifyCode(server, code)).rejects.toMatchObject({ status: 422 });
  });

  test('a second code within 60 seconds is refused with Retry-After', async ({ server }) => {
    await requestCode(server);
    await server.advanceTime(59_000);
    const { status, headers } = await server.anonymous.send('POST', '/auth/code', { identifier: EMAIL });
    expect([status, headers.get('Retry-After')]).toEqual([429, '1']);
  });

  test('a failed delivery is reported, and can be retried at once', async ({ server }) => {
    server.inbox.isDown = true;
    await expect(requestCode(server)).rejects.toMatchObject({ status: 503, code: 'codeNotDelivered' });
    server.inbox.isDown = false;
    await expect(requestCode(server)).resolves.toMatch(/^\d{6}$/);
  });

  test('120 people behind one address sign in at once', async ({ server }) => {
    const emails = Array.from({ length: 120 }, (_, index) => `person${index}@example.com`);
    const sessions = await Promise.all(
      emails.map(async (email) => verifyCode(server, await requestCode(server, email), email)),
    );
    expect(sessions.map(({ user }) => user.email)).toEqual(emails);
  });

  test('a phone number is refused without an SMS gateway', async ({ server }) => {
    await expect(requestCode(server, '+33639981234')).rejects.toMatchObject({
      status: 422,
      code: 'smsUnavailable',
    });
  });

  test('the national and international forms of a number are one account', async ({ onTestFinished }) => {
    let smsQuery;
    const gateway = createServer((request, response) => {
      smsQuery = new URL(request.url, 'http://127.0.0.1').searchParams;
      response.writeHead(202).end();
    }).listen(0, '127.0.0.1');
    await once(gateway, 'listening');
    const SMS_URL = `http://127.0.0.1:${gateway.address().port}/send?to={to}&text={text}`;
    const server = await startTestServer({ environment: { SMS_URL } });
    onTestFinished(() => server.destroy().then(() => gateway.close()));

    await server.anonymous.post('/auth/code', { identifier: '06 39 98 12 34', country: 'FR' });
    const { user } = await verifyCode(server, smsQuery.get('text').match(/\d{6}/)[0], '+33 (0)6 39 98 12 34');
    expect([smsQuery.get('to'), user.phone]).toEqual(['+33639981234', '+33639981234']);
  });
});

describe('passwords', () => {
  test('a password set under Me signs in', async ({ server, alice }) => {
    await alice.put('/me/password', { password: PASSWORD });
    expect((await signInWithPassword(server, alice, PASSWORD)).user.id).toBe(alice.id);
  });

  test('a password under 10 characters is refused', async ({ alice }) => {
    await expect(alice.put('/me/password', { password: '123456789' })).rejects.toMatchObject({
      fields: { password: 'Enter at least 10 characters.' },
    });
  });

  test('a wrong password and an unknown address get the same 422', async ({ server, alice }) => {
    await alice.put('/me/password', { password: PASSWORD });
    const expected = { status: 422, code: 'wrongCredentials' };
    await expect(signInWithPassword(server, alice, 'wrong')).rejects.toMatchObject(expected);
    await expect(signInWithPassword(server, { email: EMAIL }, PASSWORD)).rejects.toMatchObject(expected);
  });

  test('an account is throttled after 10 wrong passwords', async ({ server, alice }) => {
    await Promise.allSettled(Array.from({ length: 10 }, () => signInWithPassword(server, alice, 'wrong')));
    await expect(signInWithPassword(server, alice, 'wrong')).rejects.toMatchObject({ status: 429 });
  });

  test('changing a password needs the current one', async ({ alice }) => {
    await alice.put('/me/password', { password: PASSWORD });
    await expect(alice.put('/me/password', { password: 'another password' })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  });

  test('a reset by code ends existing sessions', async ({ server, alice }) => {
    const code = await requestCode(server, alice.email);
    await server.anonymous.post('/auth/password-reset', {
      identifier: alice.email,
      code,
      password: PASSWORD,
    });
    await expect(alice.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('sessions', () => {
  test('a session ends after 30 days without use', async ({ server, alice }) => {
    await server.advanceTime(30 * DAY_MS);
    await expect(alice.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('use extends a session', async ({ server, alice }) => {
    await server.advanceTime(29 * DAY_MS);
    await alice.patch('/me', {});
    await server.advanceTime(29 * DAY_MS);
    expect((await alice.get('/me')).id).toBe(alice.id);
  });

  test('signing out closes the socket of that session', async ({ alice }) => {
    const socket = await alice.openSocket();
    await alice.post('/auth/sign-out');
    expect(await socket.closeCode).toBe(4401);
  });
});
