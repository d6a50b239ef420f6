import { expect } from 'vitest';
import { test } from '../../test/scheduleFixtures.js';

const listDates = (entries) => entries.map(({ date }) => date);

test('a weekly series keeps its wall-clock time when clocks change', async ({
  bob,
  createEvent,
  listEntries,
}) => {
  await createEvent({ repeat: 'weekly' });
  expect(await listEntries(bob, { firstDate: '2027-03-22' })).toMatchObject([
    { start: '2027-03-23T09:00:00.000Z' },
    { start: '2027-03-30T08:00:00.000Z' },
  ]);
});

test('an occurrence in the skipped hour starts one hour later', async ({ bob, createEvent, listEntries }) => {
  await createEvent({
    repeat: 'daily',
    start: '2027-03-02T02:30:00+01:00',
    end: '2027-03-02T03:00:00+01:00',
  });
  const entries = await listEntries(bob, { firstDate: '2027-03-28', lastDate: '2027-03-28' });
  expect(entries).toMatchObject([{ start: '2027-03-28T01:30:00.000Z' }]);
});

test('a weekday series skips the weekend and includes its last date', async ({
  bob,
  createEvent,
  listEntries,
}) => {
  await createEvent({ repeat: 'weekdays', repeatUntil: '2027-03-08' });
  expect(listDates(await listEntries(bob, { firstDate: '2027-03-05' }))).toEqual([
    '2027-03-05',
    '2027-03-08',
  ]);
});

test('a monthly series on the 31st uses the last day of a shorter month', async ({
  bob,
  createEvent,
  listEntries,
}) => {
  await createEvent({ repeat: 'monthly', isAllDay: true, startDate: '2027-01-31', endDate: '2027-01-31' });
  expect(listDates(await listEntries(bob, { firstDate: '2027-02-01' }))).toEqual([
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('a monthly series has no extra date in a range that starts after its day', async ({
  bob,
  createEvent,
  listEntries,
}) => {
  await createEvent({ repeat: 'monthly' });
  expect(listDates(await listEntries(bob, { firstDate: '2027-04-15', lastDate: '2027-05-31' }))).toEqual([
    '2027-05-02',
  ]);
});

test('cancelling one occurrence keeps the others', async ({ alice, createEvent, listEntries }) => {
  const { id } = await createEvent({ repeat: 'weekly', repeatUntil: '2027-03-16' });
  await alice.delete(`/events/${id}/occurrences/2027-03-09`);
  expect(listDates(await listEntries(alice))).toEqual(['2027-03-02', '2027-03-16']);
});

test('a date outside the series is not found', async ({ alice, createEvent }) => {
  const { id } = await createEvent({ repeat: 'weekly' });
  await expect(alice.delete(`/events/${id}/occurrences/2027-03-10`)).rejects.toMatchObject({ status: 404 });
});

test('an occurrence can move past the end of its series', async ({ alice, createEvent, listEntries }) => {
  const { id } = await createEvent({ repeat: 'weekly', repeatUntil: '2027-03-09' });
  const timing = { start: '2027-04-20T09:00:00.000Z', end: '2027-04-20T10:00:00.000Z' };
  await alice.patch(`/events/${id}/occurrences/2027-03-09`, timing);
  expect(listDates(await listEntries(alice))).toEqual(['2027-03-02']);
  expect(await listEntries(alice, { firstDate: '2027-04-01', lastDate: '2027-04-30' })).toMatchObject([
    timing,
  ]);
});

test('a series edit overrides only the fields that it changes', async ({
  alice,
  createEvent,
  listEntries,
}) => {
  const { id } = await createEvent({ repeat: 'weekly', repeatUntil: '2027-03-16' });
  await alice.patch(`/events/${id}/occurrences/2027-03-09`, { title: 'Special', place: 'Roof' });
  await alice.delete(`/events/${id}/occurrences/2027-03-16`);
  await alice.patch(`/events/${id}`, { title: 'Review' });
  expect(await listEntries(alice)).toMatchObject([
    { title: 'Review', place: null },
    { title: 'Review', place: 'Roof' },
  ]);
});
