import { HOUR_MS } from '@daybench/rules/time';
import { read as readWorkbook, utils as sheetUtils } from 'xlsx';
import { createTicketDriver, setUpProvider } from '../server/test/ticketSetup.js';
import { WIDE_VIEWPORT } from './support/browser.js';
import { downloadFile } from './support/files.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

const HAVE_ENOUGH_DATA = 4;

const test = baseTest.extend({
  provider: async ({ server }, provide) => provide(await setUpProvider(server)),
  agent: async ({ provider }, provide) => provide(await provider.addAgent('Karim Benali')),
  createTicket: async ({ firm, alice, agent }, provide) =>
    provide(createTicketDriver({ firm, requester: alice, agent })),
});

/** Presses `buttonLabel`, fills the dialog's `fields` by label, and submits it. */
async function submitDialog(page, buttonLabel, submitLabel, fields = {}) {
  await getButton(page, buttonLabel).click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await getField(dialog, label).fill(value);
  await getButton(dialog, submitLabel).click();
  await expect(dialog).toBeHidden();
}

test('Acceptance check 10: Ticket escrow', async ({ server, alice, agent, createTicket, openApp }) => {
  const path = await createTicket('quoted');
  const page = await openApp(alice, { path: '/orders' });
  await getButton(page, /Office printer.*Unpaid/).click();
  await expect(getText(page, 'Charged to your company account')).toBeVisible();
  await submitDialog(page, 'Pay into escrow', 'Pay');
  await expect(getText(page, 'Held in escrow')).toBeVisible();

  await agent.post(`${path}/start`);
  await agent.post(`${path}/finish`);
  await expect(getText(page, /Released automatically in/)).toBeVisible();

  await server.advanceTime(72 * HOUR_MS);
  await expect(getText(page, 'Closed')).toBeVisible();
  await expect(getText(page, 'Funds released to the provider: €120.00')).toBeVisible();
  await expect(getButton(page, 'Dispute')).toBeHidden();
});

