import { WIDE_VIEWPORT } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const TASK_COUNT = 150;

test('a long list under another screen keeps its place and mounts few rows', async ({
  firm,
  alice,
  openApp,
}) => {
  for (let number = 1; number <= TASK_COUNT; number += 1)
    await alice.post(`${firm.path}/tasks`, { title: `Task ${number}`, assigneeId: alice.id });
  const page = await openApp(alice, { path: '/tasks' });
  const readRowAtCentre = () =>
    page.evaluate(() => document.elementFromPoint(200, 420).closest('button')?.textContent);
  await page.getByRole('checkbox').first().hover();
  await Promise.all([
    page.evaluate(() => new Promise((resolve) => addEventListener('scrollend', () => resolve(), true))),
    page.mouse.wheel(0, 1000),
  ]);
  await expect.poll(readRowAtCentre).toMatch(/^Task \d+$/);
  const title = await readRowAtCentre();

  await getButton(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getText(page, title)).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});

test("a record's content stays within its column", async ({ firm, alice, openApp }) => {
  const task = await alice.post(`${firm.path}/tasks`, { title: 'Order lamps' });
  const page = await openApp(alice, { path: `/tasks/${task.id}`, viewport: WIDE_VIEWPORT });
  const titleBox = await getText(page, task.title).boundingBox();
  expect(titleBox.x).toBeGreaterThan((await page.getByRole('main').boundingBox()).x);
});

for (const path of ['/market', '/requests/new?type=leave']) {
  test(`the wheel scrolls ${path} from beside its column`, async ({ alice, openApp }) => {
    const page = await openApp(alice, { path, viewport: WIDE_VIEWPORT });
    const firstControl = page.getByRole('main').getByRole('button').first();
    await expect(firstControl).toBeInViewport();
    const { y } = await firstControl.boundingBox();
    await page.mouse.move(WIDE_VIEWPORT.width - 60, 400);
    await page.mouse.wheel(0, 100);
    await expect.poll(async () => (await firstControl.boundingBox()).y).toBeLessThan(y);
  });
}
