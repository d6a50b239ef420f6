import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

/** Returns a function that resolves to the number of taps on `page` since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('punching in inside the fence takes 2 taps', async ({ alice, openApp }) => {
  const page = await openApp(alice);
  const countTaps = await startTapCounter(page);
  await getButton(page, 'Punch').click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'On time')).toBeVisible();
  expect(await countTaps()).toBe(2);
});

test('approving a request takes 3 taps', async ({ firm, alice, bob, openApp }) => {
  const period = { start: '2027-03-09T09:00:00+01:00', end: '2027-03-09T18:00:00+01:00' };
  await alice.post(`${firm.path}/requests`, {
    type: 'leave',
    ...period,
    reason: 'Trip',
    approverIds: [bob.id],
  });
  const page = await openApp(bob);
  const countTaps = await startTapCounter(page);
  await getButton(page, 'Pending approvals: 1').click();
  await getButton(page, /Alice Moreau · Annual leave/).click();
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Approved').first()).toBeVisible();
  expect(await countTaps()).toBe(3);
});

test("a first day's leave, a year ahead and with an approver who is not suggested, takes 6 taps", async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  const page = await openApp(alice);
  const countTaps = await startTapCounter(page);
  await getButton(page, 'Leave').click();
  await page.getByRole('tab', { name: 'Mar 2028' }).click();
  await getButton(page, 'Tuesday 14 March').click();
  await getField(page, 'Reason').fill('Dentist');
  await getButton(page, 'Choose an approver').click();
  await page.getByRole('radio', { name: bob.name }).click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Pending · step 1 of 1')).toBeVisible();
  expect(await countTaps()).toBe(6);
  expect((await bob.get(`${firm.path}/requests?view=pending`)).items).toMatchObject([
    { start: '2028-03-14T08:00:00.000Z', end: '2028-03-14T17:00:00.000Z' },
  ]);
});
