import { HOUR_MS } from '@daybench/rules/time';
import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';
import { QUOTE_CENTS } from '../../test/ticketSetup.js';

const listEvents = (ticket) => ticket.log.map((entry) => entry.event);

async function listNotificationTypes(user) {
  const { items } = await user.get('/notifications');
  return items.map((notification) => notification.type);
}

test('paying moves the quote from the account into a hold', async ({ firm, createTicket }) => {
  await createTicket('paid');
  expect(await firm.admin.get(`${firm.path}/account`)).toEqual({
    balanceCents: -QUOTE_CENTS,
    heldCents: QUOTE_CENTS,
    creditLimitCents: 100_000,
  });
});

test('confirming releases the hold, and every step is in the log', async ({ alice, createTicket }) => {
  const ticket = await alice.post(`${await createTicket('awaiting_confirm')}/confirm`);
  expect(ticket).toMatchObject({ status: 'closed', paymentStatus: 'released', releaseAt: null });
  expect(listEvents(ticket)).toEqual([
    'created',
    'quoted',
    'paid',
    'started',
    'finished',
    'confirmed',
    'released',
  ]);
});

test('a dispute one second before the deadline keeps the hold', async ({ server, alice, createTicket }) => {
  await server.setTime('2027-03-26T14:00:00Z');
  const path = await createTicket('awaiting_confirm');
  await server.setTime('2027-03-29T13:59:59Z');
  await alice.post(`${path}/dispute`, { reason: 'It still jams' });
  await server.advanceTime(100 * HOUR_MS);
  expect(await alice.get(path)).toMatchObject({ status: 'disputed', paymentStatus: 'held' });
});

test('a dispute at the deadline finds the ticket released', async ({ server, alice, createTicket }) => {
  await server.setTime('2027-03-26T14:00:00Z');
  const path = await createTicket('awaiting_confirm');
  server.clock.setTime('2027-03-29T14:00:00Z');
  await expect(alice.post(`${path}/dispute`, { reason: 'It still jams' })).rejects.toMatchObject({
    status: 409,
  });
  expect(await alice.get(path)).toMatchObject({ status: 'closed', paymentStatus: 'released' });
});

test('a dispute is refused if the deadline passes in the write queue', async ({
  server,
  alice,
  createTicket,
}) => {
  const { id, releaseAt } = await alice.get(await createTicket('awaiting_confirm'));
  const { services, write } = server.context;
  const dispute = write(() => services.ticketActions.performAction(alice, id, 'dispute', { reason: 'Late' }));
  server.clock.setTime(releaseAt);
  await expect(dispute).rejects.toMatchObject({ status: 409 });
  expect(await alice.get(`/tickets/${id}`)).toMatchObject({ status: 'closed', paymentStatus: 'released' });
});

test('a deadline during downtime releases once, with no late warning', async ({
  server,
  alice,
  createTicket,
}) => {
  const path = await createTicket('awaiting_confirm');
  await server.stop();
  await expect(alice.get(path)).rejects.toThrow('fetch failed');
  await server.advanceTime(80 * HOUR_MS);
  await server.start();
  const { log } = await alice.get(path);
  expect(log.filter((entry) => entry.event === 'released')).toMatchObject([
    { actor: 'Daybench', text: 'Funds released to the provider: €120.00' },
  ]);
  expect(await listNotificationTypes(alice)).not.toContain('ticket.releaseWarning');
});

test('the customer is mailed at the start and 24 hours before the release', async ({
  server,
  alice,
  createTicket,
}) => {
  const countWarnings = async () =>
    (await server.listMail(alice)).filter((mail) => mail.text.includes('4 March at 08:55')).length;
  await createTicket('awaiting_confirm');
  expect(await countWarnings()).toBe(1);
  await server.advanceTime(48 * HOUR_MS - 1);
  expect(await countWarnings()).toBe(1);
  await server.advanceTime(1);
  expect(await countWarnings()).toBe(2);
});

test('admins get the warning of a requester who has left', async ({ server, firm, alice, createTicket }) => {
  await createTicket('awaiting_confirm');
  await alice.post(`${firm.path}/leave`);
  await server.advanceTime(48 * HOUR_MS);
  expect(await listNotificationTypes(firm.admin)).toContain('ticket.releaseWarning');
});

test("a payment notifies the customer's admins", async ({ firm, createTicket }) => {
  await createTicket('paid');
  expect(await listNotificationTypes(firm.admin)).toContain('ticket.paid');
});

test('the 72 hours start again after rework', async ({ server, provider, agent, createTicket }) => {
  const path = await createTicket('disputed');
  await server.setTime('2027-03-10T10:00:00Z');
  await provider.admin.post(`${path}/rework`);
  expect(await agent.post(`${path}/finish`)).toMatchObject({ releaseAt: '2027-03-13T10:00:00.000Z' });
});

test('a changed quote, a repeated payment and a split leave exact balances', async ({
  firm,
  alice,
  provider,
  agent,
  createTicket,
}) => {
  await provider.admin.post(`${firm.path}/account/transfers`, { amountCents: 50_000, reference: 'VIR 1' });
  const path = await createTicket('quoted');
  await agent.post(`${path}/quote`, { quoteCents: 18_000 });
  const pay = async (quoteCents) => (await alice.send('POST', `${path}/pay`, { quoteCents })).status;
  expect([await pay(12_000), await pay(18_000), await pay(18_000)]).toEqual([409, 200, 409]);

  await agent.post(`${path}/start`);
  await agent.post(`${path}/finish`);
  await alice.post(`${path}/dispute`, { reason: 'Half fixed' });
  await provider.admin.post(`${path}/offer-split`, { refundCents: 6000 });
  expect(await alice.post(`${path}/accept-split`, { refundCents: 6000 })).toMatchObject({
    status: 'closed',
    paymentStatus: 'split',
  });
  expect(await firm.admin.get(`${firm.path}/account`)).toMatchObject({ balanceCents: 38_000, heldCents: 0 });
  expect(await provider.admin.get('/provider/metrics')).toMatchObject({ earnedCents: 12_000, heldCents: 0 });
});

