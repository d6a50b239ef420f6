import { HOUR_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';

async function listNumbers(user, query) {
  const { items } = await user.get(`/provider/tickets?${new URLSearchParams(query)}`);
  return items.map((ticket) => ticket.number);
}

test('each view lists its tickets, and the counts agree', async ({ agent, createTicket }) => {
  for (const status of ['open', 'quoted', 'disputed', 'closed']) await createTicket(status);
  expect(await listNumbers(agent, { view: 'unassigned' })).toEqual([1]);
  expect(await listNumbers(agent, { view: 'mine' })).toEqual([2, 3]);
  expect(await listNumbers(agent, { view: 'waiting' })).toEqual([2]);
  expect(await listNumbers(agent, { view: 'disputed' })).toEqual([3]);
  expect(await listNumbers(agent, { view: 'all' })).toEqual([4, 3, 2, 1]);
  expect(await agent.get('/provider/ticket-counts')).toEqual({
    unassigned: 1,
    mine: 2,
    waiting: 1,
    disputed: 1,
  });
});

test("an agent's lists, search and counts omit another agent's ticket", async ({
  provider,
  createTicket,
}) => {
  const otherAgent = await provider.addAgent('Mei Zhang');
  await createTicket('quoted');
  for (const query of [{ view: 'waiting' }, { view: 'all' }, { q: 'printer' }]) {
    expect(await listNumbers(otherAgent, query)).toEqual([]);
    expect(await listNumbers(provider.admin, query)).toEqual([1]);
  }
  expect(await otherAgent.get('/provider/ticket-counts')).toMatchObject({ waiting: 0 });
});

test.for([
  [{ view: 'unassigned' }, [3]],
  [{ view: 'all' }, [1]],
  [{ q: 'printer' }, [1]],
])('the queue %o continues from its cursor', async ([query, expectedNumbers], { agent, createTicket }) => {
  await Promise.all([createTicket(), createTicket(), createTicket()]);
  const { next } = await agent.get(`/provider/tickets?${new URLSearchParams({ ...query, limit: 2 })}`);
  expect(await listNumbers(agent, { ...query, cursor: next })).toEqual(expectedNumbers);
});

test('search ignores accents, and finds Chinese words and numbers', async ({ agent, createTicket }) => {
  await createTicket('open', { device: 'Écran de réunion' });
  await createTicket('open', { problem: '三楼的打印机总是卡纸' });
  expect(await listNumbers(agent, { q: 'ECRAN reu' })).toEqual([1]);
  expect(await listNumbers(agent, { q: '卡纸' })).toEqual([2]);
  expect(await listNumbers(agent, { q: '#2' })).toEqual([2]);
});

test('a customer cannot read the desk', async ({ firm, createTicket }) => {
  await createTicket();
  for (const resource of ['tickets', 'ticket-counts', 'agents', 'metrics', 'customers']) {
    await expect(firm.admin.get(`/provider/${resource}`)).rejects.toMatchObject({ status: 403 });
  }
});

test('the metrics give times to quote and close, and ratings', async ({
  server,
  alice,
  provider,
  agent,
  createTicket,
}) => {
  const path = await createTicket();
  await server.advanceTime(2 * HOUR_MS);
  await agent.post(`${path}/quote`, { quoteCents: 0 });
  await alice.post(`${path}/pay`, { quoteCents: 0 });
  await agent.post(`${path}/start`);
  await agent.post(`${path}/finish`);
  await server.advanceTime(3 * HOUR_MS);
  await alice.post(`${path}/confirm`);
  await alice.post(`${path}/rate`, { rating: 4 });
  expect(await provider.admin.get('/provider/metrics')).toMatchObject({
    medianQuoteMin: 120,
    medianCloseMin: 300,
    averageRating: 4,
    agents: [{ name: agent.name, closedCount: 1 }],
  });
});

test('the funding check gives figures to a provider admin only', async ({
  provider,
  agent,
  createTicket,
}) => {
  const fundingPath = `${await createTicket()}/funding?quoteCents=130000`;
  expect(await agent.get(fundingPath)).toEqual({ canPay: false });
  expect(await provider.admin.get(fundingPath)).toEqual({
    canPay: false,
    shortfallCents: 30_000,
    requiredCreditLimitCents: 130_000,
  });
});
