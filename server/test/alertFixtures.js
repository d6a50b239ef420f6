import { createHookSender } from './alertSetup.js';
import { test as baseTest } from './ticketFixtures.js';

/** Adds `sendHook(body, source)`, `addDevice(input)` and `listAlerts(user, query)`, all for `firm`. */
export const test = baseTest.extend({
  sendHook: async ({ server, firm }, provide) => provide(await createHookSender(server, firm)),
  addDevice: async ({ firm }, provide) =>
    provide((input) => firm.admin.post(`${firm.path}/devices`, { name: 'NAS', type: 'server', ...input })),
  listAlerts: async ({ firm }, provide) =>
    provide(async (user = firm.admin, query = '') => (await user.get(`${firm.path}/alerts${query}`)).items),
});
