import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { makeFriends } from '../../test/friendships.js';

const NEW_EMAIL = 'new@example.com';

async function requestChangeCode(server, user, identifier) {
  await user.post('/me/identifiers/code', { identifier });
  return { identifier, code: server.inbox.getLastCode(identifier) };
}

describe('the avatar', () => {
  async function setAvatar(user) {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const { id } = await user.uploadFile('me.png', await image.png().toBuffer());
    await user.patch('/me', { avatarFileId: id });
    return `/files/${id}`;
  }

  test('is visible to a colleague', async ({ alice, bob }) => {
    expect((await bob.send('GET', await setAvatar(alice))).status).toBe(200);
  });

  test('is visible to a stranger only once they are friends', async ({ alice, outsider }) => {
    const avatarPath = await setAvatar(alice);
    expect((await outsider.send('GET', avatarPath)).status).toBe(404);
    await makeFriends(alice, outsider);
    expect((await outsider.send('GET', avatarPath)).status).toBe(200);
  });

  test('must be an image', async ({ alice }) => {
    const { id } = await alice.uploadFile('me.png', 'plain text');
    await expect(alice.patch('/me', { avatarFileId: id })).rejects.toMatchObject({ code: 'avatarNotImage' });
  });
});

describe('changing the e-mail address', () => {
  test('needs the code sent to the new one, and tells the old one', async ({ server, alice }) => {
    const profile = await alice.post(
      '/me/identifiers/verify',
      await requestChangeCode(server, alice, NEW_EMAIL),
    );
    expect(profile.email).toBe(NEW_EMAIL);
    expect(await server.listMail(alice)).toMatchObject([
      { subject: 'Your Daybench sign-in details changed' },
    ]);
  });

  test('uses a code that signs nobody in', async ({ server, alice }) => {
    const attempt = await requestChangeCode(server, alice, NEW_EMAIL);
    await expect(server.anonymous.post('/auth/verify', attempt)).rejects.toMatchObject({ code: 'wrongCode' });
  });

  test("cannot take another account's address", async ({ server, alice, bob }) => {
    const attempt = await requestChangeCode(server, alice, bob.email);
    await expect(alice.post('/me/identifiers/verify', attempt)).rejects.toMatchObject({
      code: 'identifierTaken',
    });
  });

  test('cannot leave the account without a way to sign in', async ({ alice }) => {
    await expect(alice.delete('/me/identifiers/email')).rejects.toMatchObject({ code: 'lastIdentifier' });
  });
});

test('a listed session can be ended from another', async ({ server, alice }) => {
  const otherDevice = await server.signIn(alice.id);
  const { items } = await alice.get('/me/sessions');
  await alice.delete(`/me/sessions/${items.find(({ isCurrent }) => !isCurrent).id}`);
  await expect(otherDevice.get('/me')).rejects.toMatchObject({ status: 401 });
});

describe('deleting an account', () => {
  test('ends its sessions, also without an enterprise', async ({ server }) => {
    const user = await server.createUser('Una');
    await user.delete('/me');
    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('frees its address for a new account', async ({ server, alice }) => {
    await alice.delete('/me');
    await server.anonymous.post('/auth/code', { identifier: alice.email });
    const attempt = { identifier: alice.email, code: server.inbox.getLastCode(alice.email) };
    expect((await server.anonymous.post('/auth/verify', attempt)).user.id).not.toBe(alice.id);
  });

  test('ends its friendships', async ({ alice, bob }) => {
    await makeFriends(alice, bob);
    await alice.delete('/me');
    expect((await bob.get('/friends')).items).toEqual([]);
  });
});
