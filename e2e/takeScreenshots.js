import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { startTestServer } from '../server/test/testServer.js';
import { writeContactSheet } from './screens/contactSheet.js';
import { findTextProblems } from './screens/findTextProblems.js';
import { SCREEN_STATES } from './screens/screenStates.js';
import { groupScreensByPerson, tourScreens } from './screens/screenTour.js';
import { LAUNCH_OPTIONS } from './support/browser.js';

// Writes screenshots/SCREEN.png with all views of each screen of the sample, and prints their text problems.
// `--screens` lists prefixes of names, and `--views` lists STATE.LOCALE.WIDTH.THEME.

/** Together, these show a screen in every state, language, width and theme. */
const DEFAULT_VIEWS = [
  'full.fr.360.light',
  'full.zh-Hans.390.dark',
  'full.zh-Hant.360.light',
  'long-names.en.360.light',
  'full.en.1280.light',
  'large-text.fr.360.dark',
  'offline.zh-Hant.390.dark',
  'failing.zh-Hans.360.light',
  'long-names.fr.1280.dark',
  'empty.fr.390.light',
];
// For a toast to slide in, or a map to draw.
const ANIMATION_MS = 600;

const { values } = parseArgs({
  options: {
    screens: { type: 'string', default: '' },
    views: { type: 'string', default: DEFAULT_VIEWS.join() },
    height: { type: 'string', default: '844' },
  },
});
const height = Number(values.height);

function parseView(name) {
  const [stateName, locale, width, colorScheme] = name.split('.');
  return { name, state: SCREEN_STATES[stateName], locale, width: Number(width), colorScheme };
}

const getShotPath = (screen, view) => `screenshots/views/${screen.name}.${view.name}.png`;

async function listSelectedScreens() {
  const server = await startTestServer({ hasSample: true });
  await server.destroy();
  const prefixes = values.screens.split(',');
  return server.sample.screens.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScreen({ screen, page }, view) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: getShotPath(screen, view) });
  for (const { kind, text } of await page.evaluate(findTextProblems))
    console.log(`${screen.name}.${view.name}: ${kind}: ${text.slice(0, 80)}`);
}

async function tourView(browser, server, view, selectedScreens) {
  const { state, locale, width, colorScheme } = view;
  const signIn = await state.createSignIn(server);
  // Each sample has ids of its own in its paths.
  const isSelected = (screen) => selectedScreens.some(({ name }) => name === screen.name);
  const viewScreens = (server.sample?.screens ?? selectedScreens).filter(isSelected).filter(state.hasScreen);
  const tourOptions = { locale, colorScheme, viewport: { width, height }, beforeLoad: state.beforeLoad };
  for (const [person, screens] of groupScreensByPerson(viewScreens)) {
    const user = person && (await signIn(person));
    await user?.patch('/me', { locale });
    for await (const visit of tourScreens(browser, server, user, screens, tourOptions)) {
      await state.afterOpen?.(visit);
      await captureScreen(visit, view);
      await visit.page.context().setOffline(false);
    }
  }
  console.log(`Captured ${viewScreens.length} screens as ${view.name}`);
}

async function captureQueuedViews(browser, queue, screens) {
  while (queue.length > 0) {
    const view = queue.shift();
    // A tour reads messages and joins a call, so each one gets its own server.
    const server = await startTestServer({ hasSample: view.state.hasSample, isClockFrozen: false });
    await tourView(browser, server, view, screens).finally(server.destroy);
  }
}

const views = values.views.split(',').map(parseView);
const screens = await listSelectedScreens();
await mkdir('screenshots/views', { recursive: true });
const browser = await chromium.launch(LAUNCH_OPTIONS);
const queue = [...views];
const tours = Array.from({ length: availableParallelism() }, () =>
  captureQueuedViews(browser, queue, screens),
);
await Promise.all(tours).finally(() => browser.close());

for (const screen of screens) {
  const shots = views
    .filter(({ state }) => state.hasScreen(screen))
    .map((view) => ({ filePath: getShotPath(screen, view), width: view.width }));
  await writeContactSheet(shots, height, `screenshots/${screen.name}.png`);
}
