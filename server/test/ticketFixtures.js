import { test as baseTest } from './fixtures.js';
import { createTicketDriver, setUpProvider } from './ticketSetup.js';

/** Adds `provider` (see setUpProvider), its `agent`, and `createTicket(status)` for tickets of Alice's. */
export const test = baseTest.extend({
  provider: async ({ server }, provide) => provide(await setUpProvider(server)),
  agent: async ({ provider }, provide) => provide(await provider.addAgent('Karim Benali')),
  createTicket: async ({ firm, alice, agent }, provide) =>
    provide(createTicketDriver({ firm, requester: alice, agent })),
});
