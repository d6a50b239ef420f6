import { createDirectChat } from '../../server/test/chatFixtures.js';
import { test as serverTest } from '../../server/test/fixtures.js';
import { createTestDevice } from './messengerClient';

export const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

/** `chat` is between `alice` and `bob`, and `device` is Alice's. `startDevice(user, options)` connects another. */
export const test = serverTest.extend({
  chat: async ({ firm, alice, bob }, provide) => provide(await createDirectChat(firm, alice, bob)),
  startDevice: async ({ server }, provide) => {
    const devices = [];
    await provide(async (user, options) => {
      const device = createTestDevice(server, user, options);
      devices.push(device);
      await device.goOnline();
      return device;
    });
    await Promise.all(devices.map((device) => device.stopApp()));
  },
  device: async ({ startDevice, alice }, provide) => provide(await startDevice(alice)),
});
