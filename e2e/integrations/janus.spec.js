import {
  expectMediaFlow,
  listConnections,
  openCall,
  runThreePersonMeeting,
  startCall,
} from '../support/calls.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { JANUS_ENVIRONMENT, startCoturn, startJanus, TURN_ENVIRONMENT } from './mediaServers.js';

const isJanusPort = (port) => port >= 20_000 && port <= 20_999;

const test = baseTest.extend({
  runDaemon: async ({}, provide) => {
    const daemons = [];
    await provide(async (startDaemon) => {
      daemons.push(await startDaemon());
      return daemons.at(-1);
    });
    await Promise.all(daemons.map((daemon) => daemon.stop()));
  },
  janus: [async ({ runDaemon }, provide) => provide(await runDaemon(startJanus)), { auto: true }],
  callPages: async ({ firm, alice, bob, openApp }, provide) => {
    const call = await startCall(firm, alice, [bob]);
    const pages = [await openCall(openApp, alice, call), await openCall(openApp, bob, call)];
    await expectMediaFlow(pages, 1);
    await provide(pages);
  },
});

test.use({ serverOptions: { environment: JANUS_ENVIRONMENT } });

test('three browsers meet through Janus, with no media between them', async ({
  firm,
  alice,
  bob,
  openApp,
}) => {
  test.slow();
  const pages = await runThreePersonMeeting({ firm, alice, bob, openApp });
  for (const page of pages) {
    const connections = await listConnections(page);
    expect(connections.map(({ remotePort }) => isJanusPort(remotePort))).toEqual([true, true]);
  }
});

test('a call reports the loss of Janus, and resumes on Retry', async ({ janus, callPages, runDaemon }) => {
  await janus.stop();
  for (const page of callPages)
    await expect(page.getByText('Sound and picture could not connect')).toBeVisible();
  await runDaemon(startJanus);
  for (const page of callPages) await getButton(page, 'Retry').click();
  await expectMediaFlow(callPages, 1);
});

test('a participant who reloads is received again through Janus', async ({ callPages }) => {
  await callPages[0].reload();
  await expectMediaFlow(callPages, 1);
});

test.describe('with TURN_URL', () => {
  test.use({ serverOptions: { environment: { ...JANUS_ENVIRONMENT, ...TURN_ENVIRONMENT } } });

  test('coturn relays for a browser that cannot reach Janus', async ({
    server,
    firm,
    alice,
    bob,
    openApp,
    runDaemon,
  }) => {
    await runDaemon(startCoturn);
    // coturn checks the expiry of credentials against the system's clock.
    await server.setTime(Date.now());
    const [host, invitee] = [await server.signIn(alice.id), await server.signIn(bob.id)];
    const call = await startCall(firm, host, [invitee]);
    const hostPage = await openCall(openApp, host, call);
    const relayedPage = await openCall(openApp, invitee, call, { iceTransportPolicy: 'relay' });
    await expectMediaFlow([hostPage, relayedPage], 1);
    expect(await listConnections(relayedPage)).toMatchObject([
      { localType: 'relay' },
      { localType: 'relay' },
    ]);
  });
});
