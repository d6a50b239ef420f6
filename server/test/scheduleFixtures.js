import { test as baseTest } from './fixtures.js';

/** Tuesday 2 March 2027, 10:00-11:00 in Lyon. */
export const EVENT_INPUT = {
  title: 'Design review',
  start: '2027-03-02T09:00:00.000Z',
  end: '2027-03-02T10:00:00.000Z',
};
export const MOVED_TIMING = { start: '2027-03-02T13:00:00.000Z', end: '2027-03-02T14:30:00.000Z' };

export async function listNotificationTexts(user) {
  return (await user.get('/notifications')).items.map(({ text }) => text);
}

/** `createEvent` makes an event of Alice's that Bob attends. `listEntries` reads a schedule, of March by default. */
export const test = baseTest.extend({
  createEvent: async ({ firm, alice, bob }, provide) =>
    provide((input) =>
      alice.post(`${firm.path}/events`, { ...EVENT_INPUT, attendeeIds: [bob.id], ...input }),
    ),
  listEntries: async ({ firm }, provide) =>
    provide(async (user, query) => {
      const search = new URLSearchParams({ firstDate: '2027-03-01', lastDate: '2027-03-31', ...query });
      return (await user.get(`${firm.path}/schedule?${search}`)).items;
    }),
});
