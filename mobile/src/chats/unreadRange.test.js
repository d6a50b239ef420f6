import { expect, test } from 'vitest';
import { updateUnreadRange } from './unreadRange';

/** `senderIds` are those of the loaded messages, which end at `lastSequence`. */
function buildState({ readSequence, lastSequence, senderIds }) {
  const firstSequence = lastSequence - senderIds.length + 1;
  return {
    chat: { lastSequence, members: [{ userId: 'me', readSequence }] },
    latestMessages: senderIds.map((senderId, index) => ({ senderId, sequence: firstSequence + index })),
  };
}

test('own messages neither start the range nor count in it', () => {
  const state = buildState({
    readSequence: 1,
    lastSequence: 5,
    senderIds: ['bob', 'me', 'bob', 'me', 'bob'],
  });
  expect(updateUnreadRange(null, state, 'me')).toEqual({ firstSequence: 3, lastSequence: 5, count: 2 });
});

test('the range includes unread messages that are not loaded', () => {
  const state = buildState({ readSequence: 10, lastSequence: 500, senderIds: ['bob', 'bob'] });
  expect(updateUnreadRange(null, state, 'me')).toMatchObject({ firstSequence: 11, count: 490 });
});

test('a catch-up extends the range that the cache gave', () => {
  const state = buildState({ readSequence: 2, lastSequence: 3, senderIds: ['bob', 'bob', 'bob'] });
  const cachedRange = { firstSequence: 2, lastSequence: 2, count: 1 };
  expect(updateUnreadRange(cachedRange, state, 'me')).toMatchObject({ firstSequence: 2, count: 2 });
});