test('an on-site ticket goes from the form to confirmation, live on both screens', async ({
  alice,
  agent,
  openApp,
}) => {
  const agentPage = await openApp(agent, { viewport: WIDE_VIEWPORT });
  const customerPage = await openApp(alice, { path: '/it', permissions: ['camera'] });
  await getButton(customerPage, 'New ticket').click();
  await getField(customerPage, 'Device').fill('Reception PC');
  await getField(customerPage, 'Problem').fill('It does not start');
  await getButton(customerPage, /Add photos/).click();
  await getButton(customerPage, 'Take a photo').click();
  await expect(customerPage.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await getButton(customerPage, 'Shutter').click();
  await expect(getText(customerPage.getByRole('dialog'), '1 / 9')).toBeVisible();
  await getButton(customerPage, 'Done').click();
  await customerPage.getByRole('radio', { name: 'On-site' }).click();
  await getField(customerPage, 'Address').fill('12 rue Mercière, Lyon');
  await getButton(customerPage, 'Send ticket').click();

  await getButton(agentPage, 'Unassigned tickets: 1').click();
  await getButton(agentPage.getByRole('main'), /Reception PC/).click();
  await expect(getButton(agentPage, 'photo-1.jpg')).toBeVisible();
  await submitDialog(agentPage, 'Send a quote', 'Send', { Price: '85.50' });
  await expect(getText(customerPage, '€85.50')).toBeVisible();
  await submitDialog(customerPage, 'Pay into escrow', 'Pay');

  await submitDialog(agentPage, 'Set a visit time', 'Save', { Date: '2027-03-03' });
  await expect(getText(customerPage, /^Visit: .*3 March.*09:00 – 10:00/)).toBeVisible();
  await getButton(agentPage, 'Start service').click();
  await submitDialog(agentPage, 'Add a work note', 'Add', { Note: 'The power supply is dead' });
  await expect(getText(customerPage, 'The power supply is dead')).toBeVisible();
  await submitDialog(agentPage, 'Finish service', 'Finish');

  await submitDialog(customerPage, 'Confirm done', 'Confirm');
  await expect(getText(agentPage, 'Funds released to the provider: €85.50')).toBeVisible();
  await getButton(customerPage, 'Rate the service').click();
  await customerPage.getByRole('radio', { name: '5 stars' }).click();
  await getButton(customerPage, 'Send').click();
  await expect(getText(agentPage, 'Rated 5 out of 5')).toBeVisible();
});

test('a dispute ends in rework, and a second one in an accepted split', async ({
  alice,
  provider,
  agent,
  createTicket,
  openApp,
}) => {
  const path = await createTicket('awaiting_confirm');
  const customerPage = await openApp(alice, { path });
  const adminPage = await openApp(provider.admin, { path });
  await submitDialog(customerPage, 'Dispute', 'Dispute', { Reason: 'It still jams' });
  // Once beside the status, and once in the log.
  await expect(getText(adminPage, 'It still jams')).toHaveCount(2);
  await submitDialog(adminPage, 'Order rework', 'Confirm');
  await expect(getText(customerPage, 'In service')).toBeVisible();

  await agent.post(`${path}/finish`);
  await submitDialog(customerPage, 'Dispute', 'Dispute', { Reason: 'Tray 2 jams' });
  await submitDialog(adminPage, 'Offer a split', 'Send', { 'Amount to refund': '50' });
  await submitDialog(customerPage, 'Accept the offer', 'Accept');
  await expect(
    getText(adminPage, 'Funds split: €50.00 refunded, €70.00 released to the provider'),
  ).toBeVisible();
  await expect(getText(customerPage, 'Partly refunded')).toBeVisible();
});

test('a dispute ends in a full refund', async ({ alice, provider, createTicket, openApp }) => {
  const path = await createTicket('disputed');
  const customerPage = await openApp(alice, { path });
  const adminPage = await openApp(provider.admin, { path });
  await expect(getText(customerPage, 'Held in escrow')).toBeVisible();
  await submitDialog(adminPage, 'Cancel and refund', 'Confirm');
  await expect(getText(customerPage, 'Refunded to the company account: €120.00')).toBeVisible();
  await expect(getText(adminPage, 'Cancelled')).toBeVisible();
});

test("a dispute ends in the customer's confirmation", async ({ alice, agent, createTicket, openApp }) => {
  const path = await createTicket('disputed');
  const customerPage = await openApp(alice, { path });
  const agentPage = await openApp(agent, { path });
  await expect(getText(agentPage, 'Disputed')).toBeVisible();
  await submitDialog(customerPage, 'Confirm done', 'Confirm');
  await expect(getText(agentPage, 'Funds released to the provider: €120.00')).toBeVisible();
});

test('a provider admin grants credit from the quote form', async ({
  alice,
  provider,
  createTicket,
  openApp,
}) => {
  await provider.admin.patch('/provider', {
    defaultCreditLimitCents: 0,
    paymentInstructions: 'IBAN FR00 1234',
  });
  const path = await createTicket();
  await provider.admin.post(`${path}/quote`, { quoteCents: 9000 });
  const customerPage = await openApp(alice, { path });
  await expect(
    getText(customerPage, 'Your company account needs €90.00 more to pay this quote.'),
  ).toBeVisible();
  await expect(getText(customerPage, 'IBAN FR00 1234')).toBeVisible();

  const adminPage = await openApp(provider.admin, { path });
  await getButton(adminPage, 'Change the quote').click();
  await getButton(adminPage, 'Grant credit').click();
  await expect(getText(adminPage, 'The customer can pay this amount.')).toBeVisible();
  await expect(getText(customerPage, 'IBAN FR00 1234')).toBeHidden();
});

test('a recorded transfer is on the statement and in its workbook', async ({
  firm,
  provider,
  createTicket,
  openApp,
}) => {
  await createTicket('closed');
  const page = await openApp(provider.admin, { path: `/desk/customers/${firm.id}` });
  await submitDialog(page, 'Record transfer', 'Save', { Amount: '1,200', Reference: '=VIR 42' });
  await expect(getText(page, 'Balance €1,080.00')).toBeVisible();

  const { Sheets } = readWorkbook((await downloadFile(page, 'Export the statement')).buffer);
  expect(sheetUtils.sheet_to_json(Sheets.Statement)).toMatchObject([
    { Operation: 'Paid into escrow', Reference: '#1 Office printer', Amount: -120, Balance: -120 },
    { Operation: 'Released to provider', Amount: 0, 'Released to provider': 120 },
    { Operation: 'Transfer received', Reference: '=VIR 42', Amount: 1200, Balance: 1080 },
  ]);
});
