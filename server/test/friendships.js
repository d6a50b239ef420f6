import { randomUUID } from 'node:crypto';

export async function issueQrPayload(user) {
  return (await user.post('/me/qr', { nonce: randomUUID() })).payload;
}

export async function requestFriendship(user, other) {
  return user.post('/friends/scan', { payload: await issueQrPayload(other) });
}

export async function makeFriends(user, other) {
  await requestFriendship(user, other);
  await other.post(`/friends/${user.id}/accept`);
}
