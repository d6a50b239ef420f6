import iconv from 'iconv-lite';
import { buildCsv, buildStaffRows } from '../server/test/staffFiles.js';
import { WIDE_VIEWPORT } from './support/browser.js';
import { chooseFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';
import { pickPeople } from './support/peoplePicker.js';
import { signInWithCode } from './support/signIn.js';

test('Acceptance check 11: App market request', async ({ firm, alice, bob, openApp }) => {
  const requestPayroll = (page) =>
    getButton(page.getByRole('group', { name: 'Payroll' }), 'Request subscription').click();
  const alicePage = await openApp(alice, { path: '/market' });
  await requestPayroll(alicePage);
  await getField(alicePage, 'Reason').fill('Month end takes two days');
  await getButton(alicePage, 'Send request').click();
  await expect(getText(alicePage, 'Pending')).toBeVisible();

  const bobPage = await openApp(bob, { path: '/market' });
  await requestPayroll(bobPage);
  await expect(getText(bobPage, 'Request already pending')).toBeVisible();
  expect((await firm.admin.get(`${firm.path}/subscription-requests`)).items).toHaveLength(1);
});

test('one of 120 imported people signs in, accepts, and is in the right department', async ({
  server,
  firm,
  openApp,
}) => {
  const rows = [['Liste du personnel'], [], ...buildStaffRows(120), ['Zoé Roy', 'zoe@example']];
  const adminPage = await openApp(firm.admin, { path: '/admin/import' });
  await chooseFile(adminPage, 'Choose a file', {
    name: 'équipe.csv',
    mimeType: 'text/csv',
    buffer: iconv.encode(buildCsv(rows), 'windows-1252'),
  });
  await expect(getText(adminPage, 'Chloé Numéro 0')).toBeVisible();
  await getTab(adminPage, 'Problems').click();
  await expect(getText(adminPage, 'Row 124')).toBeVisible();
  await getButton(adminPage, 'Invite 120 people').click();
  await expect(getText(adminPage, 'Chloé Numéro 119')).toBeVisible();

  const email = 'person41@example.fr';
  expect(await server.listMail({ email })).toHaveLength(1);
  const page = await openApp(null);
  await signInWithCode(page, server, email);
  await expect(getField(page, 'Your name')).toHaveValue('Chloé Numéro 41');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Accept').waitFor();
  await getButton(page, 'Accept').click();
  await getTab(page, 'Contacts').click();
  await getButton(page, /Ventes/).click();
  await expect(getButton(page, /Chloé Numéro 41/)).toBeVisible();
});

test('an invite link takes a new person through sign-in into the enterprise', async ({
  server,
  firm,
  openApp,
}) => {
  const adminPage = await openApp(firm.admin, {
    path: '/admin/invite',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(adminPage, 'Copy link').click();
  const link = await adminPage.evaluate(() => navigator.clipboard.readText());
  expect(new URL(link).searchParams.get('server')).toBe(server.url);
  const page = await openApp(null, { path: link });
  await signInWithCode(page, server, 'new@example.com');
  await getField(page, 'Your name').fill('Nina New');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Lyon Co' })).toBeVisible();
});

test('an admin adds a department and moves someone into it', async ({ firm, alice, openApp }) => {
  const page = await openApp(firm.admin, { path: '/contacts', viewport: WIDE_VIEWPORT });
  await getButton(page, 'Add').click();
  await getButton(page, 'Add department').click();
  await getField(page, 'Department name').fill('Sales');
  await getButton(page, 'Save').click();
  await getButton(page, /Sales/).click();
  await getButton(page, 'Manage departments').click();
  await pickPeople(page, 'Move people here', [alice]);
  await expect(getText(page, '1 member')).toBeVisible();
  await getButton(page, alice.name).click();
  await expect(getText(page, alice.email)).toBeVisible();
});

test('an admin removes someone and hands over their approval step', async ({ firm, alice, bob, openApp }) => {
  const leave = {
    type: 'leave',
    start: '2027-03-09T08:00:00Z',
    end: '2027-03-09T17:00:00Z',
    reason: 'Family trip',
  };
  const { id } = await alice.post(`${firm.path}/requests`, { ...leave, approverIds: [bob.id] });
  const page = await openApp(firm.admin, { path: `/admin/members/${bob.id}` });
  await getButton(page, 'Remove from enterprise').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Hand over to').click();
  await page.getByRole('radio', { name: firm.admin.name }).click();
  await getButton(page, 'Hand over 1 item').click();
  await expect(getText(page, 'There is nothing to hand over.')).toBeVisible();
  expect((await alice.get(`/requests/${id}`)).steps).toMatchObject([{ approverId: firm.admin.id }]);
});
