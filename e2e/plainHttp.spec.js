import { LAUNCH_OPTIONS } from './support/browser.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

// Browsers treat loopback as secure, so the server is reached under another name.
const HOST_NAME = 'daybench.test';

const test = baseTest.extend({
  server: async ({ server, expectFailedRequest }, provide) => {
    expectFailedRequest(/Cross-Origin-Opener-Policy header has been ignored/);
    await provide({ ...server, url: server.url.replace('127.0.0.1', HOST_NAME) });
  },
});

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, '--no-proxy-server', `--host-resolver-rules=MAP ${HOST_NAME} 127.0.0.1`],
  },
});

test('over plain HTTP, Punch says that location needs HTTPS', async ({ alice, openApp }) => {
  const page = await openApp(alice);
  await getButton(page, 'Punch').click();
  await expect(getText(page, /your location only over HTTPS/)).toBeVisible();
});

test('over plain HTTP, Scan QR says that the camera needs HTTPS', async ({ alice, openApp }) => {
  const page = await openApp(alice, { path: '/me' });
  await getButton(page, 'Scan QR').click();
  await expect(getText(page, /The camera needs HTTPS/)).toBeVisible();
});

test('over plain HTTP, a task can still be created', async ({ firm, alice, openApp }) => {
  const page = await openApp(alice, { path: '/tasks/new' });
  await getField(page, 'Title').fill('Order paper');
  await getButton(page, /^Create/).click();
  await expect.poll(async () => (await alice.get(`${firm.path}/tasks`)).items).toHaveLength(1);
});
