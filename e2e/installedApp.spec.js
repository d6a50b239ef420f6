import { appendFileSync, cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, offlineTest, test } from './support/fixtures.js';
import { getButton, getTab, getText } from './support/locators.js';
import { measureFirstScreenScripts } from './support/scriptSize.js';

const ROUTES_CHUNK_URL = '**/allRoutes-*.js';

function waitForServiceWorker(page) {
  return expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

test('the web app has a valid manifest for the home screen', async ({ openApp }) => {
  const page = await openApp(null);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect({ errors, ...JSON.parse(data) }).toMatchObject({
    errors: [],
    name: 'Daybench',
    display: 'standalone',
  });
});

// Importing reanimated, all of Paper or every language into the entry chunk exceeds this budget.
test('the first screen needs under 600 KB of compressed scripts', async ({ openApp }) => {
  const byteCount = await measureFirstScreenScripts(await openApp(null));
  expect(byteCount).toBeGreaterThan(100_000);
  expect(byteCount).toBeLessThan(600_000);
});

offlineTest(
  'without a service worker, a screen opens offline on its first visit',
  async ({ alice, openApp }) => {
    const page = await openApp(alice, { path: '/manifest.json' });
    const [response] = await Promise.all([page.waitForResponse(ROUTES_CHUNK_URL), page.goto('/')]);
    await response.finished();
    await page.context().setOffline(true);
    await getTab(page, /^Me$/).click();
    await expect(getButton(page, 'Sign out')).toBeVisible();
  },
);

offlineTest(
  'a screen whose code fails to load says so, and opens once it loads',
  async ({ alice, openApp }) => {
    const page = await openApp(alice, { path: '/manifest.json' });
    await page.route(ROUTES_CHUNK_URL, (route) => route.abort());
    await page.goto('/me');
    await expect(getText(page, 'The server cannot be reached.')).toBeVisible();
    await page.unroute(ROUTES_CHUNK_URL);
    await expect(getButton(page, 'Sign out')).toBeVisible();
  },
);

offlineTest(
  'the web app starts signed in with the server stopped',
  async ({ server, alice, openApp, expectFailedRequest }) => {
    expectFailedRequest(/icon from the Manifest/);
    const page = await openApp(alice, { serviceWorkers: 'allow' });
    await expect(getButton(page, 'Punch')).toBeVisible();
    await waitForServiceWorker(page);
    await server.stop();
    await page.reload();
    await expect(getButton(page, 'Punch')).toBeVisible();
  },
);

offlineTest('the web app offers a new version, and activates it', async ({ server, alice, openApp }) => {
  const page = await openApp(alice, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);

  const newBuild = path.join(server.settings.dataDirectory, 'web');
  cpSync(server.settings.webDirectory, newBuild, { recursive: true });
  appendFileSync(`${newBuild}/service-worker.js`, '// next version');
  for (const extension of ['br', 'gz']) rmSync(`${newBuild}/service-worker.js.${extension}`);
  await server.stop();
  server.settings.webDirectory = newBuild;
  await server.start();

  await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Update now').click()]);
  await expect(getText(page, 'Hello, Alice Moreau')).toBeVisible();
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});
