import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCall, HEADERS_TOO_LARGE } from '../access/calls.js';
import { ROWS, toTestCases } from '../access/rows/index.js';
import { startSandbox } from '../access/sandbox.js';
import { createMutatedCallArbitrary } from './mutations.js';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUN_COUNT = Number(process.env.BAD_INPUT_RUNS ?? 10);
const SLOW_ROW_DIVISOR = 8;
// Below the per-user rate limit, which the frozen clock never refills.
const MAX_CALLS_BETWEEN_RESTARTS = 4000;

let sandbox;
let initialContent;
let callsSinceRestart = 0;
const countsByStatus = {};

beforeAll(async () => {
  sandbox = await startSandbox();
  initialContent = sandbox.server.context.database.serialize();
});

afterAll(() => {
  if (process.env.BAD_INPUT_RUNS) console.log('Calls by status:', countsByStatus);
  return sandbox.server.destroy();
});

function getSchemas({ method, path }) {
  const { api, realtime } = sandbox.server.context;
  if (method === 'FRAME') return { body: realtime.frameHandlers.get(path).schema };
  return api.routes.find((route) => route.method === method && route.path === path).options;
}

/** Resolves with the answer, and `hasChangedData()`, which compares the database byte for byte. */
async function sendObservedCall(row, call) {
  const { database } = sandbox.server.context;
  const countChanges = () => database.prepare('SELECT total_changes()').pluck().get();
  const previousContent = row.setUpCalls ? database.serialize() : initialContent;
  const previousChangeCount = countChanges();
  const answer = await sandbox.sendCall(row.allowed[0], call);
  // total_changes() also counts changes that were rolled back, so it only rules changes out.
  const hasChangedData = () =>
    countChanges() > previousChangeCount && !database.serialize().equals(previousContent);
  return { ...answer, hasChangedData };
}

async function expectCleanOutcome(row, call) {
  const { status, text, hasChangedData } = await sendObservedCall(row, call);
  countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  expect(status, text).toBeLessThan(500);
  if (status < 400 || status === HEADERS_TOO_LARGE) return;

  const { code, message, fields } = JSON.parse(text).error;
  for (const sentence of [message, ...Object.values(fields)])
    expect(sentence).not.toMatch(/^(errors|validation)\.|{{/);
  // A wrong code is counted towards its five tries.
  if (code !== 'wrongCode') expect(hasChangedData(), 'a refused call changed the database').toBe(false);
}

test.for(toTestCases(ROWS.filter(({ allowed }) => allowed.length > 0)))(
  'bad input is accepted whole or refused cleanly by %s',
  { timeout: 30_000 + RUN_COUNT * 200 },
  async ([, row]) => {
    if (callsSinceRestart + RUN_COUNT > MAX_CALLS_BETWEEN_RESTARTS) {
      await sandbox.restartServer();
      // A start indexes the latest messages.
      initialContent = sandbox.server.context.database.serialize();
      callsSinceRestart = 0;
    }
    callsSinceRestart += RUN_COUNT * (1 + (row.setUpCalls?.length ?? 0));

    const validCall = { ...buildCall(row, sandbox.values), headers: { 'Idempotency-Key': 'key-1' } };
    const callArbitrary = createMutatedCallArbitrary(
      validCall,
      getSchemas(validCall),
      Object.values(sandbox.values),
    );
    const property = fc.asyncProperty(callArbitrary, (call) =>
      sandbox.runAndRollBack(row, () => expectCleanOutcome(row, call)),
    );
    await fc.assert(property, {
      seed: SEED * ROWS.length + ROWS.indexOf(row),
      numRuns: Math.ceil(row.isSlow ? RUN_COUNT / SLOW_ROW_DIVISOR : RUN_COUNT),
      unbiased: true,
      endOnFailure: true,
    });
    await sandbox.takeEvents();
  },
);
