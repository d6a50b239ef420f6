import { expect } from 'vitest';
import { LEAVE_INPUT, test } from '../../test/requestFixtures.js';

function setAnnualAllowance(firm, allowance, actor = firm.admin) {
  return actor.put(`${firm.path}/allowances`, { userId: null, year: 2027, subtype: 'annual', ...allowance });
}

async function listOwnBalances(firm, user, year = 2027) {
  return (await user.get(`${firm.path}/allowances/${user.id}?year=${year}`)).balances;
}

test('without an allowance there is no balance', async ({ firm, alice }) => {
  expect(await listOwnBalances(firm, alice)).toEqual([]);
});

test('approved leave is deducted, and pending leave is shown apart', async ({
  firm,
  alice,
  submitRequest,
  createApprovedRequest,
}) => {
  await setAnnualAllowance(firm, { days: 25 });
  await createApprovedRequest(LEAVE_INPUT);
  await submitRequest({
    type: 'leave',
    start: '2027-03-10T09:00:00+01:00',
    end: '2027-03-10T12:00:00+01:00',
  });
  expect(await listOwnBalances(firm, alice)).toMatchObject([
    { allowedDays: 25, usedDays: 1, pendingDays: 0.5, remainingDays: 24 },
  ]);
});

test("a person's own allowance overrides the default", async ({ firm, alice }) => {
  await setAnnualAllowance(firm, { days: 25 });
  await setAnnualAllowance(firm, { userId: alice.id, days: 12.5 });
  expect((await firm.admin.get(`${firm.path}/allowances?year=2027`)).items).toMatchObject([
    { name: 'Ada Admin', balances: [{ allowedDays: 25 }] },
    { name: 'Alice Moreau', balances: [{ allowedDays: 12.5 }] },
  ]);
});

test('an allowance applies each year until it is ended', async ({ firm, alice }) => {
  await setAnnualAllowance(firm, { days: 25 });
  await setAnnualAllowance(firm, { year: 2029, days: null });
  const balances = await Promise.all([2026, 2028, 2029].map((year) => listOwnBalances(firm, alice, year)));
  expect(balances).toMatchObject([[], [{ allowedDays: 25 }], []]);
});

test('an adjustment changes one year only', async ({ firm, alice }) => {
  await setAnnualAllowance(firm, { days: 25 });
  const adjustment = { year: 2027, subtype: 'annual', days: 2.5, reason: 'Carried over' };
  await firm.admin.post(`${firm.path}/allowances/${alice.id}/adjustments`, adjustment);
  expect(await listOwnBalances(firm, alice, 2027)).toMatchObject([{ allowedDays: 27.5 }]);
  expect(await listOwnBalances(firm, alice, 2028)).toMatchObject([{ allowedDays: 25 }]);
});

test('leave across New Year is deducted from both years', async ({ firm, alice, createApprovedRequest }) => {
  await setAnnualAllowance(firm, { days: 25 });
  await createApprovedRequest({
    type: 'leave',
    start: '2027-12-30T09:00:00+01:00',
    end: '2028-01-03T18:00:00+01:00',
  });
  expect(await listOwnBalances(firm, alice, 2027)).toMatchObject([{ usedDays: 2 }]);
  expect(await listOwnBalances(firm, alice, 2028)).toMatchObject([{ usedDays: 1 }]);
});

test('the approver sees the balance of the requested leave type only', async ({
  firm,
  bob,
  submitRequest,
}) => {
  await setAnnualAllowance(firm, { days: 25 });
  await setAnnualAllowance(firm, { subtype: 'sick', days: 5 });
  const { path } = await submitRequest(LEAVE_INPUT);
  expect((await bob.get(path)).balances).toMatchObject([
    { subtype: 'annual', year: 2027, remainingDays: 25, requestedDays: 1 },
  ]);
});

test("a colleague's balances are hidden", async ({ firm, alice, bob }) => {
  await expect(bob.get(`${firm.path}/allowances/${alice.id}?year=2027`)).rejects.toMatchObject({
    status: 404,
  });
});

test('only an admin sets an allowance', async ({ firm, alice }) => {
  await expect(setAnnualAllowance(firm, { userId: alice.id, days: 99 }, alice)).rejects.toMatchObject({
    status: 403,
  });
});
