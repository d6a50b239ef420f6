import { expect } from 'vitest';
import { MOVED_TIMING, test } from '../../test/scheduleFixtures.js';

const REMINDER_TIME = '2027-03-02T08:50:00.000Z';
const MOVED_REMINDER_TIME = '2027-03-02T12:50:00.000Z';

async function countMailAt(server, user, instant) {
  await server.setTime(instant);
  return (await server.listMail(user)).filter(({ subject }) => subject.startsWith('Reminder')).length;
}

async function confirmAllReminders(user) {
  const { items } = await user.get('/me/reminders');
  await user.put('/me/reminders/confirmation', { reminderIds: items.map(({ id }) => id) });
}

test('an unconfirmed reminder is mailed at its time', async ({ server, bob, createEvent }) => {
  await createEvent({ reminderMin: 10 });
  expect(await countMailAt(server, bob, '2027-03-02T08:49:59Z')).toBe(0);
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(1);
});

test('a confirmation stops the mail for that person only', async ({ server, alice, bob, createEvent }) => {
  await createEvent({ reminderMin: 10 });
  await confirmAllReminders(bob);
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(0);
  expect(await countMailAt(server, alice, REMINDER_TIME)).toBe(1);
});

test('a confirmation does not cover a moved event', async ({ server, alice, bob, createEvent }) => {
  const { id } = await createEvent({ reminderMin: 10 });
  await confirmAllReminders(bob);
  await alice.patch(`/events/${id}`, MOVED_TIMING);
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(0);
  expect(await countMailAt(server, bob, MOVED_REMINDER_TIME)).toBe(1);
});

test('a confirmation ends at sign-out', async ({ server, bob, createEvent }) => {
  await createEvent({ reminderMin: 10 });
  await confirmAllReminders(bob);
  await bob.post('/auth/sign-out');
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(1);
});

test('someone who declined gets no reminder', async ({ server, bob, createEvent }) => {
  const { id } = await createEvent({ reminderMin: 10 });
  await bob.post(`/events/${id}/decline`);
  expect((await bob.get('/me/reminders')).items).toEqual([]);
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(0);
});

test('a series reminds again after a cancelled occurrence', async ({ server, alice, bob, createEvent }) => {
  const { id } = await createEvent({ reminderMin: 10, repeat: 'daily' });
  await alice.delete(`/events/${id}/occurrences/2027-03-03`);
  expect(await countMailAt(server, bob, REMINDER_TIME)).toBe(1);
  expect(await countMailAt(server, bob, '2027-03-03T08:50:00Z')).toBe(1);
  expect(await countMailAt(server, bob, '2027-03-04T08:50:00Z')).toBe(2);
});

test('no reminder is mailed for an event that ended during downtime', async ({
  server,
  bob,
  createEvent,
}) => {
  await createEvent({ reminderMin: 10 });
  expect(await countMailAt(server, bob, '2027-03-02T12:00:00Z')).toBe(0);
});

test('an all-day reminder rings at 09:00, also across a clock change', async ({ bob, createEvent }) => {
  await createEvent({ isAllDay: true, startDate: '2027-03-28', endDate: '2027-03-28', reminderMin: 1440 });
  expect((await bob.get('/me/reminders')).items).toMatchObject([{ remindAt: '2027-03-27T08:00:00.000Z' }]);
});
