import { expect, vi } from 'vitest';
import { createRandom } from '../../../../bench/support/benchData.js';
import { getUnreadCount } from '../../../../server/test/chatFixtures.js';
import { POLL_OPTIONS, test } from '../../../test/messengerFixtures';

const SEED = Number(process.env.TEST_SEED ?? 1);
const ROUND_COUNT = 50;
const MESSAGES_PER_ROUND = 20;
const LAST_READ_ROUND = 40;

/** Makes `device` lose its `frameCount`th next frame of `type`, and calls `onDrop(socket)` at that moment. */
function dropFrame(device, type, frameCount, onDrop) {
  let remainingCount = frameCount;
  device.shouldDropFrame = (frame, socket) => {
    if (frame.type !== type) return false;
    remainingCount -= 1;
    if (remainingCount === 0) onDrop?.(socket);
    return remainingCount === 0;
  };
}

const FAULTS = {
  lostAck: ({ device, frameCount }) => dropFrame(device, 'ack', frameCount),
  droppedConnection: ({ device, frameCount }) =>
    dropFrame(device, 'message.new', frameCount, (socket) => socket.terminate()),
  async airplaneMode({ device }) {
    device.goOffline();
    await device.goOnline();
  },
  async appRestart({ device, chat }) {
    await device.restartApp();
    await device.openChat(chat);
  },
  async serverRestart({ server }) {
    await server.stop();
    await server.start();
  },
};

async function listStoredMessages(user, chat, cursor = '') {
  const { items, next } = await user.get(`/chats/${chat.id}/messages?limit=200&cursor=${cursor}`);
  return [...(next ? await listStoredMessages(user, chat, next) : []), ...items.reverse()];
}

const listBodies = (messages) => messages.map(({ body }) => body);

test(
  `1,000 messages arrive once and in order through faults (seed ${SEED})`,
  { timeout: 120_000 },
  async ({ server, startDevice, alice, bob, chat }) => {
    const random = createRandom(SEED);
    const people = [];
    for (const user of [alice, bob]) {
      const device = await startDevice(user, { ackTimeoutMs: 300 });
      await device.openChat(chat);
      people.push({ user, device, sentBodies: [], shownMessages: [] });
    }

    function sendRandomMessage() {
      const { user, device, sentBodies } = random.pickItem(people);
      sentBodies.push(`${user.name} ${sentBodies.length + 1}`);
      device.sendText(chat, sentBodies.at(-1));
    }

    async function recordShownMessages({ device, shownMessages }, round) {
      const conversation = device.conversations.getConversation(chat.id);
      const listUnrecorded = () =>
        conversation.store
          .getState()
          .latestMessages.filter(({ sequence }) => sequence > shownMessages.length);
      await vi.waitUntil(() => listUnrecorded().length >= MESSAGES_PER_ROUND, POLL_OPTIONS);
      shownMessages.push(...listUnrecorded());
      if (round <= LAST_READ_ROUND) conversation.markShown(shownMessages.at(-1));
    }

    for (let round = 1; round <= ROUND_COUNT; round += 1) {
      for (let count = 0; count < MESSAGES_PER_ROUND; count += 1) sendRandomMessage();
      // A round trip, so that the fault finds messages in flight.
      await alice.get('/me');
      const injectFault = Object.values(FAULTS)[round % Object.keys(FAULTS).length];
      await injectFault({
        server,
        chat,
        device: random.pickItem(people).device,
        frameCount: 1 + random.pickInteger(3),
      });
      for (const person of people) await recordShownMessages(person, round);
      if (round === LAST_READ_ROUND) {
        for (const { user } of people)
          await expect.poll(() => getUnreadCount(user, chat), POLL_OPTIONS).toBe(0);
      }
    }

    for (const { device } of people) await expect.poll(device.getQueuedEntries, POLL_OPTIONS).toEqual([]);
    const stored = await listStoredMessages(alice, chat);
    const unread = stored.slice(LAST_READ_ROUND * MESSAGES_PER_ROUND);
    expect(stored).toHaveLength(1000);
    for (const { user, sentBodies, shownMessages } of people) {
      expect(listBodies(stored.filter(({ senderId }) => senderId === user.id))).toEqual(sentBodies);
      expect(listBodies(shownMessages)).toEqual(listBodies(stored));
      expect(await getUnreadCount(user, chat)).toBe(
        unread.filter(({ senderId }) => senderId !== user.id).length,
      );
    }
  },
);
