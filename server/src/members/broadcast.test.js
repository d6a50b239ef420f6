import { expect, vi } from 'vitest';
import { test as baseTest } from '../../test/fixtures.js';

const MEMBER_COUNT = 26;
const EVENT_TYPE = 'directory.updated';

const test = baseTest.extend({
  members: async ({ firm }, provide) => {
    const members = [];
    for (let index = 0; index < MEMBER_COUNT; index += 1)
      members.push(await firm.addMember(`Member ${index}`));
    for (const member of members) member.socket = await member.openSocket();
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    await provide(members);
    vi.useRealTimers();
  },
});

function broadcastEvent({ context }, firm) {
  return context.write(() => context.services.broadcasts.broadcastEvent(firm.id, EVENT_TYPE, {}));
}

function countEvents(members) {
  return Promise.all(members.map(async ({ socket }) => (await socket.listEvents(EVENT_TYPE)).length));
}

test('an event reaches 25 members at once and the rest later, and its repeats merge', async ({
  server,
  firm,
  members,
}) => {
  await broadcastEvent(server, firm);
  await broadcastEvent(server, firm);
  await broadcastEvent(server, firm);
  expect(await countEvents(members)).toEqual([...Array(25).fill(1), 0]);

  vi.advanceTimersByTime(1000);
  expect(await countEvents(members)).toEqual([...Array(25).fill(2), 1]);
});

test('a member who is removed before their turn gets no event', async ({ server, firm, members }) => {
  const lastMember = members.at(-1);
  await broadcastEvent(server, firm);
  await firm.admin.delete(`${firm.path}/members/${lastMember.id}`);

  vi.advanceTimersByTime(1000);
  expect(await countEvents([lastMember])).toEqual([0]);
});
