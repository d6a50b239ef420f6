import sharp from 'sharp';
import { read, utils } from 'xlsx';
import { chooseFile, downloadFile } from './support/files.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';

const INVOICE = {
  name: '发票 été.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

async function attachFile(page, menuLabel, file) {
  await getButton(page, 'Add photos or files').click();
  await chooseFile(page, menuLabel, file);
}

test('Acceptance check 5: Expense validation', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { path: '/requests/new?type=expense' });
  await getField(page, 'Amount').fill('0');
  await getField(page, 'Reason').fill('Taxi');
  await getButton(page, firm.admin.name).click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Enter an amount between 0.01 and 100,000.')).toBeVisible();
  expect((await alice.get(`${firm.path}/requests`)).items).toEqual([]);
});

test('an expense with a receipt is approved, reimbursed, exported and printed', async ({
  firm,
  alice,
  openApp,
}) => {
  const reason = '=1+1 <b>Client visit</b>';
  const alicePage = await openApp(alice, { path: '/requests/new?type=expense' });
  await getField(alicePage, 'Amount').fill('1,219.99');
  await getButton(alicePage, 'Add an item').click();
  await getField(alicePage, 'Amount').last().fill('0.30');
  await expect(getText(alicePage, '€1,220.29')).toBeVisible();
  await getField(alicePage, 'Reason').fill(reason);
  await attachFile(alicePage, 'Choose files', INVOICE);
  await getButton(alicePage, firm.admin.name).click();
  await getButton(alicePage, 'Submit').click();

  const adminPage = await openApp(firm.admin, { path: '/approvals' });
  await getButton(adminPage, /Alice Moreau · Expense/).click();
  expect(await downloadFile(adminPage, INVOICE.name)).toEqual({ name: INVOICE.name, buffer: INVOICE.buffer });
  await getButton(adminPage, 'Approve').click();
  await getButton(adminPage, 'Mark reimbursed').click();
  await getButton(adminPage.getByRole('dialog'), 'Mark reimbursed').click();
  await expect(getText(alicePage, 'Reimbursed')).toBeVisible();

  await adminPage.goto('/admin/expenses');
  const { Sheets: sheets } = read((await downloadFile(adminPage, 'Export workbook')).buffer);
  expect(utils.sheet_to_json(sheets.Expenses)).toMatchObject([
    {
      Requester: 'Alice Moreau',
      Reason: reason,
      Total: 1220.29,
      Currency: 'EUR',
      'Approved by': 'Ada Admin',
    },
  ]);
  expect(utils.sheet_to_json(sheets.Items)).toMatchObject([{ Amount: 1219.99 }, { Amount: 0.3 }]);

  await getButton(adminPage, 'Print').click();
  await expect(adminPage.frameLocator('iframe').locator('body')).toContainText(reason);
});

offlineTest(
  'a transparent PNG survives a failed upload, and is stored as a bounded JPEG on white',
  async ({ firm, alice, openApp }) => {
    const buffer = await sharp({ create: { width: 1700, height: 1700, channels: 4, background: '#0000' } })
      .png()
      .toBuffer();
    const page = await openApp(alice, { path: '/requests/new?type=leave' });
    await page.route('**/api/v1/files*', (route) => route.abort(), { times: 1 });
    await attachFile(page, 'Choose photos', { name: 'scan.png', mimeType: 'image/png', buffer });
    await getButton(page, 'Upload scan.png again').click();
    await getField(page, 'Reason').fill('Doctor');
    await getButton(page, firm.admin.name).click();
    await getButton(page, 'Submit').click();
    await getButton(page, 'scan.jpg').click();
    await expect(page.getByRole('dialog').getByRole('img', { name: 'scan.jpg' })).toHaveJSProperty(
      'naturalWidth',
      1600,
    );

    const [request] = (await alice.get(`${firm.path}/requests`)).items;
    const pixels = await sharp(await alice.get(`/files/${request.attachments[0]}`))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
  },
);

test('a form with only a receipt asks before leaving, and is finished later from its draft', async ({
  firm,
  alice,
  openApp,
}) => {
  const page = await openApp(alice, { path: '/approvals' });
  await getButton(page, 'New request').click();
  await getButton(page, 'Expense').click();
  await attachFile(page, 'Choose files', INVOICE);
  await expect(getText(page, 'Uploaded')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save draft').click();

  await getTab(page, 'Submitted by me').click();
  await getButton(page, /Alice Moreau · Expense/).click();
  await getField(page, 'Amount').fill('12.50');
  await getField(page, 'Reason').fill('Taxi');
  await getButton(page, firm.admin.name).click();
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  expect((await alice.get(`${firm.path}/requests`)).items).toMatchObject([
    { status: 'pending', amountCents: 1250, files: [{ name: INVOICE.name }] },
  ]);
});
