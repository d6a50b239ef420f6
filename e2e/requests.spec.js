import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

async function openPendingRequest(page) {
  await getButton(page, 'Pending approvals: 1').click();
  await getButton(page, /Alice Moreau · Annual leave/).click();
}

test('Acceptance check 4: Approval chain', async ({ firm, alice, bob, openApp }) => {
  const alicePage = await openApp(alice);
  await getButton(alicePage, 'Leave').click();
  await getField(alicePage, 'Start').fill('2027-03-09');
  await getField(alicePage, 'Reason').fill('Family trip');
  await getButton(alicePage, 'Choose approvers').click();
  await alicePage.getByRole('checkbox', { name: bob.name }).click();
  await alicePage.getByRole('checkbox', { name: firm.admin.name }).click();
  await getButton(alicePage, 'Done').click();
  await getButton(alicePage, 'Submit').click();
  await expect(getText(alicePage, 'Pending · step 1 of 2')).toBeVisible();

  const bobPage = await openApp(bob);
  await openPendingRequest(bobPage);
  await getButton(bobPage, 'Approve').click();
  await expect(getText(alicePage, 'Pending · step 2 of 2')).toBeVisible();

  const adminPage = await openApp(firm.admin);
  await openPendingRequest(adminPage);
  await getButton(adminPage, 'Reject').click();
  await getField(adminPage, 'Reason').fill('Inventory day');
  await getButton(adminPage.getByRole('dialog'), 'Reject').click();
  await expect(getText(alicePage, 'Rejected')).toBeVisible();
  await expect(getText(alicePage, 'Inventory day')).toBeVisible();
});
