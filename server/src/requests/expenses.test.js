import { expect } from 'vitest';
import { EXPENSE_INPUT, test } from '../../test/requestFixtures.js';

test('the total is the sum of the items, whatever the caller claims', async ({ submitRequest }) => {
  const items = [1999, 10, 20].map((amountCents) => ({ category: 'meals', amountCents }));
  expect(await submitRequest({ type: 'expense', items, amountCents: 1 })).toMatchObject({
    amountCents: 2029,
    currency: 'EUR',
    items,
  });
});

test("the period defaults to today in the enterprise's time zone", async ({ submitRequest }) => {
  expect(await submitRequest(EXPENSE_INPUT)).toMatchObject({
    start: '2027-02-28T23:00:00.000Z',
    end: '2027-03-01T22:59:59.000Z',
  });
});

test('a start after the default end is refused', async ({ submitRequest }) => {
  await expect(submitRequest({ ...EXPENSE_INPUT, start: '2027-03-05T00:00:00Z' })).rejects.toMatchObject({
    fields: { end: 'The end must be after the start.' },
  });
});

test('the approver downloads a receipt under its own name', async ({ alice, bob, submitRequest }) => {
  const file = await alice.uploadFile('发票 été.pdf', '%PDF-1.4\n%%EOF\n');
  await submitRequest({ ...EXPENSE_INPUT, attachments: [file.id] });
  const { headers } = await bob.send('GET', `/files/${file.id}`);
  expect(headers.get('Content-Disposition')).toContain(encodeURIComponent('发票 été.pdf'));
});

test("a copy can hold a withdrawn request's receipt", async ({ alice, submitRequest }) => {
  const input = { ...EXPENSE_INPUT, attachments: [(await alice.uploadFile('taxi.txt', 'Taxi')).id] };
  await alice.post(`${(await submitRequest(input)).path}/withdraw`);
  expect(await submitRequest(input)).toMatchObject({ files: [{ name: 'taxi.txt' }] });
});

test('an expense is reimbursed once', async ({ firm, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(EXPENSE_INPUT);
  expect(await firm.admin.post(`${path}/reimburse`)).toMatchObject({
    reimbursedAt: '2027-03-01T07:55:00.000Z',
  });
  await expect(firm.admin.post(`${path}/reimburse`)).rejects.toMatchObject({ status: 409 });
});

test('a pending expense cannot be reimbursed', async ({ firm, submitRequest }) => {
  const { path } = await submitRequest(EXPENSE_INPUT);
  await expect(firm.admin.post(`${path}/reimburse`)).rejects.toMatchObject({ status: 409 });
});

test('only an admin marks an expense reimbursed', async ({ bob, createApprovedRequest }) => {
  const { path } = await createApprovedRequest(EXPENSE_INPUT);
  await expect(bob.post(`${path}/reimburse`)).rejects.toMatchObject({ status: 403 });
});

test('only an admin reads the report', async ({ firm, bob }) => {
  await expect(bob.get(`${firm.path}/expenses`)).rejects.toMatchObject({ status: 403 });
});

test('an expense counts in the local month of its final approval', async ({
  server,
  firm,
  bob,
  submitRequest,
}) => {
  const { id, path } = await submitRequest(EXPENSE_INPUT);
  await server.setTime('2027-04-01T00:30:00+02:00');
  const [approver, admin] = await Promise.all([server.signIn(bob.id), server.signIn(firm.admin.id)]);
  await approver.post(`${path}/approve`);
  expect(await admin.get(`${firm.path}/expenses?month=2027-03`)).toMatchObject({ items: [] });
  expect(await admin.get(`${firm.path}/expenses?month=2027-04`)).toMatchObject({ items: [{ id }] });
});

test('without a month, the report lists what is still to reimburse', async ({
  firm,
  createApprovedRequest,
}) => {
  const reimbursed = await createApprovedRequest(EXPENSE_INPUT);
  const outstanding = await createApprovedRequest(EXPENSE_INPUT);
  await firm.admin.post(`${reimbursed.path}/reimburse`);
  expect((await firm.admin.get(`${firm.path}/expenses`)).items).toMatchObject([{ id: outstanding.id }]);
});

test('currencies are totalled separately', async ({ server, firm, createApprovedRequest }) => {
  await createApprovedRequest(EXPENSE_INPUT);
  server.context.database.exec("UPDATE enterprises SET currency = 'CHF'");
  await createApprovedRequest({ type: 'expense', items: [{ category: 'meals', amountCents: 900 }] });
  expect((await firm.admin.get(`${firm.path}/expenses?month=2027-03`)).totals).toMatchObject([
    { currency: 'CHF', totalCents: 900, categories: [{ category: 'meals', totalCents: 900 }] },
    { currency: 'EUR', totalCents: 4250, categories: [{ category: 'travel', totalCents: 4250 }] },
  ]);
});

test('a change of currency applies to later expenses only', async ({ firm, alice, submitRequest }) => {
  const earlierExpense = await submitRequest(EXPENSE_INPUT);
  await firm.admin.patch(firm.path, { currency: 'chf' });
  expect((await submitRequest(EXPENSE_INPUT)).currency).toBe('CHF');
  expect((await alice.get(earlierExpense.path)).currency).toBe('EUR');
});
