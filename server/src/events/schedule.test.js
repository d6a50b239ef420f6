import { expect } from 'vitest';
import { EVENT_INPUT, MOVED_TIMING, test } from '../../test/scheduleFixtures.js';

const toDayQuery = (date, timeZone = 'Europe/Paris') => ({ firstDate: date, lastDate: date, timeZone });

/** The afternoon of 2 March and all of 3 March. */
async function createApprovedLeave(firm, user) {
  const { id } = await user.post(`${firm.path}/requests`, {
    type: 'leave',
    subtype: 'sick',
    start: '2027-03-02T13:30:00+01:00',
    end: '2027-03-03T18:00:00+01:00',
    reason: 'Surgery',
    approverIds: [firm.admin.id],
  });
  await firm.admin.post(`/requests/${id}/approve`);
}

async function getAvailability(firm, user, input) {
  const { items } = await firm.admin.post(`${firm.path}/availability`, { userIds: [user.id], ...input });
  return items[0];
}

test('an event across midnight is on both days', async ({ bob, createEvent, listEntries }) => {
  await createEvent({ start: '2027-03-02T22:00:00+01:00', end: '2027-03-03T02:00:00+01:00' });
  expect(await listEntries(bob, toDayQuery('2027-03-02'))).toHaveLength(1);
  expect(await listEntries(bob, toDayQuery('2027-03-03'))).toHaveLength(1);
});

test('an event that ends at midnight is not on the next day', async ({ bob, createEvent, listEntries }) => {
  await createEvent({ end: '2027-03-03T00:00:00+01:00' });
  expect(await listEntries(bob, toDayQuery('2027-03-03'))).toEqual([]);
});

test.for(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'an all-day event keeps its date in %s',
  async (timeZone, { bob, createEvent, listEntries }) => {
    await createEvent({ isAllDay: true, startDate: '2027-03-10', endDate: '2027-03-10' });
    const dates = ['2027-03-09', '2027-03-10', '2027-03-11'];
    const entryLists = await Promise.all(dates.map((date) => listEntries(bob, toDayQuery(date, timeZone))));
    expect(entryLists.map((entries) => entries.length)).toEqual([0, 1, 0]);
  },
);

test('approved leave shows by half-day', async ({ firm, bob, listEntries }) => {
  await createApprovedLeave(firm, bob);
  expect(await listEntries(bob)).toMatchObject([
    { kind: 'leave', startDate: '2027-03-02', half: 2 },
    { kind: 'leave', startDate: '2027-03-03', half: null },
  ]);
});

test("a task's due date shows for its assignee", async ({ firm, alice, bob, listEntries }) => {
  await alice.post(`${firm.path}/tasks`, { title: 'Order paper', assigneeId: bob.id, due: EVENT_INPUT.end });
  expect(await listEntries(bob)).toMatchObject([
    { kind: 'task', title: 'Order paper', start: EVENT_INPUT.end },
  ]);
});

test("the firm's days off show", async ({ firm, bob, listEntries }) => {
  await firm.admin.put(`${firm.path}/calendar/2027-03-29`, { working: false });
  expect(await listEntries(bob)).toMatchObject([{ kind: 'dayOff', startDate: '2027-03-29' }]);
});

test('a range of more than 62 days is refused', async ({ bob, listEntries }) => {
  await expect(listEntries(bob, { lastDate: '2027-05-02' })).rejects.toMatchObject({ status: 422 });
});

test('an outsider cannot read a schedule', async ({ outsider, listEntries }) => {
  await expect(listEntries(outsider)).rejects.toMatchObject({ status: 404 });
});

test('an attendee is busy, with no reason given', async ({ firm, bob, createEvent }) => {
  await createEvent();
  expect(await getAvailability(firm, bob, EVENT_INPUT)).toEqual({ userId: bob.id, status: 'busy' });
});

test('someone on leave is away, with no reason given', async ({ firm, bob }) => {
  await createApprovedLeave(firm, bob);
  expect(await getAvailability(firm, bob, MOVED_TIMING)).toEqual({ userId: bob.id, status: 'away' });
});

test('afternoon leave keeps the morning free', async ({ firm, bob }) => {
  await createApprovedLeave(firm, bob);
  expect(await getAvailability(firm, bob, EVENT_INPUT)).toMatchObject({ status: 'free' });
});

test('the event being edited makes nobody busy', async ({ firm, bob, createEvent }) => {
  const { id } = await createEvent({ attendeeIds: [bob.id, firm.admin.id] });
  expect(await getAvailability(firm, bob, { ...EVENT_INPUT, excludedEventId: id })).toMatchObject({
    status: 'free',
  });
});

test('an event that the caller cannot see cannot be excluded', async ({ firm, bob, createEvent }) => {
  const { id } = await createEvent();
  await expect(getAvailability(firm, bob, { ...EVENT_INPUT, excludedEventId: id })).rejects.toMatchObject({
    status: 404,
  });
});
