import { createDirectChat, listMessages } from '../server/test/chatFixtures.js';
import { sendText } from './support/chatPage.js';
import { chooseFile } from './support/files.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';
import { signInWithCode } from './support/signIn.js';

offlineTest(
  'after sign-out, nothing of the first person shows offline or is sent',
  async ({ server, firm, alice, bob, openApp }) => {
    const { admin: oscar } = await server.createFirm({ name: 'Other Co', adminName: 'Oscar Other' });
    const chat = await createDirectChat(firm, alice, bob);
    const page = await openApp(alice, { path: '/contacts' });
    await getButton(page, bob.name).click();
    await getButton(page, 'Message').click();
    await expect(getField(page, 'Message')).toBeVisible();
    await page.context().setOffline(true);
    await sendText(page, 'Unsent secret');
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await getTab(page, /^Me$/).click();
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();

    const sentTexts = [];
    page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentTexts.push(payload)));
    page.on('request', (request) => sentTexts.push(request.postData(), request.headers().authorization));
    await expect(getButton(page, 'Send code')).toBeVisible();
    await page.context().setOffline(false);
    await signInWithCode(page, server, oscar.email);
    await getButton(page, /Other Co/).click();
    await expect(getText(page, /Oscar Other/)).toBeVisible();
    await page.context().setOffline(true);
    await getTab(page, 'Messages').click();
    await getTab(page, 'Contacts').click();
    await expect(getButton(page, 'Retry')).toBeVisible();

    const tracePattern = new RegExp(`Alice|Bob|Lyon Co|Unsent secret|${alice.token}`);
    await expect(page.locator('body')).not.toContainText(tracePattern);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(tracePattern);
    expect(sentTexts.join()).not.toMatch(tracePattern);
    expect(await listMessages(bob, chat)).toEqual([]);
  },
);

offlineTest(
  'after switching enterprise offline, nothing of the first one shows',
  async ({ firm, alice, openApp }) => {
    await alice.post('/enterprises', { name: 'Side Co', industry: 'Retail' });
    const page = await openApp(alice, { path: '/contacts', enterpriseId: firm.id });
    await expect(getText(page, firm.admin.name)).toBeVisible();
    await page.context().setOffline(true);
    await getTab(page, /^Me$/).click();
    await getButton(page, /My enterprises/).click();
    await getButton(page, /Side Co/).click();
    await getTab(page, 'Contacts').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(firm.admin.name);
  },
);

test('a new photo, title and e-mail address reach the contact card', async ({
  server,
  firm,
  alice,
  openApp,
}) => {
  const page = await openApp(alice, { path: '/settings/profile' });
  await getButton(page, 'Change photo').click();
  await chooseFile(page, 'Choose a photo', `${import.meta.dirname}/../mobile/assets/icon.png`);
  await getField(page, 'Title').fill('Designer');
  await getButton(page, /^E-mail/).click();
  await getField(page, 'New e-mail address').fill('new@example.com');
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  await getField(page, '6-digit code').fill(server.inbox.getLastCode('new@example.com'));
  await getButton(page, 'Save').click();
  await expect(getButton(page, /new@example.com/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => firm.admin.get(`${firm.path}/members/${alice.id}`))
    .toMatchObject({
      title: 'Designer',
      email: 'new@example.com',
      avatarUrl: expect.stringContaining('/files/'),
    });
});

test('the only member closes the enterprise, then deletes the account', async ({
  firm,
  openApp,
  expectFailedRequest,
}) => {
  expectFailedRequest(/status of 40[14]/);
  const page = await openApp(firm.admin, { path: '/admin/enterprise' });
  await getButton(page, 'Close enterprise').click();
  await getButton(page.getByRole('dialog'), 'Close enterprise').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(firm.admin.get('/me')).rejects.toMatchObject({ status: 401 });
});
