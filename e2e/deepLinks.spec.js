import { RECORD_ID } from './screens/screenStates.js';
import { groupScreensByPerson, tourScreens } from './screens/screenTour.js';
import { WIDE_VIEWPORT } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getTab, getText } from './support/locators.js';

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';
const UNKNOWN_CHAT_ID = '999999';
// The first two open without Sign-in, and the third is where Sign-in leads anyway.
const UNRESUMED_SCREEN_NAMES = ['not-found', 'contacts-invite-link', 'enterprise-picker'];
const PASSWORD = 'correct horse battery';
const UNAVAILABLE_MESSAGE = /does not exist|no longer exists|^Only /;

/** Takes one of `screens` in `stride`, or all of them with ALL_SCREENS=1. */
function selectScreens(screens, stride) {
  return screens.filter((screen, index) => process.env.ALL_SCREENS || index % stride === 0);
}

function listSignedInScreens(server) {
  return server.sample.screens.filter(({ person }) => person);
}

function listRecordScreens(server) {
  const screens = server.sample.screens.filter(({ path }) => path.match(RECORD_ID));
  return [...new Map(screens.map((screen) => [screen.path.replace(RECORD_ID, ''), screen])).values()];
}

async function expectUnavailablePages(visits) {
  for await (const { screen, page } of visits) {
    await expect.soft(getText(page, UNAVAILABLE_MESSAGE).first(), screen.name).toBeVisible();
    await expect.soft(getButton(page, /^(Back|Close)$/).first(), screen.name).toBeVisible();
  }
}

test.describe('with the sample', () => {
  test.use({ serverOptions: { hasSample: true } });

  test('a screen loads from its address, and Back leaves it', async ({ server, openApp }) => {
    const screens = selectScreens(listSignedInScreens(server), 40);
    test.setTimeout(screens.length * 20_000);
    for (const { name, person, path, expectedText } of screens) {
      const page = await openApp(await server.signIn(server.sample.people[person].id), { path });
      await expect.soft(page.getByText(expectedText).filter({ visible: true }).first(), name).toBeVisible();
      const exitControl = getButton(page, /^(Back|Cancel|Minimise the call)$/).or(getTab(page, /^Me$/));
      await exitControl.first().click();
      // A minimised call shows its meeting first.
      if (path.endsWith('/call')) await getButton(page, 'Back').click();
      await expect.soft(getTab(page, 'Workbench'), name).toBeVisible();
      await page.close();
    }
  });

  test('signed out, the address of a screen leads to Sign-in and then to that screen', async ({
    server,
    openApp,
  }) => {
    const isResumed = ({ name }) => !UNRESUMED_SCREEN_NAMES.includes(name);
    const screens = listSignedInScreens(server)
      .filter(isResumed)
      .filter(({ name }) => process.env.ALL_SCREENS || name === 'request-detail-expense');
    test.setTimeout(30_000 + screens.length * 30_000);
    for (const person of new Set(screens.map((screen) => screen.person))) {
      const user = await server.signIn(server.sample.people[person].id);
      await user.put('/me/password', { password: PASSWORD });
    }
    for (const { name, person, path, expectedText } of screens) {
      const page = await openApp(null, { path });
      await getButton(page, 'Use a password').click();
      await getField(page, 'E-mail or phone number').fill(server.sample.people[person].email);
      await getField(page, 'Password').fill(PASSWORD);
      await getButton(page, 'Sign in').click();
      await getButton(page, / members/)
        .first()
        .click();
      await expect.soft(page.getByText(expectedText).filter({ visible: true }).first(), name).toBeVisible();
      await page.close();
    }
  });

  test('the screen of an unknown record says so, and has a way back', async ({ browser, server }) => {
    test.slow();
    const unknownScreens = listRecordScreens(server).map((screen) => ({
      ...screen,
      person: screen.path.startsWith('/desk') ? 'sophie' : 'camille',
      path: screen.path.replace(RECORD_ID, screen.path.startsWith('/chats') ? UNKNOWN_CHAT_ID : UNKNOWN_ID),
    }));
    for (const [person, screens] of groupScreensByPerson(unknownScreens)) {
      const admin = await server.signIn(server.sample.people[person].id);
      await expectUnavailablePages(tourScreens(browser, server, admin, screens));
    }
  });

  test("the screen of another firm's record says so, and has a way back", async ({
    browser,
    server,
    firm,
  }) => {
    await expectUnavailablePages(
      tourScreens(browser, server, firm.admin, selectScreens(listRecordScreens(server), 5)),
    );
  });
});

test('an unknown address has a page that leads to the Workbench', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/no/such/page' });
  await expect(getText(page, 'Page not found')).toBeVisible();
  await getButton(page, /Workbench/).click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});

test('signed out, an unknown address leads back to Sign-in', async ({ openApp }) => {
  const page = await openApp(null, { path: '/no/such/page' });
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('signed in, the address of Sign-in leads into the app', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/sign-in' });
  await getButton(page, /^Lyon Co/).click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});

test('without an enterprise, a link offers to create or join one', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser('Nina New'), { path: '/tasks' });
  await expect(getButton(page, /Join by code/)).toBeVisible();
});

test('the sidebar marks the tab that a linked screen belongs to', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/devices', viewport: WIDE_VIEWPORT });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('IT service');
});

test('a screen that throws has a page with a way back', async ({ alice, openApp, expectFailedRequest }) => {
  expectFailedRequest(/TypeError/);
  const page = await openApp(alice);
  await page.route('**/api/v1/**/tasks?*', (route) => route.fulfill({ json: { items: [null] } }));
  await getButton(page, 'Tasks').click();
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
});
