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
  await getButton(alicePage, 'Choose an approver').click();
  await alicePage.getByRole('radio', { name: bob.name }).click();
  await getButton(alicePage, 'Add another approver').click();
  await alicePage.getByRole('radio', { name: firm.admin.name }).click();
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

test('a form that is refused scrolls to its first marked field', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/requests/new?type=leave' });
  await expect(getField(page, 'Reason')).not.toBeInViewport();
  await getButton(page, 'Submit').click();
  await expect(getField(page, 'Reason')).toBeInViewport({ ratio: 1 });
});

test('two presses on the calendar choose a leave that skips the weekend', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/requests/new?type=leave' });
  await getButton(page, 'Thursday 11 March').click();
  await getButton(page, 'Monday 15 March').click();
  await expect(getField(page, 'End')).toHaveValue('2027-03-15');
  await expect(page.getByRole('button', { pressed: true })).toHaveText(['11', '12', '15']);
  await expect(getText(page, '3 days')).toBeVisible();
});

test('leave sent to a suggested approver updates their count live', async ({ firm, alice, openApp }) => {
  const adminPage = await openApp(firm.admin);
  await expect(getButton(adminPage, 'Pending approvals: 0')).toBeVisible();
  const alicePage = await openApp(alice);
  await getButton(alicePage, 'Leave').click();
  await getField(alicePage, 'Reason').fill('Dentist');
  await getButton(alicePage, firm.admin.name).click();
  await getButton(alicePage, 'Submit').click();
  await expect(getButton(adminPage, 'Pending approvals: 1')).toBeVisible();
});

test('rejected leave in Shenzhen reads in its own zone from Los Angeles, and is copied', async ({
  server,
  openApp,
}) => {
  const firm = await server.createFirm({ name: 'Shenzhen Co', timeZone: 'Asia/Shanghai' });
  const wei = await firm.addMember('Wei');
  const period = { start: '2027-03-15T09:00:00+08:00', end: '2027-03-15T18:00:00+08:00' };
  const { id } = await wei.post(`${firm.path}/requests`, {
    type: 'leave',
    ...period,
    reason: 'Trip',
    approverIds: [firm.admin.id],
  });
  await firm.admin.post(`/requests/${id}/reject`, { comment: 'Say where to' });

  const page = await openApp(wei, { path: `/requests/${id}`, timezoneId: 'America/Los_Angeles' });
  await getButton(page, 'Copy to a new request').click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Pending · step 1 of 1')).toBeVisible();
  await expect(getText(page, 'Monday 15 March 09:00 (UTC+8)')).toBeVisible();
});

test("an admin's approver rule and allowance show on an open leave form", async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  const alicePage = await openApp(alice, { path: '/requests/new?type=leave' });
  const adminPage = await openApp(firm.admin, { path: '/admin/approvers' });
  await getButton(adminPage, 'Add an approver: Leave').click();
  await getButton(adminPage, 'A named person').click();
  await adminPage.getByRole('radio', { name: bob.name }).click();
  await expect(getText(alicePage, '1. Bob Petit')).toBeVisible();

  await adminPage.goto('/admin/allowances');
  await getButton(adminPage, 'Set an allowance').click();
  await getField(adminPage, 'Days a year').fill('25');
  await getButton(adminPage, 'Save').click();
  await getButton(adminPage, /Alice Moreau/).click();
  await getButton(adminPage, 'Add an adjustment').click();
  await adminPage.getByRole('radio', { name: 'Deduct days' }).click();
  await getField(adminPage, 'Days').fill('2,5');
  await getField(adminPage, 'Reason').fill('Joined in February');
  await getButton(adminPage, 'Save').click();
  await expect(getText(alicePage, '21.5 after this request')).toBeVisible();
});

test('overtime is reassigned, approved and voided', async ({ firm, alice, bob, openApp }) => {
  const alicePage = await openApp(alice, { path: '/requests/new?type=overtime' });
  await getField(alicePage, 'End time').fill('20:45');
  await expect(getText(alicePage, '2.5 hours')).toBeVisible();
  await getField(alicePage, 'Reason').fill('Launch');
  await getButton(alicePage, firm.admin.name).click();
  await getButton(alicePage, 'Submit').click();
  await expect(getButton(alicePage, 'Withdraw')).toBeVisible();
  const path = new URL(alicePage.url()).pathname;

  const adminPage = await openApp(firm.admin, { path });
  await getButton(adminPage, 'Reassign').click();
  await getButton(adminPage, 'New approver').click();
  await adminPage.getByRole('radio', { name: bob.name }).click();
  await getField(adminPage, 'Reason').fill('Bob led this project');
  await getButton(adminPage.getByRole('dialog'), 'Reassign').click();
  await expect(getText(alicePage, 'Bob led this project')).toBeVisible();

  await bob.post(`${path}/approve`);
  await getButton(adminPage, 'Void this request').click();
  await getField(adminPage, 'Reason').fill('Entered twice');
  await getButton(adminPage, 'Void').click();
  await expect(getText(alicePage, 'Voided')).toBeVisible();
});
