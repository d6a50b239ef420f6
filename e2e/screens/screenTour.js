import { createAppContext } from '../support/appContext.js';

const SETTLE_TIMEOUT_MS = 10_000;

/** Returns a function that resolves once `page` has painted with no request in flight. */
function createIdleWaiter(page) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on('request', (request) => {
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    const deadline = Date.now() + SETTLE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const idleRequestCount = pendingRequests.size === 0 ? requestCount : null;
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 60))),
      );
      if (idleRequestCount === requestCount) return;
    }
  };
}

/** Routes without a page load: the router reads the address on 'popstate', as after the browser's Back. */
export async function navigateInPage(page, path) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/**
 * Opens each of `screens` in turn in one page of `user`, and yields `{ screen, page, waitUntilIdle }`.
 * `beforeLoad(page)` runs before the first load. Other options are those of createAppContext.
 */
export async function* tourScreens(browser, server, user, screens, { beforeLoad, ...options } = {}) {
  const context = await createAppContext(browser, server, user, { reducedMotion: 'reduce', ...options });
  try {
    const page = await context.newPage();
    await beforeLoad?.(page);
    const waitUntilIdle = createIdleWaiter(page);
    for (const screen of screens) {
      await (screen === screens[0] ? page.goto(screen.path) : navigateInPage(page, screen.path));
      await page.locator('[role=heading]:visible').first().waitFor();
      await waitUntilIdle();
      yield { screen, page, waitUntilIdle };
    }
  } finally {
    await context.close();
  }
}

/** Returns `[person, screens]` pairs. A call comes last, because it stays open over later screens. */
export function groupScreensByPerson(screens) {
  const isCall = ({ path }) => path.endsWith('/call');
  const sortedScreens = screens.toSorted((left, right) => isCall(left) - isCall(right));
  const people = new Set(screens.map(({ person }) => person));
  return [...people].map((person) => [person, sortedScreens.filter((screen) => screen.person === person)]);
}
