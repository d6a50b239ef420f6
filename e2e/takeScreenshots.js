import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { startTestServer } from '../server/test/testServer.js';
import { createAppContext } from './support/appContext.js';
import { LAUNCH_OPTIONS } from './support/browser.js';

// Writes screenshots/SCREEN.LOCALE.WIDTH.THEME.png for the sample's screens. Each option is a comma-separated list.

const { values } = parseArgs({
  options: {
    screens: { type: 'string', default: '' },
    locales: { type: 'string', default: 'fr,zh-Hans,zh-Hant,en' },
    widths: { type: 'string', default: '360,390,1280' },
    themes: { type: 'string', default: 'light,dark' },
    height: { type: 'string', default: '844' },
  },
});
const options = Object.fromEntries(Object.entries(values).map(([name, list]) => [name, list.split(',')]));

async function captureScreen(browser, server, screen, locale) {
  const user = screen.person && (await server.signIn(server.sample.people[screen.person].id));
  await user?.patch('/me', { locale });
  const context = await createAppContext(browser, server, user, { locale });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${screen.name}: ${error.message}`));
  page.on(
    'console',
    (message) => message.type() === 'error' && console.error(`${screen.name}: ${message.text()}`),
  );
  await page.goto(screen.path, { waitUntil: 'networkidle' });
  for (const width of options.widths) {
    for (const theme of options.themes) {
      await page.setViewportSize({ width: Number(width), height: Number(options.height) });
      await page.emulateMedia({ colorScheme: theme });
      await page.evaluate(
        () => new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), 200)),
      );
      await page.screenshot({ path: `screenshots/${screen.name}.${locale}.${width}.${theme}.png` });
    }
  }
  await context.close();
}

await mkdir('screenshots', { recursive: true });
const server = await startTestServer({ hasSample: true, isClockFrozen: false });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const screens = server.sample.screens.filter(({ name }) =>
    options.screens.some((prefix) => name.startsWith(prefix)),
  );
  for (const screen of screens) {
    for (const locale of options.locales) await captureScreen(browser, server, screen, locale);
  }
  console.log(`Captured ${screens.length} screens in screenshots/`);
} finally {
  await browser.close();
  await server.destroy();
}
