import { expect } from 'vitest';
import { EVENT_INPUT, listNotificationTexts, MOVED_TIMING, test } from '../../test/scheduleFixtures.js';

test('an admin who is not invited cannot see an event', async ({ firm, createEvent }) => {
  const { id } = await createEvent();
  await expect(firm.admin.get(`/events/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('an attendee lists the event', async ({ firm, bob, createEvent }) => {
  const { id } = await createEvent();
  expect((await bob.get(`${firm.path}/events`)).items).toMatchObject([
    { id, ...EVENT_INPUT, attendeeIds: [bob.id] },
  ]);
});

test('an attendee cannot edit', async ({ bob, createEvent }) => {
  const { id } = await createEvent();
  await expect(bob.patch(`/events/${id}`, { title: 'Mine' })).rejects.toMatchObject({ status: 403 });
});

test('an outsider cannot be invited', async ({ outsider, createEvent }) => {
  await expect(createEvent({ attendeeIds: [outsider.id] })).rejects.toMatchObject({ code: 'notAMember' });
});

test.for([
  [{ end: EVENT_INPUT.start }, 'end'],
  [{ start: 'tomorrow' }, 'start'],
  [{ end: '2027-09-01T00:00:00Z' }, 'end'],
  [{ isAllDay: true }, 'startDate'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ repeat: 'daily', end: '2027-03-04T00:00:00Z' }, 'repeat'],
  [{ repeat: 'daily', repeatUntil: '2027-03-01' }, 'repeatUntil'],
  [{ repeat: 'weekdays', isAllDay: true, startDate: '2027-03-06', endDate: '2027-03-06' }, 'repeat'],
])('%j is refused on %s', async ([input, expectedField], { createEvent }) => {
  const error = await createEvent(input).catch((refusal) => refusal);
  expect(Object.keys(error.fields)).toEqual([expectedField]);
});

test('an invitation is mailed', async ({ server, bob, createEvent }) => {
  await createEvent();
  const [mail] = await server.listMail(bob);
  expect(mail.subject).toMatch(
    /^Alice Moreau invited you: Design review, Tuesday 2 March.*10:00 \(UTC\+1\)$/,
  );
});

test('a decline notifies the owner', async ({ alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await bob.post(`/events/${id}/decline`);
  expect(await listNotificationTexts(alice)).toEqual([expect.stringContaining('Bob Petit declined')]);
});

test('a change notifies attendees', async ({ alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await alice.patch(`/events/${id}`, MOVED_TIMING);
  expect((await listNotificationTexts(bob))[0]).toMatch(/changed an event.*14:00/);
});

test('saving without a change notifies nobody', async ({ alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await alice.patch(`/events/${id}`, EVENT_INPUT);
  expect(await listNotificationTexts(bob)).toEqual([expect.stringContaining('invited you')]);
});

test.for([
  [{ title: 'Review' }, 'accepted'],
  [MOVED_TIMING, 'pending'],
])('after the change %j an acceptance is %s', async ([changes, response], { alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await bob.post(`/events/${id}/accept`);
  expect((await alice.patch(`/events/${id}`, changes)).attendees).toMatchObject([{ response }]);
});

test('a cancelled event leaves the schedule', async ({ alice, bob, createEvent, listEntries }) => {
  const { id } = await createEvent({ repeat: 'daily' });
  await alice.delete(`/events/${id}`);
  expect(await listEntries(bob)).toEqual([]);
});

test('a cancelled event cannot be accepted', async ({ alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await alice.delete(`/events/${id}`);
  await expect(bob.post(`/events/${id}/accept`)).rejects.toMatchObject({ status: 409 });
});

test('starting the group chat twice opens the same chat', async ({ alice, bob, createEvent }) => {
  const { id } = await createEvent();
  const chat = await alice.post(`/events/${id}/chat`);
  expect(await bob.post(`/events/${id}/chat`)).toMatchObject({
    id: chat.id,
    sourceType: 'event',
    sourceId: id,
  });
});

test('the chat follows the attendees', async ({ firm, alice, createEvent }) => {
  const { id } = await createEvent();
  const chat = await alice.post(`/events/${id}/chat`);
  await alice.patch(`/events/${id}`, { attendeeIds: [firm.admin.id] });
  const { memberIds } = await alice.get(`/chats/${chat.id}`);
  expect(new Set(memberIds)).toEqual(new Set([alice.id, firm.admin.id]));
});

test('a leaver is removed from future events', async ({ firm, alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await bob.post(`${firm.path}/leave`);
  expect(await alice.get(`/events/${id}`)).toMatchObject({ attendeeIds: [] });
});

test("a leaver's event passes to an attendee", async ({ firm, alice, bob, createEvent }) => {
  const { id } = await createEvent();
  await alice.post(`${firm.path}/leave`);
  expect(await bob.get(`/events/${id}`)).toMatchObject({ ownerId: bob.id, attendeeIds: [] });
});
