import axe from 'axe-core';
import { findControlProblems } from './screens/findControlProblems.js';
import { findTextProblems } from './screens/findTextProblems.js';
import { groupScreensByPerson, tourScreens } from './screens/screenTour.js';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const MINIMUM_TARGET_SIZE = 44;
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  selectors: false,
  iframes: false,
  preload: false,
};
// By default each screen is checked in one variant. ALL_SCREENS=1 checks it in each.
const VARIANTS = [
  { name: 'phone, light', viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  { name: 'wide, dark', viewport: WIDE_VIEWPORT, colorScheme: 'dark' },
];

async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

async function findScreenProblems(page) {
  const textProblems = (await page.evaluate(findTextProblems)).filter(({ kind }) => kind !== 'truncated');
  return [
    ...textProblems.map(({ kind, text }) => `"${text}" is ${kind}`),
    ...(await page.evaluate(findControlProblems, MINIMUM_TARGET_SIZE)),
    ...(await findAxeViolations(page)),
  ];
}

test.describe('with the sample', () => {
  test.use({ serverOptions: { hasSample: true } });

  VARIANTS.forEach(({ name, ...options }, variantIndex) => {
    test(`screens pass axe, and have whole texts and full-size controls (${name})`, async ({
      browser,
      server,
    }) => {
      test.setTimeout(360_000);
      const isSelected = (screen, index) =>
        process.env.ALL_SCREENS || index % VARIANTS.length === variantIndex;
      for (const [person, screens] of groupScreensByPerson(server.sample.screens.filter(isSelected))) {
        const user = person && (await server.signIn(server.sample.people[person].id));
        for await (const { screen, page } of tourScreens(browser, server, user, screens, options)) {
          await expect(
            page.getByText(screen.expectedText).filter({ visible: true }).first(),
            screen.name,
          ).toBeVisible();
          expect.soft(await findScreenProblems(page), screen.name).toEqual([]);
        }
      }
    });
  });
});

test('a form with errors passes the same checks', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await getButton(page, 'Create').click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await findScreenProblems(page)).toEqual([]);
});

test('the people picker passes axe', async ({ alice, bob, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await getButton(page, /^Assignee/).click();
  await expect(getText(page, bob.name)).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);
});
