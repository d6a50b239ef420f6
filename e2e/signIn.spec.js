import { expect, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';
import { enterCode } from './support/signIn.js';

const PASSWORD = 'correct horse battery';

test('Acceptance check 1: New account', async ({ server, openApp }) => {
  const page = await openApp(null);
  await enterCode(page, server, 'new@example.com');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Your name').fill('Nina New');
  await getButton(page, 'Continue').click();
  await getButton(page, /Create enterprise/).click();
  await getField(page, 'Enterprise name').fill('Test Co');
  await getField(page, 'Industry').fill('Retail');
  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
  await expect(getText(page, 'Admin')).toBeVisible();
  await getButton(page, 'Open tasks: 0').click();
  await expect(getText(page, 'No tasks — create one')).toBeVisible();
});

test("a new enterprise's time zone and currency are found by name", async ({ server, openApp }) => {
  const user = await server.createUser('Nina New');
  const page = await openApp(user, { path: '/enterprises/create' });
  await getField(page, 'Enterprise name').fill('Test Co');
  await getField(page, 'Industry').fill('Retail');
  await getButton(page, 'Time zone, Europe/Paris').click();
  await getField(page, 'Search').fill('taipei');
  await page.getByRole('radio', { name: 'Asia/Taipei' }).click();
  await getButton(page, /^Currency/).click();
  await getField(page, 'Search').fill('taiwan');
  await page.getByRole('radio', { name: 'TWD' }).click();
  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
  expect((await user.get('/enterprises')).items).toMatchObject([
    { timeZone: 'Asia/Taipei', currency: 'TWD' },
  ]);
});

test('a password set under Me signs in after sign-out', async ({ alice, openApp }) => {
  const page = await openApp(alice);
  await getTab(page, /^Me$/).click();
  await getButton(page, 'Password').click();
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Use a password').click();
  await getField(page, 'E-mail or phone number').fill(alice.email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await getButton(page, /Lyon Co/).click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});

test('a forgotten password is reset by code', async ({ server, alice, openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Use a password').click();
  await getButton(page, 'Forgot your password?').click();
  await enterCode(page, server, alice.email);
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save and sign in').click();
  await expect(getButton(page, /Lyon Co/)).toBeVisible();
  const { user } = await server.anonymous.post('/auth/password', {
    identifier: alice.email,
    password: PASSWORD,
  });
  expect(user.id).toBe(alice.id);
});

test('a link opened while signed out is resumed after sign-in', async ({ server, alice, openApp }) => {
  const page = await openApp(null, { path: '/approvals' });
  await enterCode(page, server, alice.email);
  await getButton(page, 'Sign in').click();
  await getButton(page, /Lyon Co/).click();
  await expect(getText(page, 'Approval center')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});

test('a 401 leads to Sign-in', async ({ alice, openApp, expectFailedRequest }) => {
  expectFailedRequest(/status of 401/);
  const page = await openApp(alice, { path: 'about:blank' });
  // Without the socket, only the HTTP answer can end the session.
  await page.routeWebSocket(/ws$/, () => {});
  await alice.post('/auth/sign-out');
  await page.goto('/');
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test("a 422 shows the server's message inline in French", async ({
  server,
  openApp,
  expectFailedRequest,
}) => {
  expectFailedRequest(/status of 422/);
  const page = await openApp(await server.createUser('Zoé', { locale: 'fr' }));
  await getButton(page, /Rejoindre avec un code/).click();
  await getField(page, 'Code d’invitation').fill('zzz zzz');
  await getButton(page, 'Rejoindre').click();
  await expect(getText(page, /^Aucune entreprise n’a ce code/)).toBeVisible();
});

test('a copied invite code joins the enterprise', async ({ server, firm, openApp }) => {
  const adminPage = await openApp(firm.admin, {
    path: '/admin/invite',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(adminPage, 'Copy code').click();
  const inviteCode = await adminPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(await server.createUser('Nina New'));
  await getButton(page, /Join by code/).click();
  await getField(page, 'Invite code').fill(inviteCode);
  await getButton(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Lyon Co' })).toBeVisible();
});
