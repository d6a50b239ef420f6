import { expect } from 'vitest';
import { test as baseTest } from '../../test/fixtures.js';
import { startTestServer } from '../../test/testServer.js';

const EMAIL = 'new@example.com';

const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer({ environment: { SIGN_UP: 'invited' } });
    await provide(server);
    await server.destroy();
  },
});

async function signIn(server, identifier, path = '/auth/verify') {
  await server.anonymous.post('/auth/code', { identifier });
  return server.anonymous.post(path, {
    identifier,
    code: server.inbox.getLastCode(identifier),
    password: 'correct horse',
  });
}

test('the first account needs no invitation', async ({ server }) => {
  expect((await signIn(server, EMAIL)).user.email).toBe(EMAIL);
});

test('an existing account signs in', async ({ server, alice }) => {
  expect((await signIn(server, alice.email)).user.id).toBe(alice.id);
});

test('a pending invitation allows an account', async ({ server, firm }) => {
  await firm.admin.post(`${firm.path}/invitations`, { identifier: EMAIL });
  await server.listMail({ email: EMAIL });
  expect((await signIn(server, EMAIL)).user.email).toBe(EMAIL);
});

test.for(['/auth/verify', '/auth/password-reset'])(
  '%s creates no account without an invitation',
  async (path, { server }) => {
    await server.createUser('First');
    await expect(signIn(server, EMAIL, path)).rejects.toMatchObject({ status: 403, code: 'signUpClosed' });
  },
);

test('known and unknown addresses get the same answers without the right code', async ({ server, alice }) => {
  async function collectAnswers(identifier) {
    const codeAnswer = await server.anonymous.send('POST', '/auth/code', { identifier });
    const wrongCode = server.inbox.getLastCode(identifier) === '000000' ? '000001' : '000000';
    const verifyAnswer = await server.anonymous.send('POST', '/auth/verify', { identifier, code: wrongCode });
    return [codeAnswer, verifyAnswer].map(({ status, body }) => ({ status, body }));
  }
  expect(await collectAnswers(EMAIL)).toEqual(await collectAnswers(alice.email));
});
