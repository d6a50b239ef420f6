import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/testServer.js';
import { createAppContext } from './appContext.js';

export { expect };

/** What Chromium logs for each call and socket while the server is stopped or the context is offline. */
export const CONNECTION_FAILURE = /net::ERR_|WebSocket connection to/;

function collectProblems(context, serverUrl, problems) {
  function checkHost(url) {
    const { protocol, host } = new URL(url);
    if (/^(http|ws)/.test(protocol) && host !== new URL(serverUrl).host)
      problems.push(`Request to another host: ${url}`);
  }
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`${message.text()} ${message.location().url}`);
  });
}

/**
 * `openApp(user, { path, ...options })` opens a page in its own context. The test fails on a request to another
 * host, or on a console error that matches no pattern given to `expectFailedRequest`.
 */
export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ isClockFrozen: false, ...serverOptions });
    await provide(server);
    await server.destroy();
  },
  firm: async ({ server }, provide) => provide(await server.createFirm()),
  alice: async ({ firm }, provide) => provide(await firm.addMember('Alice Moreau')),
  bob: async ({ firm }, provide) => provide(await firm.addMember('Bob Petit')),
  expectedFailures: async ({}, provide) => provide([]),
  expectFailedRequest: async ({ expectedFailures }, provide) =>
    provide((pattern) => expectedFailures.push(pattern)),
  openApp: async ({ browser, server, expectedFailures }, provide, testInfo) => {
    const contexts = [];
    const problems = [];
    await provide(async (user, { path = '/', ...options } = {}) => {
      const context = await createAppContext(browser, server, user, options);
      contexts.push(context);
      collectProblems(context, server.url, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    if (testInfo.status !== 'passed') {
      const pages = contexts.flatMap((context) => context.pages());
      await Promise.all(
        pages.map((page, index) => page.screenshot({ path: testInfo.outputPath(`page-${index + 1}.png`) })),
      );
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems.filter((problem) => !expectedFailures.some((pattern) => pattern.test(problem)))).toEqual(
      [],
    );
  },
});

/** A test in which calls fail on purpose: it goes offline, stops the server or aborts a route. */
export const offlineTest = test.extend({
  expectedFailures: async ({}, provide) => provide([CONNECTION_FAILURE]),
});
