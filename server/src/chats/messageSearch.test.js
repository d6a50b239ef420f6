import { expect } from 'vitest';
import { createDirectChat, createGroup, fillChat, sendMessage } from '../../test/chatFixtures.js';
import { test } from '../../test/fixtures.js';
import { CHAT_TOKEN_PREFIX } from './matchExpression.js';

async function searchBodies(user, query, path = '/messages') {
  return (await user.get(`${path}?q=${encodeURIComponent(query)}`)).items.map(({ body }) => body);
}

test('search ignores case, accents, punctuation and width, and finds Chinese words', async ({
  firm,
  alice,
  bob,
}) => {
  const chat = await createDirectChat(firm, alice, bob);
  const french = 'L’œuvre d’Hélène est prête';
  const chinese = '请把报销单发给我';
  await sendMessage(alice, chat, french);
  await sendMessage(alice, chat, chinese);
  const expected = {
    helene: [french],
    'OEUVRE pret': [french],
    ｈｅｌｅｎｅ: [french],
    报销: [chinese],
    单: [chinese],
    销报: [],
    '"*(': [],
  };
  for (const [query, bodies] of Object.entries(expected))
    expect(await searchBodies(bob, query), query).toEqual(bodies);
});

test('search covers my chats only, or one of them', async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await sendMessage(alice, chat, 'Budget one');
  await sendMessage(alice, await createGroup(firm, alice, [bob, firm.admin]), 'Budget two');
  expect(await searchBodies(bob, 'budget')).toEqual(['Budget two', 'Budget one']);
  expect(await searchBodies(firm.admin, 'budget')).toEqual(['Budget two']);
  expect(await searchBodies(bob, 'budget', `/chats/${chat.id}/messages`)).toEqual(['Budget one']);
});

test("search does not match the token that names a message's chat", async ({ firm, alice, bob }) => {
  const chat = await createDirectChat(firm, alice, bob);
  await sendMessage(alice, chat, 'Budget');
  expect(await searchBodies(bob, CHAT_TOKEN_PREFIX + chat.id)).toEqual([]);
});

test.for([true, false])(
  'search follows edits and deletions (already indexed: %s)',
  async (isIndexed, { server, firm, alice, bob }) => {
    const [first, second] = await fillChat(server, alice, await createDirectChat(firm, alice, bob), 2);
    if (isIndexed) await searchBodies(bob, 'message');
    await alice.patch(`/messages/${first.id}`, { body: 'Invoice' });
    await alice.delete(`/messages/${second.id}`);
    expect(await searchBodies(bob, 'message')).toEqual([]);
    expect(await searchBodies(bob, 'invoice')).toEqual(['Invoice']);
  },
);

test('search pages through indexed and pending messages after a restart', async ({
  server,
  firm,
  alice,
  bob,
}) => {
  await fillChat(server, alice, await createDirectChat(firm, alice, bob), 130);
  await server.stop();
  await server.start();
  const firstPage = await bob.get('/messages?q=message&limit=100');
  const lastPage = await bob.get(`/messages?q=message&cursor=${firstPage.next}`);
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(130);
});

test('the segments of 12 batches are merged', async ({ server, firm, alice, bob }) => {
  await fillChat(server, alice, await createDirectChat(firm, alice, bob), 1200);
  const countSegments = server.context.database.prepare(
    'SELECT count(DISTINCT segid) FROM message_search_idx',
  );
  expect(countSegments.pluck().get()).toBeLessThan(8);
});
