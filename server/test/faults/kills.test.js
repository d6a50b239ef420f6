import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';
import { test } from '../fixtures.js';
import { startKillableServer } from './killableServer.js';
import { setUpLoadScenarios, startMixedLoad } from './mixedLoad.js';
import { listCorruptUploads, listDatabaseViolations, readStoredLabels } from './storedData.js';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const TIMEOUT_PER_KILL_MS = 30_000;
const WRITE_COUNTS_BETWEEN_KILLS = fc.sample(fc.noBias(fc.integer({ min: 20, max: 200 })), {
  seed: 1,
  numRuns: KILL_COUNT,
});

test(
  `every acknowledged write is stored exactly once after ${KILL_COUNT} SIGKILLs under mixed load`,
  { timeout: (KILL_COUNT + 1) * TIMEOUT_PER_KILL_MS },
  async ({ server }) => {
    const { dataDirectory } = server.settings;
    // The production process reads the real clock, by which the sessions must be fresh.
    await server.setTime(Date.now());
    const scenarios = await setUpLoadScenarios(server);
    await server.stop();

    const production = startKillableServer({ dataDirectory, smtpUrl: server.inbox.url });
    onTestFinished(production.kill);
    const load = startMixedLoad(scenarios, production.sendUntilAcknowledged);
    for (const writeCount of WRITE_COUNTS_BETWEEN_KILLS) {
      await Promise.race([production.waitForAcknowledgements(writeCount), load.completion]);
      await production.killAndRestart();
      expect(listDatabaseViolations(dataDirectory)).toEqual([]);
    }
    const acknowledgedLabels = await load.stop();
    await production.kill();

    expect(readStoredLabels(dataDirectory)).toEqual(acknowledgedLabels);
    expect(listCorruptUploads(dataDirectory)).toEqual([]);
    expect(listDatabaseViolations(dataDirectory)).toEqual([]);
    expect(production.counts.retryCount).toBeGreaterThanOrEqual(KILL_COUNT);
    const recordCounts = Object.entries(acknowledgedLabels).map(([kind, { length }]) => `${length} ${kind}`);
    console.info(production.counts, recordCounts.join(', '));
  },
);
