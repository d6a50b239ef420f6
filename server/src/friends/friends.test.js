import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { issueQrPayload, makeFriends, requestFriendship } from '../../test/friendships.js';

const scan = (user, payload) => user.post('/friends/scan', { payload });

test("scanning a colleague's code sends a request that shows only a name and an avatar", async ({
  alice,
  bob,
}) => {
  await requestFriendship(alice, bob);
  expect((await bob.get('/friends?status=pending')).items).toEqual([
    {
      userId: alice.id,
      friendId: alice.id,
      requesterId: alice.id,
      name: 'Alice Moreau',
      avatarUrl: null,
      status: 'pending',
    },
  ]);
});

test("one's own code says That's you, even when expired", async ({ server, alice }) => {
  const payload = await issueQrPayload(alice);
  await server.advanceTime(11 * MINUTE_MS);
  await expect(scan(alice, payload)).rejects.toMatchObject({
    status: 422,
    fields: { payload: "That's you" },
  });
});

test('a code works until 10 minutes have passed', async ({ server, alice, bob }) => {
  const payload = await issueQrPayload(bob);
  await server.advanceTime(10 * MINUTE_MS - 1);
  expect(await scan(alice, payload)).toMatchObject({ status: 'pending' });
  await server.advanceTime(1);
  await expect(scan(alice, payload)).rejects.toMatchObject({ status: 422, code: 'expiredQrCode' });
});

test('sending a nonce again does not extend its code', async ({ server, alice }) => {
  const body = { nonce: randomUUID() };
  const code = await alice.post('/me/qr', body);
  await server.advanceTime(MINUTE_MS);
  expect(await alice.post('/me/qr', body)).toEqual(code);
});

test('a code altered to another user id is refused', async ({ firm, alice, bob }) => {
  const payload = (await issueQrPayload(bob)).replace(bob.id, firm.admin.id);
  await expect(scan(alice, payload)).rejects.toMatchObject({ status: 422, code: 'invalidQrCode' });
});

test('a code that is not ours is refused', async ({ alice }) => {
  await expect(scan(alice, 'WIFI:S:Office;;')).rejects.toMatchObject({ status: 422, code: 'foreignQrCode' });
});

test('two people who ask each other become friends', async ({ alice, bob }) => {
  await requestFriendship(alice, bob);
  expect(await requestFriendship(bob, alice)).toMatchObject({ status: 'accepted' });
});

test('nobody can accept their own request', async ({ alice, bob }) => {
  await requestFriendship(alice, bob);
  await expect(alice.post(`/friends/${bob.id}/accept`)).rejects.toMatchObject({ status: 403 });
});

test('removing a friend ends the friendship for both', async ({ alice, bob }) => {
  await makeFriends(alice, bob);
  await alice.delete(`/friends/${bob.id}`);
  expect((await bob.get('/friends')).items).toEqual([]);
});
