import { test as baseTest } from 'vitest';
import { startTestServer } from './testServer.js';

/** Each test gets its own `server`. `alice` and `bob` are members of `firm`, and `outsider` is another firm's admin. */
export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.destroy();
  },
  firm: async ({ server }, provide) => provide(await server.createFirm()),
  alice: async ({ firm }, provide) => provide(await firm.addMember('Alice Moreau')),
  bob: async ({ firm }, provide) => provide(await firm.addMember('Bob Petit')),
  outsider: async ({ server }, provide) =>
    provide((await server.createFirm({ name: 'Other Co', adminName: 'Oscar Other' })).admin),
});
