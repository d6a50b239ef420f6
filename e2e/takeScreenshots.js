import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { startTestServer } from '../server/test/testServer.js';
import { findTextProblems } from './screens/findTextProblems.js';
import { SCREEN_STATES } from './screens/screenStates.js';
import { groupScreensByPerson, tourScreens } from './screens/screenTour.js';
import { LAUNCH_OPTIONS } from './support/browser.js';

// Writes screenshots/SCREEN.STATE.LOCALE.WIDTH.THEME.png for the sample's screens, and prints the text problems
// of each. Every option is a comma-separated list; `screens` holds prefixes of names.

const { values } = parseArgs({
  options: {
    screens: { type: 'string', default: '' },
    states: { type: 'string', default: Object.keys(SCREEN_STATES).join() },
    locales: { type: 'string', default: 'fr,zh-Hans,zh-Hant,en' },
    widths: { type: 'string', default: '360,390,1280' },
    themes: { type: 'string', default: 'light,dark' },
    height: { type: 'string', default: '844' },
  },
});
const options = Object.fromEntries(Object.entries(values).map(([name, list]) => [name, list.split(',')]));
const viewports = options.widths.map((width) => ({ width: Number(width), height: Number(values.height) }));

async function captureScreen({ page, waitUntilIdle }, name) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of options.themes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle();
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
    }
    for (const { kind, text } of await page.evaluate(findTextProblems))
      console.log(`${name}.${viewport.width}: ${kind}: ${text.slice(0, 80)}`);
  }
}

/** The screens are listed by the sample, so an empty server takes them from one that has it. */
async function listScreens(server) {
  if (server.sample) return server.sample.screens;
  const sampleServer = await startTestServer({ hasSample: true });
  await sampleServer.destroy();
  return sampleServer.sample.screens;
}

async function captureScreens(browser, server, stateName, locale) {
  const { createSignIn, hasScreen, beforeLoad, afterOpen } = SCREEN_STATES[stateName];
  const signIn = await createSignIn(server);
  const isSelected = ({ name }) => options.screens.some((prefix) => name.startsWith(prefix));
  const selectedScreens = (await listScreens(server)).filter(isSelected).filter(hasScreen);
  const tourOptions = { locale, beforeLoad, viewport: viewports[0], colorScheme: options.themes[0] };
  for (const [person, screens] of groupScreensByPerson(selectedScreens)) {
    const user = person && (await signIn(person));
    await user?.patch('/me', { locale });
    for await (const visit of tourScreens(browser, server, user, screens, tourOptions)) {
      await afterOpen?.(visit);
      await captureScreen(visit, `${visit.screen.name}.${stateName}.${locale}`);
      await visit.page.context().setOffline(false);
    }
  }
  console.log(`Captured ${selectedScreens.length} screens (${stateName}, ${locale}) in screenshots/`);
}

await mkdir('screenshots', { recursive: true });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  for (const stateName of options.states) {
    for (const locale of options.locales) {
      // A tour reads messages and joins a call, so each one gets its own server.
      const server = await startTestServer({
        hasSample: SCREEN_STATES[stateName].hasSample,
        isClockFrozen: false,
      });
      await captureScreens(browser, server, stateName, locale).finally(server.destroy);
    }
  }
} finally {
  await browser.close();
}
