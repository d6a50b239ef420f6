import { expect } from 'vitest';
import { listNotificationTexts, MEETING_START, test } from '../../test/meetingFixtures.js';

const listTitles = ({ items }) => items.map(({ title }) => title);

function listScheduleEntries(server, firm, user) {
  const range = { start: '2027-03-01T09:15:00.000Z', end: '2027-03-02T00:00:00.000Z' };
  return server.context.hooks.emit('schedule.list', { user, enterpriseId: firm.id, ...range }).flat();
}

test('a meeting without a start is live', ({ call }) => {
  expect(call).toMatchObject({ status: 'live', start: '2027-03-01T07:55:00.000Z' });
});

test('a booking mails its invitees', async ({ server, bob, booking }) => {
  expect(await server.listMail(bob)).toMatchObject([{ subject: expect.stringContaining(booking.title) }]);
});

test('a booking shows on the schedule of an invitee', ({ server, firm, bob, booking }) => {
  expect(listScheduleEntries(server, firm, bob)).toMatchObject([
    { kind: 'meeting', path: booking.path, end: '2027-03-01T09:30:00.000Z' },
  ]);
});

test('a cancelled booking leaves the schedule', async ({ server, firm, alice, bob, booking }) => {
  await alice.post(`${booking.path}/cancel`);
  expect(listScheduleEntries(server, firm, bob)).toEqual([]);
});

test('cancelling notifies the invitees', async ({ alice, bob, booking }) => {
  await alice.post(`${booking.path}/cancel`);
  expect((await listNotificationTexts(bob))[0]).toContain('is cancelled');
});

test('rescheduling notifies the invitees of the new time', async ({ alice, bob, booking }) => {
  await alice.patch(booking.path, { start: '2027-03-01T15:00:00+01:00' });
  expect((await listNotificationTexts(bob))[0]).toMatch(/changed the time.*15:00 \(UTC\+1\)/);
});

test('an edit keeps the fields that it leaves out', async ({ alice, booking }) => {
  const { path, ...meeting } = booking;
  expect(await alice.patch(path, { title: 'Budget' })).toEqual({ ...meeting, title: 'Budget' });
});

test('an invitee can neither edit nor cancel', async ({ bob, booking }) => {
  await expect(bob.patch(booking.path, { title: 'Mine' })).rejects.toMatchObject({ status: 403 });
  await expect(bob.post(`${booking.path}/cancel`)).rejects.toMatchObject({ status: 403 });
});

test('an admin who is not invited cannot see the meeting', async ({ firm, bob, createMeeting }) => {
  const { path } = await createMeeting({ inviteeIds: [bob.id] });
  await expect(firm.admin.get(path)).rejects.toMatchObject({ status: 404 });
  expect((await firm.admin.get(`${firm.path}/meetings`)).items).toEqual([]);
});

test('a member of another enterprise cannot be invited', async ({ outsider, createMeeting }) => {
  await expect(createMeeting({ inviteeIds: [outsider.id] })).rejects.toMatchObject({ status: 422 });
});

test('a booking that would already be over is refused', async ({ createMeeting }) => {
  await expect(createMeeting({ start: '2027-03-01T08:00:00+01:00' })).rejects.toMatchObject({
    code: 'meetingInPast',
  });
});

test('an unused booking ends at its end time', async ({ server, alice, booking }) => {
  await server.setTime('2027-03-01T10:29:59+01:00');
  expect(await alice.get(booking.path)).toMatchObject({ status: 'scheduled' });
  await server.setTime('2027-03-01T10:30:00+01:00');
  expect(await alice.get(booking.path)).toMatchObject({ status: 'ended', endReason: 'unused' });
});

test('a postponed booking outlives its former end time', async ({ server, alice, booking }) => {
  await alice.patch(booking.path, { start: '2027-03-01T15:00:00+01:00' });
  await server.setTime('2027-03-01T11:00:00+01:00');
  expect(await alice.get(booking.path)).toMatchObject({ status: 'scheduled' });
});

test('upcoming meetings are paged soonest first', async ({ firm, bob, createMeeting }) => {
  await createMeeting({ title: 'Later', start: '2027-03-02T10:00:00+01:00' });
  await createMeeting({ title: 'Sooner', start: MEETING_START });
  const firstPage = await bob.get(`${firm.path}/meetings?view=upcoming&limit=1`);
  const secondPage = await bob.get(`${firm.path}/meetings?view=upcoming&limit=1&cursor=${firstPage.next}`);
  expect([listTitles(firstPage), listTitles(secondPage), secondPage.next]).toEqual([
    ['Sooner'],
    ['Later'],
    null,
  ]);
});

test('an ended meeting moves from upcoming to past', async ({ firm, alice, booking }) => {
  await alice.post(`${booking.path}/cancel`);
  expect(listTitles(await alice.get(`${firm.path}/meetings?view=upcoming`))).toEqual([]);
  expect(listTitles(await alice.get(`${firm.path}/meetings?view=past`))).toEqual([booking.title]);
});

test('a host who leaves the enterprise has their bookings cancelled', async ({
  firm,
  alice,
  bob,
  booking,
}) => {
  await alice.post(`${firm.path}/leave`);
  expect(await bob.get(booking.path)).toMatchObject({ status: 'ended', endReason: 'cancelled' });
});

test('saving the meeting of a source again updates it', async ({ server, firm, alice, bob }) => {
  const { services, write } = server.context;
  const input = {
    sourceType: 'event',
    sourceId: 'event-1',
    enterpriseId: firm.id,
    title: 'Kick-off',
    start: MEETING_START,
  };
  const saveMeeting = (inviteeIds) =>
    write(() => services.meetings.saveSourceMeeting(alice, { ...input, inviteeIds }));
  const { id } = await saveMeeting([]);
  expect(await saveMeeting([bob.id])).toMatchObject({ id, inviteeIds: [bob.id] });
});
