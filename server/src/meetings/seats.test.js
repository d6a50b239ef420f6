import { expect } from 'vitest';
import { addMembers, enterCall, MEETING_START, test } from '../../test/meetingFixtures.js';

const OPENING_TIME = '2027-03-01T09:50:00+01:00';

const listNames = ({ participants }) => participants.map(({ name }) => name);

/** Closes the socket of `client`, and resolves once `observer` sees it and the seat timeout is stored. */
async function dropConnection(server, client, observer) {
  observer.frames.length = 0;
  client.socket.terminate();
  await observer.waitForEvent('call.updated', ({ participants }) =>
    participants.some(({ isConnected }) => !isConnected),
  );
  await server.context.write(() => {});
}

test('nobody joins more than 10 minutes early, the host included', async ({
  server,
  alice,
  bob,
  booking,
}) => {
  await server.setTime('2027-03-01T09:49:59+01:00');
  for (const user of [alice, bob])
    await expect(user.post(`${booking.path}/join`)).rejects.toMatchObject({
      status: 409,
      code: 'meetingNotOpen',
    });
});

test('joining 10 minutes early makes the meeting live', async ({ server, bob, booking }) => {
  await server.setTime(OPENING_TIME);
  expect(await bob.post(`${booking.path}/join`)).toMatchObject({ status: 'live' });
});

test('a stranger cannot join', async ({ firm, outsider, call }) => {
  for (const user of [outsider, await firm.addMember('Carol')])
    await expect(user.post(`${call.path}/join`)).rejects.toMatchObject({ status: 404 });
});

test('of 17 people, one invitee is refused and the host keeps a seat', async ({
  firm,
  alice,
  createMeeting,
}) => {
  const invitees = await addMembers(firm, 16);
  const { path } = await createMeeting({ inviteeIds: invitees.map(({ id }) => id) });
  const answers = await Promise.all(invitees.map((invitee) => invitee.send('POST', `${path}/join`)));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 409, body: { error: { code: 'meetingFull' } } },
  ]);
  expect((await alice.post(`${path}/join`)).participants).toHaveLength(16);
});

test('the host leaving ends the meeting for all', async ({ alice, bob, call }) => {
  await alice.post(`${call.path}/join`);
  const bobClient = await enterCall(bob, call);
  expect(await alice.post(`${call.path}/leave`)).toMatchObject({ status: 'ended', participants: [] });
  expect(await bobClient.waitForEvent('call.closed')).toMatchObject({ reason: 'finished' });
});

test('an ended meeting cannot be joined', async ({ alice, bob, call }) => {
  await alice.post(`${call.path}/leave`);
  await expect(bob.post(`${call.path}/join`)).rejects.toMatchObject({ status: 409, code: 'meetingEnded' });
});

test('the meeting ends when everyone has left', async ({ server, firm, bob, booking }) => {
  await server.setTime(MEETING_START);
  await bob.post(`${booking.path}/join`);
  await firm.admin.post(`${booking.path}/join`);
  expect(await bob.post(`${booking.path}/leave`)).toMatchObject({ status: 'live' });
  expect(await firm.admin.post(`${booking.path}/leave`)).toMatchObject({ status: 'ended' });
});

test('a room that invitees leave before the start is scheduled again', async ({ server, bob, booking }) => {
  await server.setTime(OPENING_TIME);
  await bob.post(`${booking.path}/join`);
  expect(await bob.post(`${booking.path}/leave`)).toMatchObject({ status: 'scheduled' });
});

test('a meeting in use outlives its end time', async ({ server, alice, call }) => {
  await enterCall(alice, call);
  await server.setTime('2027-03-01T12:00:00+01:00');
  expect(await alice.get(call.path)).toMatchObject({ status: 'live' });
});

test('a dropped connection keeps its seat for 60 seconds', async ({ server, alice, bob, call }) => {
  const aliceClient = await enterCall(alice, call);
  await dropConnection(server, await enterCall(bob, call), aliceClient);
  await server.advanceTime(59_999);
  expect(listNames(await alice.get(call.path))).toEqual([alice.name, bob.name]);
  await server.advanceTime(1);
  expect(listNames(await alice.get(call.path))).toEqual([alice.name]);
});

test('a host who drops and comes back has one tile', async ({ server, alice, bob, call }) => {
  const bobClient = await enterCall(bob, call);
  await dropConnection(server, await enterCall(alice, call), bobClient);
  await server.advanceTime(30_000);
  await enterCall(alice, call);
  await server.advanceTime(120_000);
  expect((await bobClient.listEvents('call.updated')).at(-1).participants).toMatchObject([
    { userId: bob.id, isConnected: true },
    { userId: alice.id, isConnected: true },
  ]);
  expect(await bob.get(call.path)).toMatchObject({ status: 'live' });
});

test('a host who stays disconnected for 60 seconds has left', async ({ server, alice, bob, call }) => {
  const bobClient = await enterCall(bob, call);
  await dropConnection(server, await enterCall(alice, call), bobClient);
  await server.advanceTime(60_000);
  expect(await bob.get(call.path)).toMatchObject({ status: 'ended' });
});

test('after a restart, seats are kept for 60 seconds', async ({ server, alice, call }) => {
  await enterCall(alice, call);
  await server.stop();
  await server.advanceTime(300_000);
  await server.start();
  const getStatus = () => server.context.services.meetings.findMeeting(call.id).status;
  await server.advanceTime(59_999);
  expect(getStatus()).toBe('live');
  await server.advanceTime(1);
  expect(getStatus()).toBe('ended');
});

test('removal from the enterprise ends the call of that person at once', async ({
  firm,
  alice,
  bob,
  call,
}) => {
  const aliceClient = await enterCall(alice, call);
  const bobClient = await enterCall(bob, call);
  await firm.admin.delete(`${firm.path}/members/${bob.id}`);
  expect(await bobClient.waitForEvent('call.closed')).toMatchObject({ reason: 'removed' });
  expect(await aliceClient.listEvents('media.close')).toHaveLength(1);
});
