import { WIDE_VIEWPORT } from './support/browser.js';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';

offlineTest(
  'with the server stopped, a list shows its last load, a toast and Retry',
  async ({ server, firm, alice, openApp }) => {
    await alice.post(`${firm.path}/tasks`, { title: 'Order paper' });
    const page = await openApp(alice, { path: '/tasks' });
    await expect(getText(page, 'Order paper')).toBeVisible();
    // A new page load empties the memory cache, so the list must come from storage.
    await page.goto('/', { waitUntil: 'networkidle' });
    await server.stop();

    await getButton(page, 'Tasks').click();
    await expect(getText(page, 'Order paper')).toBeVisible();
    await expect(page.getByTestId('toast')).toContainText('The server cannot be reached.');
    await expect(getButton(page, 'Retry')).toBeVisible();
  },
);

offlineTest(
  'with the server stopped, a form keeps its input and Retry sends it',
  async ({ server, firm, alice, openApp }) => {
    const page = await openApp(alice, { path: '/tasks/new' });
    await getField(page, 'Title').fill('Order paper');
    await server.stop();
    await getButton(page, 'Create').click();
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
    await expect(getField(page, 'Title')).toHaveValue('Order paper');

    await server.start();
    await getButton(page, 'Retry').click();
    await expect
      .poll(async () => (await alice.get(`${firm.path}/tasks`)).items)
      .toMatchObject([{ title: 'Order paper' }]);
  },
);

offlineTest('Retry after a lost answer creates no second record', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await page.route(`**${firm.path}/tasks`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getField(page, 'Title').fill('Order paper');
  await getButton(page, 'Create').click();
  await getButton(page, 'Retry').click();
  await expect(getField(page, 'Title')).toBeHidden();
  expect((await alice.get(`${firm.path}/tasks`)).items).toHaveLength(1);
});

test("a 403 shows the server's message inline, in the user's language", async ({
  firm,
  alice,
  openApp,
  expectFailedRequest,
}) => {
  expectFailedRequest(/403/);
  const assignee = await firm.addMember('Hélène Dubois', { locale: 'fr' });
  const task = await alice.post(`${firm.path}/tasks`, { title: 'Order paper', assigneeId: assignee.id });
  const page = await openApp(assignee, { path: `/tasks/${task.id}/edit` });
  await getField(page, 'Titre').fill('Commander du papier');
  await getButton(page, 'Enregistrer').click();
  await expect(page.getByRole('alert')).toContainText('Seule la personne qui a créé la tâche');
});

test('leaving a form with unsaved input asks first', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await getField(page, 'Title').fill('Order paper');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Title')).toHaveValue('Order paper');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});

test('the language chosen under Me applies to the app and the account', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/me' });
  await getButton(page, /Language/).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await expect(page.getByRole('heading', { name: '語言' })).toBeVisible();
  await expect.poll(async () => (await alice.get('/me')).locale).toBe('zh-Hant');
});

test('the sidebar switches tabs from a pushed screen', async ({ alice, openApp }) => {
  const page = await openApp(alice, { viewport: WIDE_VIEWPORT });
  await getButton(page, 'Approvals').click();
  await getTab(page, /^Me$/).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await getTab(page, 'Workbench').click();
  await expect(getButton(page, 'Punch')).toBeVisible();
  await expect(getText(page, 'Sign out')).toBeHidden();
});

test('a notification reaches the bell live and opens its record', async ({ firm, alice, bob, openApp }) => {
  const page = await openApp(bob);
  await expect(getButton(page, 'Pending approvals: 0')).toBeVisible();
  const period = { start: '2027-03-09T08:00:00Z', end: '2027-03-09T17:00:00Z' };
  await alice.post(`${firm.path}/requests`, {
    type: 'leave',
    ...period,
    reason: 'Family trip',
    approverIds: [bob.id],
  });
  await getButton(page, 'Notifications (1)').click();
  await getButton(page.getByRole('main'), /needs your approval/).click();
  await expect(getText(page, 'Family trip')).toBeVisible();
});

test('opening a record clears its notification from the bell', async ({ firm, alice, bob, openApp }) => {
  await alice.post(`${firm.path}/tasks`, { title: 'Order paper', assigneeId: bob.id });
  await alice.post(`${firm.path}/tasks`, { title: 'Order toner', assigneeId: bob.id });
  const page = await openApp(bob);
  await expect(getButton(page, 'Notifications (2)')).toBeVisible();
  await getButton(page, 'Tasks').click();
  await getButton(page, /^Order paper/).click();
  await expect(getButton(page, 'Mark as done')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications (1)')).toBeVisible();
});

test("a device does not undo another device's time zone", async ({ alice, openApp }) => {
  const page = await openApp(alice);
  await expect.poll(async () => (await alice.get('/me')).timeZone).toBe('Europe/Paris');
  await alice.patch('/me', { timeZone: 'Asia/Taipei', name: 'Alice Abroad' });
  await expect(getText(page, 'Hello, Alice Abroad')).toBeVisible();
  expect((await alice.get('/me')).timeZone).toBe('Asia/Taipei');
});
