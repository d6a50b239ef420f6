import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { makeFriends } from '../../test/friendships.js';

function callFriend(user, friend) {
  return user.post('/meetings', { title: 'Catch-up', inviteeIds: [friend.id] });
}

test('a call between friends belongs to no enterprise', async ({ alice, outsider }) => {
  await makeFriends(alice, outsider);
  const { id } = await callFriend(alice, outsider);
  expect(await outsider.post(`/meetings/${id}/join`)).toMatchObject({ enterpriseId: null, status: 'live' });
});

test('someone who is not a friend cannot be called', async ({ alice, outsider }) => {
  await expect(callFriend(alice, outsider)).rejects.toMatchObject({ status: 422, code: 'inviteeNotAFriend' });
});

test('ending a friendship withdraws its invitations', async ({ alice, outsider }) => {
  await makeFriends(alice, outsider);
  const { id } = await callFriend(alice, outsider);
  await outsider.delete(`/friends/${alice.id}`);
  await expect(outsider.get(`/meetings/${id}`)).rejects.toMatchObject({ status: 404 });
});
