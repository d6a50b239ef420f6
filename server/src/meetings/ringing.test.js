import { RING_TIMEOUT_MS } from '@daybench/rules/meetings/meetingRules';
import { MINUTE_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { listNotificationTexts, test } from '../../test/meetingFixtures.js';

const MISSED_CALL_TEXT = 'Missed video call from Alice Moreau';

async function listIncomingIds(user) {
  return (await user.get('/me/incoming-calls')).items.map(({ id }) => id);
}

test('a call rings its invitees, and not its host', async ({ alice, bob, call }) => {
  expect(await listIncomingIds(bob)).toEqual([call.id]);
  expect(await listIncomingIds(alice)).toEqual([]);
});

test('a booking does not ring', async ({ bob, booking }) => {
  expect(await listIncomingIds(bob)).not.toContain(booking.id);
});

test('an unanswered call stops ringing and leaves a notification', async ({ server, bob, call }) => {
  await server.advanceTime(RING_TIMEOUT_MS);
  expect(await listIncomingIds(bob)).not.toContain(call.id);
  expect(await listNotificationTexts(bob)).toEqual([MISSED_CALL_TEXT]);
});

test('a call that the host abandons is missed once', async ({ server, alice, bob, call }) => {
  await alice.post(`${call.path}/leave`);
  await server.advanceTime(RING_TIMEOUT_MS);
  expect(await listNotificationTexts(bob)).toEqual([MISSED_CALL_TEXT]);
});

test.for(['join', 'decline'])(
  'a call answered by %s is not missed',
  async (action, { server, bob, call }) => {
    await bob.post(`${call.path}/${action}`);
    expect(await listIncomingIds(bob)).toEqual([]);
    await server.advanceTime(RING_TIMEOUT_MS);
    expect(await listNotificationTexts(bob)).toEqual([]);
  },
);

test('a call ends once all invitees have declined', async ({ firm, bob, call }) => {
  expect(await bob.post(`${call.path}/decline`)).toMatchObject({ status: 'live' });
  expect(await firm.admin.post(`${call.path}/decline`)).toMatchObject({
    status: 'ended',
    endReason: 'declined',
  });
});

test('a person added to a call is rung', async ({ firm, alice, call }) => {
  const carol = await firm.addMember('Carol');
  await alice.patch(call.path, { inviteeIds: [...call.inviteeIds, carol.id] });
  expect(await listIncomingIds(carol)).toEqual([call.id]);
});

test('a missed call that stays unseen is mailed after 10 minutes', async ({ server, alice, bob, call }) => {
  await alice.post(`${call.path}/leave`);
  await server.advanceTime(10 * MINUTE_MS);
  expect(await server.listMail(bob)).toMatchObject([{ text: expect.stringContaining(call.path) }]);
});