test('accepting a split that has since changed is refused', async ({ alice, provider, createTicket }) => {
  const path = await createTicket('disputed');
  await provider.admin.post(`${path}/offer-split`, { refundCents: 1000 });
  await expect(alice.post(`${path}/accept-split`, { refundCents: 6000 })).rejects.toMatchObject({
    status: 409,
    code: 'splitChanged',
  });
});

test.for([0, QUOTE_CENTS])(
  'a split cannot refund %i of 12000 cents',
  async (refundCents, { provider, createTicket }) => {
    const offer = provider.admin.post(`${await createTicket('disputed')}/offer-split`, { refundCents });
    await expect(offer).rejects.toMatchObject({ status: 422, code: 'splitOutOfRange' });
  },
);

test('confirming despite a split offer releases the whole hold', async ({
  alice,
  provider,
  createTicket,
}) => {
  const path = await createTicket('disputed');
  await provider.admin.post(`${path}/offer-split`, { refundCents: 6000 });
  expect(await alice.post(`${path}/confirm`)).toMatchObject({
    paymentStatus: 'released',
    splitRefundCents: null,
  });
});

test("a provider admin's cancellation refunds in full", async ({ firm, provider, createTicket }) => {
  const ticket = await provider.admin.post(`${await createTicket('in_service')}/cancel`);
  expect(ticket).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
  expect(await firm.admin.get(`${firm.path}/account`)).toMatchObject({ balanceCents: 0, heldCents: 0 });
});

test('cancelling before payment is free', async ({ firm, alice, createTicket }) => {
  expect(await alice.post(`${await createTicket('quoted')}/cancel`)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'unpaid',
  });
  expect(await firm.admin.get(`${firm.path}/account/statement`)).toMatchObject({ items: [] });
});

test('the customer can cancel 72 hours after paying, and not before', async ({
  server,
  alice,
  createTicket,
}) => {
  const path = await createTicket('paid');
  await server.advanceTime(72 * HOUR_MS - 1);
  await expect(alice.post(`${path}/cancel`)).rejects.toMatchObject({
    status: 409,
    code: 'cancellationNotOpen',
  });
  await server.advanceTime(1);
  expect(await alice.post(`${path}/cancel`)).toMatchObject({ paymentStatus: 'refunded' });
});

test('a later visit postpones the right to cancel', async ({ agent, createTicket }) => {
  const ticket = await agent.post(`${await createTicket('paid')}/visit`, { start: '2027-03-05T09:00:00Z' });
  expect(ticket.refundableAt).toBe('2027-03-08T09:00:00.000Z');
});

test('a visit set too late does not take back the right to cancel', async ({
  server,
  alice,
  agent,
  createTicket,
}) => {
  const path = await createTicket('paid');
  await server.advanceTime(72 * HOUR_MS);
  await agent.post(`${path}/visit`, { start: '2027-03-20T09:00:00Z' });
  expect(await alice.post(`${path}/cancel`)).toMatchObject({ paymentStatus: 'refunded' });
});

test('of a concurrent payment and cancellation, one gets 409', async ({ firm, alice, createTicket }) => {
  const path = await createTicket('quoted');
  const answers = await Promise.all([
    alice.send('POST', `${path}/pay`, { quoteCents: QUOTE_CENTS }),
    firm.admin.send('POST', `${path}/cancel`),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a quote of zero is payable past the credit limit', async ({
  firm,
  alice,
  provider,
  agent,
  createTicket,
}) => {
  await provider.admin.post(`${firm.path}/account/transfers`, {
    amountCents: -200_000,
    reference: 'Correction',
  });
  const path = await createTicket();
  await agent.post(`${path}/quote`, { quoteCents: 0 });
  expect(await alice.post(`${path}/pay`, { quoteCents: 0 })).toMatchObject({
    status: 'paid',
    paymentStatus: 'held',
  });
});

test('a quote above the credit limit tells the admins the shortfall', async ({
  server,
  firm,
  agent,
  createTicket,
}) => {
  await agent.post(`${await createTicket('open')}/quote`, { quoteCents: 102_500 });
  expect(await server.listMail(firm.admin)).toMatchObject([
    { subject: expect.stringContaining('needs €25.00 more') },
  ]);
});

test('a quote within the credit limit sends the admins no mail', async ({ server, firm, createTicket }) => {
  await createTicket('quoted');
  expect(await server.listMail(firm.admin)).toEqual([]);
});

test("the provider's currency cannot change", async ({ provider }) => {
  await expect(provider.admin.patch(provider.path, { currency: 'USD' })).rejects.toMatchObject({
    status: 422,
    code: 'providerCurrencyFixed',
  });
});

test('the requester is told once when transfers make a quote payable', async ({
  firm,
  alice,
  provider,
  agent,
  createTicket,
}) => {
  await agent.post(`${await createTicket('open')}/quote`, { quoteCents: 102_500 });
  for (const amountCents of [1000, 1500, 2000])
    await provider.admin.post(`${firm.path}/account/transfers`, { amountCents, reference: 'Wire' });
  expect(await listNotificationTypes(alice)).toEqual(['ticket.quoteFunded', 'ticket.quoted']);
});
