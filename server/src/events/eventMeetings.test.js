import { expect } from 'vitest';
import { test as baseTest, EVENT_INPUT, MOVED_TIMING } from '../../test/scheduleFixtures.js';

const test = baseTest.extend({
  event: async ({ alice, createEvent }, provide) => {
    const { id } = await createEvent({ repeat: 'weekly' });
    await provide(await alice.post(`/events/${id}/meeting`));
  },
});

async function getCurrentMeeting(user, event) {
  const { meetingId } = await user.get(`/events/${event.id}`);
  return user.get(`/meetings/${meetingId}`);
}

test("the meeting has the event's time and attendees", async ({ bob, event }) => {
  expect(await getCurrentMeeting(bob, event)).toMatchObject({
    start: EVENT_INPUT.start,
    durationMin: 60,
    inviteeIds: [bob.id],
  });
});

test('attaching twice keeps one meeting', async ({ alice, event }) => {
  expect(await alice.post(`/events/${event.id}/meeting`)).toMatchObject({ meetingId: event.meetingId });
});

test('an attendee cannot attach a meeting', async ({ bob, event }) => {
  await expect(bob.post(`/events/${event.id}/meeting`)).rejects.toMatchObject({ status: 403 });
});

test('moving the event moves its meeting', async ({ alice, event }) => {
  await alice.patch(`/events/${event.id}`, MOVED_TIMING);
  expect(await alice.get(`/meetings/${event.meetingId}`)).toMatchObject({
    start: MOVED_TIMING.start,
    durationMin: 90,
  });
});

test.for(['', '/meeting'])('DELETE /events/ID%s ends the meeting', async (suffix, { alice, event }) => {
  await alice.delete(`/events/${event.id}${suffix}`);
  expect(await alice.get(`/meetings/${event.meetingId}`)).toMatchObject({ status: 'ended' });
});

test('a series books its next meeting when an occurrence ends', async ({ server, bob, event }) => {
  await server.setTime(EVENT_INPUT.end);
  expect(await getCurrentMeeting(bob, event)).toMatchObject({
    start: '2027-03-09T09:00:00.000Z',
    status: 'scheduled',
  });
});

test("the attendee who takes over a leaver's event hosts its meeting", async ({
  firm,
  alice,
  bob,
  event,
}) => {
  await alice.post(`${firm.path}/leave`);
  expect(await getCurrentMeeting(bob, event)).toMatchObject({ hostId: bob.id, status: 'scheduled' });
});

test("an event's booked meeting cannot be cancelled on its own", async ({ alice, event }) => {
  await expect(alice.post(`/meetings/${event.meetingId}/cancel`)).rejects.toMatchObject({
    status: 409,
    code: 'meetingFollowsSource',
  });
});
