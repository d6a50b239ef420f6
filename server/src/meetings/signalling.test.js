import { expect } from 'vitest';
import { addMembers, enterCall, test } from '../../test/meetingFixtures.js';

const OFFER = { type: 'offer', sdp: 'v=0' };

test('a signal reaches only the other end of its peer connection', async ({ firm, alice, bob, call }) => {
  const aliceClient = await enterCall(alice, call);
  const bobClient = await enterCall(bob, call);
  const adminClient = await enterCall(firm.admin, call);
  const { peerId } = await bobClient.waitForEvent('media.open', (peer) => peer.remoteUserId === alice.id);
  await bobClient.sendFrame('media.signal', { peerId, description: OFFER });
  expect(await aliceClient.listEvents('media.signal')).toMatchObject([{ peerId, description: OFFER }]);
  expect(await adminClient.listEvents('media.signal')).toEqual([]);
});

test('a relayed description asks for Opus DTX', async ({ alice, bob, call }) => {
  const aliceClient = await enterCall(alice, call);
  const bobClient = await enterCall(bob, call);
  const { peerId } = await bobClient.waitForEvent('media.open');
  const sdp = 'a=fmtp:111 minptime=10;useinbandfec=1';
  await bobClient.sendFrame('media.signal', { peerId, description: { type: 'offer', sdp } });
  expect((await aliceClient.waitForEvent('media.signal')).description.sdp).toBe(`${sdp};usedtx=1`);
});

test('a signal for the peer connection of two others is dropped', async ({ firm, alice, bob, call }) => {
  const aliceClient = await enterCall(alice, call);
  const bobClient = await enterCall(bob, call);
  const { peerId } = await bobClient.waitForEvent('media.open');
  const adminClient = await enterCall(firm.admin, call);
  await adminClient.sendFrame('media.signal', { peerId, description: OFFER });
  for (const client of [aliceClient, bobClient]) expect(await client.listEvents('media.signal')).toEqual([]);
});

test('a socket that is not in the call cannot start media', async ({ alice, bob, call }) => {
  await enterCall(alice, call);
  const client = await bob.openSocket();
  expect((await client.sendFrame('media.start', { roomName: call.roomName })).data.code).toBe('notInCall');
});

test('a stranger cannot enter the call', async ({ outsider, call }) => {
  const client = await outsider.openSocket();
  expect((await client.sendFrame('call.enter', { meetingId: call.id })).data.status).toBe(404);
});

test('entering on a second device closes the call on the first', async ({ server, bob, call }) => {
  const firstClient = await enterCall(bob, call);
  await enterCall(await server.signIn(bob.id), call);
  expect(await firstClient.waitForEvent('call.closed')).toMatchObject({ reason: 'replaced' });
});

test('a resuming device does not take the call from another', async ({ server, bob, call }) => {
  await enterCall(await server.signIn(bob.id), call);
  const client = await bob.openSocket();
  const { data } = await client.sendFrame('call.enter', { meetingId: call.id, isResuming: true });
  expect(data.code).toBe('callMovedElsewhere');
});

test('without Janus, a fifth camera is refused', async ({ firm, createMeeting }) => {
  const invitees = await addMembers(firm, 5);
  const call = await createMeeting({ inviteeIds: invitees.map(({ id }) => id) });
  const clients = await Promise.all(invitees.map((invitee) => enterCall(invitee, call)));
  const replies = await Promise.all(
    clients.map((client) => client.sendFrame('call.device', { device: 'camera', isOn: true })),
  );
  expect(replies.filter(({ type }) => type === 'error')).toMatchObject([
    { data: { code: 'cameraLimitReached' } },
  ]);
});

test('a second shared screen is refused', async ({ alice, bob, call }) => {
  const shareScreen = async (user) =>
    (await enterCall(user, call)).sendFrame('call.device', { device: 'screen', isOn: true });
  await shareScreen(alice);
  expect((await shareScreen(bob)).data.code).toBe('screenAlreadyShared');
});

test('the camera resolution falls as the room grows', async ({ firm, alice, bob, call }) => {
  const aliceClient = await enterCall(alice, call);
  await enterCall(bob, call);
  await enterCall(firm.admin, call);
  const events = await aliceClient.listEvents('media.encodings');
  expect(events.map(({ encodings }) => encodings.camera.maxShortSide)).toEqual([720, 720, 360]);
});

test('without TURN_URL, clients get no ICE server', async ({ alice, bob, call }) => {
  await enterCall(alice, call);
  const bobClient = await enterCall(bob, call);
  expect((await bobClient.waitForEvent('media.open')).iceServers).toEqual([]);
});
