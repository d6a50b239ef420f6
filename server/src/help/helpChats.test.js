import { DAY_MS, MINUTE_MS } from '@daybench/rules/time';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../../test/ticketFixtures.js';

const QUESTION = 'The printer has a paper jam';

/** `chatPath` is a conversation in which the bot has answered Alice. `queuedPath` is the same, handed off in hours. */
const test = baseTest.extend({
  chatPath: async ({ firm, alice }, provide) => {
    const { id } = await alice.post(`${firm.path}/help-chats`);
    await alice.post(`/help-chats/${id}/messages`, { body: QUESTION });
    await provide(`/help-chats/${id}`);
  },
  queuedPath: async ({ provider, alice, chatPath }, provide) => {
    await provider.admin.patch('/provider', {
      staffedHours: [{ weekdays: [1], start: '08:00', end: '18:00' }],
    });
    await alice.post(`${chatPath}/hand-off`);
    await provide(chatPath);
  },
  listTickets: async ({ firm }, provide) =>
    provide(async () => (await firm.admin.get(`${firm.path}/tickets`)).items),
});

describe('the bot', () => {
  test('gives the steps in the language of the call', async ({ alice, chatPath }) => {
    const [, answer] = (await alice.get(chatPath, { 'Accept-Language': 'zh-TW' })).messages;
    expect(answer.kind).toBe('article');
    expect(answer.articles[0]).toMatchObject({
      title: '印表機卡紙',
      steps: expect.arrayContaining([expect.stringContaining('機蓋')]),
    });
  });

  test('gives the article that the user chooses', async ({ alice, chatPath }) => {
    const { messages } = await alice.post(`${chatPath}/choice`, { articleId: 'vpn' });
    expect(messages.at(-1)).toMatchObject({ kind: 'article', articles: [{ id: 'vpn' }] });
    await expect(alice.post(`${chatPath}/choice`, { articleId: 'none' })).rejects.toMatchObject({
      status: 422,
    });
  });

  test('keeps one conversation until its steps have helped', async ({ firm, alice, chatPath }) => {
    expect((await alice.post(`${firm.path}/help-chats`)).messages).toHaveLength(2);
    await alice.post(`${chatPath}/feedback`, { isHelpful: true });
    expect((await alice.post(`${firm.path}/help-chats`)).messages).toEqual([]);
  });

  test('ends a conversation after a day without a message', async ({ server, alice, chatPath }) => {
    await server.advanceTime(DAY_MS);
    expect(await alice.get(chatPath)).toMatchObject({ status: 'ended', ticketId: null });
  });

  test('answers from a catalog that the operator has replaced', async ({ server, alice, chatPath }) => {
    const { catalogs } = server.context.services;
    const [first, ...others] = catalogs.getCatalog('help-articles');
    await server.context.write(() =>
      catalogs.replaceCatalog('help-articles', [{ ...first, id: 'plotter', title: 'Plotter' }, ...others]),
    );
    const { messages } = await alice.post(`${chatPath}/messages`, { body: 'plotter' });
    expect(messages.at(-1).articles[0].id).toBe('plotter');
  });

  test('shares a catalog of at least 40 articles with Diagnose', async ({ alice }) => {
    expect((await alice.get('/help-articles')).items.length).toBeGreaterThanOrEqual(40);
    const { items } = await alice.get('/help-articles?category=meeting');
    expect(items.map(({ id }) => id)).toEqual(['meeting-audio', 'meeting-camera', 'projector']);
  });
});

describe('access', () => {
  test('before the hand-off only the user sees a conversation', async ({ firm, bob, agent, chatPath }) => {
    for (const user of [firm.admin, bob, agent])
      await expect(user.get(chatPath)).rejects.toMatchObject({ status: 404 });
  });

  test('after the hand-off agents see it, and the admin still does not', async ({
    firm,
    agent,
    queuedPath,
  }) => {
    expect((await agent.get('/provider/help-chats')).items).toMatchObject([
      { userName: 'Alice Moreau', question: QUESTION },
    ]);
    await expect(firm.admin.get(queuedPath)).rejects.toMatchObject({ status: 404 });
    await expect(firm.admin.get('/provider/help-chats')).rejects.toMatchObject({ status: 403 });
  });
});

describe('Talk to agent', () => {
  test('outside staffed hours opens one ticket, with the transcript', async ({
    alice,
    chatPath,
    listTickets,
  }) => {
    const answers = await Promise.all([1, 2].map(() => alice.send('POST', `${chatPath}/hand-off`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listTickets()).toMatchObject([{ status: 'open' }]);
    const { problem } = await alice.get(`/tickets/${(await alice.get(chatPath)).ticketId}`);
    expect(problem.split('\n')).toEqual([
      `Alice Moreau: ${QUESTION}`,
      'Assistant: Gave the steps for “Paper jams in the printer”.',
      'Alice Moreau: Asked for an agent.',
    ]);
  });

  test('in hours opens a ticket after 10 unanswered minutes', async ({
    server,
    alice,
    queuedPath,
    listTickets,
  }) => {
    await server.advanceTime(10 * MINUTE_MS - 1);
    await alice.post(`${queuedPath}/messages`, { body: 'Anyone there?' });
    expect(await listTickets()).toEqual([]);
    await server.advanceTime(1);
    expect(await listTickets()).toMatchObject([{ id: (await alice.get(queuedPath)).ticketId }]);
  });

  test('opens no ticket once an agent has answered', async ({ server, alice, agent, queuedPath }) => {
    await agent.post(`${queuedPath}/messages`, { body: 'Which tray?' });
    await server.advanceTime(11 * MINUTE_MS);
    expect(await alice.get(queuedPath)).toMatchObject({
      status: 'agent',
      agentName: agent.name,
      ticketId: null,
    });
  });

  test('opens no second ticket for a user who did not wait', async ({
    server,
    alice,
    queuedPath,
    listTickets,
  }) => {
    await alice.post(`${queuedPath}/ticket`);
    await server.advanceTime(11 * MINUTE_MS);
    expect(await listTickets()).toHaveLength(1);
  });

  test('ends without a ticket when the user leaves the firm', async ({
    server,
    firm,
    alice,
    agent,
    queuedPath,
  }) => {
    await alice.post(`${firm.path}/leave`);
    await server.advanceTime(11 * MINUTE_MS);
    expect(await agent.get(queuedPath)).toMatchObject({ status: 'ended', ticketId: null });
  });

  test('notifies the user once for a run of replies', async ({ alice, agent, queuedPath }) => {
    const socket = await alice.openSocket();
    for (const body of ['Hello', 'Which tray?']) await agent.post(`${queuedPath}/messages`, { body });
    expect(await socket.listEvents('notification.new')).toMatchObject([
      { text: 'Karim Benali wrote in the help chat' },
    ]);
  });
});

test('a reply is kept after the provider has closed', async ({ provider, alice, queuedPath }) => {
  await provider.admin.post(`${queuedPath}/messages`, { body: 'Which printer?' });
  await provider.admin.delete(provider.path);
  const { messages } = await alice.post(`${queuedPath}/messages`, { body: 'The large one' });
  expect(messages.at(-1).body).toBe('The large one');
});
