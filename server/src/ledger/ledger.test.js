import { expect } from 'vitest';
import { test } from '../../test/ticketFixtures.js';
import { QUOTE_CENTS } from '../../test/ticketSetup.js';

const TRANSFER = { amountCents: 5000, reference: 'VIR 2027-03' };

test.for([
  ['ticket_log', 'event'],
  ['ledger_transactions', 'at'],
  ['ledger_entries', 'amount_cents'],
])('the database refuses to rewrite %s', async ([table, column], { server, createTicket }) => {
  await createTicket('paid');
  const { database } = server.context;
  const expectedMessage = `${table} is append-only`;
  expect(() => database.exec(`UPDATE ${table} SET ${column} = ${column}`)).toThrow(expectedMessage);
  expect(() => database.exec(`DELETE FROM ${table}`)).toThrow(expectedMessage);
  expect(() => database.exec(`INSERT OR REPLACE INTO ${table} SELECT * FROM ${table}`)).toThrow(
    expectedMessage,
  );
});

test('past the limit, Pay names the shortfall and the instructions', async ({
  firm,
  alice,
  provider,
  createTicket,
}) => {
  await provider.admin.patch('/provider', {
    defaultCreditLimitCents: 0,
    paymentInstructions: 'IBAN FR00 1234',
  });
  await provider.admin.post(`${firm.path}/account/transfers`, TRANSFER);
  const answer = await alice.send('POST', `${await createTicket('quoted')}/pay`, { quoteCents: QUOTE_CENTS });
  expect(answer.status).toBe(422);
  expect(answer.body.error.message).toBe(
    'Your company account is €70.00 short. To add funds: IBAN FR00 1234',
  );
});

test('of two payments that each fit the limit exactly, one is refused', async ({
  firm,
  alice,
  provider,
  createTicket,
}) => {
  await provider.admin.put(`${firm.path}/account/credit-limit`, { creditLimitCents: QUOTE_CENTS });
  const paths = [await createTicket('quoted'), await createTicket('quoted')];
  const answers = await Promise.all(
    paths.map((path) => alice.send('POST', `${path}/pay`, { quoteCents: QUOTE_CENTS })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a null credit limit restores the default', async ({ firm, provider }) => {
  const setLimit = (creditLimitCents) =>
    provider.admin.put(`${firm.path}/account/credit-limit`, { creditLimitCents });
  expect(await setLimit(0)).toMatchObject({ creditLimitCents: 0 });
  expect(await setLimit(null)).toMatchObject({ creditLimitCents: 100_000 });
});

test('the statement pages through every movement with its balance', async ({
  firm,
  provider,
  createTicket,
}) => {
  await createTicket('closed');
  await provider.admin.post(`${firm.path}/account/transfers`, TRANSFER);
  const firstPage = await firm.admin.get(`${firm.path}/account/statement?limit=2`);
  const secondPage = await firm.admin.get(`${firm.path}/account/statement?cursor=${firstPage.next}`);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { kind: 'transfer', amountCents: 5000, balanceCents: -7000, reference: TRANSFER.reference },
    { kind: 'release', amountCents: 0, balanceCents: -12_000, releasedCents: 12_000 },
    { kind: 'hold', amountCents: -12_000, balanceCents: -12_000, heldChangeCents: 12_000, ticketNumber: 1 },
  ]);
});

test('a member, an agent and an outsider cannot read the statement', async ({
  firm,
  alice,
  agent,
  outsider,
}) => {
  const answers = await Promise.all(
    [alice, agent, outsider].map((user) => user.send('GET', `${firm.path}/account/statement`)),
  );
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("a customer's admin cannot fund their own account", async ({ firm }) => {
  await expect(firm.admin.post(`${firm.path}/account/transfers`, TRANSFER)).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    firm.admin.put(`${firm.path}/account/credit-limit`, { creditLimitCents: 1 }),
  ).rejects.toMatchObject({ status: 403 });
});

test('a transfer to an unknown enterprise is 404', async ({ provider }) => {
  await expect(provider.admin.post('/enterprises/unknown/account/transfers', TRANSFER)).rejects.toMatchObject(
    { status: 404 },
  );
});

test('a provider admin finds a customer by name', async ({ firm, provider }) => {
  expect((await provider.admin.get('/provider/customers?q=LYON')).items).toMatchObject([
    { enterpriseId: firm.id },
  ]);
});
