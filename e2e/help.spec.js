import { createHookSender, DISK_ALERT } from '../server/test/alertSetup.js';
import { createApiClient } from '../server/test/apiClient.js';
import { setUpProvider } from '../server/test/ticketSetup.js';
import { sendText } from './support/chatPage.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';

/** Sends the ticket form, and resolves with the ticket as `user` then reads it from the server. */
async function sendTicket(page, user) {
  await getButton(page, 'Send ticket').click();
  await page.waitForURL(/\/tickets\/[\da-f-]{36}/);
  return user.get(new URL(page.url()).pathname);
}

test('the bot hands the conversation to an agent in staffed hours', async ({ server, alice, openApp }) => {
  const provider = await setUpProvider(server);
  await provider.admin.patch('/provider', {
    staffedHours: [{ weekdays: [1], start: '08:00', end: '18:00' }],
  });
  const agentPage = await openApp(await provider.addAgent('Karim Benali'), { path: '/desk/help' });
  const page = await openApp(alice, { path: '/help' });
  await sendText(page, 'pritner');
  await getButton(page, 'Paper jams in the printer').click();
  await expect(page.getByText('Turn the printer off and let it cool')).toBeInViewport();
  await getButton(page, 'No').click();
  await expect(getText(page, 'No, that did not help.')).toBeVisible();
  await getButton(page, 'Talk to agent').click();

  await getButton(agentPage, /Alice Moreau · Lyon Co/).click();
  await expect(getText(agentPage, 'No, that did not help.')).toBeVisible();
  await sendText(agentPage, 'Which tray jams?');
  await expect(getText(page, 'Which tray jams?')).toBeInViewport();
});

offlineTest(
  'after hours, a question that failed offline is retried and becomes a ticket',
  async ({ server, alice, openApp }) => {
    await setUpProvider(server);
    const page = await openApp(alice, { path: '/help' });
    await expect(page.getByText('No agent is on duty now')).toBeVisible();
    await page.context().setOffline(true);
    await sendText(page, 'The franking meter beeps');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await page.context().setOffline(false);
    await getButton(page, 'Retry').click();
    await expect(page.getByText(/I don.t know that one/)).toBeVisible();
    await getButton(page, 'Talk to agent').click();
    await getButton(page, 'View ticket').click();
    await expect(page.getByText('Alice Moreau: The franking meter beeps')).toBeVisible();
  },
);

test('Diagnose ranks the causes and fills in a ticket', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/diagnose' });
  await getButton(page, 'Printer or scanner').click();
  await page.getByRole('checkbox', { name: 'Paper jams in the printer' }).click();
  await getButton(page, 'Continue').click();
  await page
    .getByRole('radiogroup', { name: 'Does it jam most days' })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await getButton(page, 'See the result').click();
  await expect(page.getByText('You answered yes to “Does it jam most days')).toBeVisible();
  await getButton(page, 'Create ticket').click();
  await page.getByLabel(/address/i).fill('12 rue Mercière, Lyon');
  expect(await sendTicket(page, alice)).toMatchObject({
    device: 'Printer or scanner',
    mode: 'onsite',
    problem: expect.stringContaining('Likely cause: The feed rollers are worn'),
  });
});

test('a critical alert reaches the owner of the device, and becomes a ticket', async ({
  server,
  firm,
  alice,
  openApp,
}) => {
  const device = await firm.admin.post(`${firm.path}/devices`, {
    name: 'NAS',
    type: 'server',
    ownerId: alice.id,
  });
  const sendHook = await createHookSender(server, firm);
  await sendHook({ device: 'NAS', level: 'info', text: 'An update is ready' });
  const page = await openApp(alice, { path: '/alerts' });
  await expect(getText(page, 'An update is ready')).toBeVisible();
  await getTab(page, 'Critical').click();
  await expect(getText(page, 'No alerts at this level.')).toBeVisible();
  const text = 'R&D volume #2 is 100% full + read-only';
  await sendHook({ ...DISK_ALERT, text });
  await getText(page, text).click();
  await getButton(page, 'Create ticket').click();
  expect(await sendTicket(page, alice)).toMatchObject({
    deviceId: device.id,
    problem: expect.stringContaining(text),
  });
  expect(await alice.get(`${firm.path}/alerts/unread-count`)).toEqual({ unreadCount: 1 });
});

test('an admin sets up monitoring, and an agent then sees and raises alerts', async ({
  server,
  firm,
  openApp,
}) => {
  const agent = await (await setUpProvider(server)).addAgent('Karim Benali');
  const page = await openApp(firm.admin, { path: '/admin/monitoring' });
  await getButton(page, 'Create token').click();
  const token = await page.getByText(/^[\w-]{43}$/).textContent();
  await createApiClient(server.url, token).post('/alert-hooks/plain', DISK_ALERT);
  await getText(page, 'Let the IT provider monitor').click();

  const agentPage = await openApp(agent, { path: '/alerts' });
  await getButton(agentPage, 'Enterprise, Rhône IT').click();
  await agentPage.getByRole('radio', { name: 'Lyon Co' }).click();
  await expect(getText(agentPage, DISK_ALERT.text)).toBeVisible();
  await getButton(agentPage, 'Raise an alert').click();
  await getField(agentPage, 'Device').fill('Router');
  await getField(agentPage, 'What is wrong').fill('Its firmware is out of date');
  await getButton(agentPage, 'Raise alert').click();
  await expect(getText(agentPage, 'Raised by hand')).toBeVisible();
  expect((await firm.admin.get(`${firm.path}/alerts`)).items).toMatchObject([
    { device: 'Router' },
    DISK_ALERT,
  ]);
});

test('an old device gives a recommendation that can be dismissed', async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, { path: '/recommendations' });
  await getButton(page, 'View devices').click();
  await getButton(page, 'Add a device').first().click();
  await getField(page, 'Name').fill('Front desk PC');
  await getField(page, 'Purchase date').fill('2020-06-15');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Computer · Shared')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('It is 6 years old.')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('Nothing to recommend yet.')).toBeVisible();
});
