import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCall } from '../access/calls.js';
import { ROWS } from '../access/rows/index.js';
import { startSandbox } from '../access/sandbox.js';
import { START_TIME } from '../testServer.js';

const READER_ROLES = ['author', 'participant', 'providerAdmin', 'admin'];
// A notice that is not sent yet is late, not wrong. An export writes to the admin log.
const SKIPPED_ROUTE_PATTERN = /^GET (\/notifications|\/enterprises\/:enterpriseId\/export)/;
const READ_ROWS = ROWS.filter(({ route }) => route.startsWith('GET') && !SKIPPED_ROUTE_PATTERN.test(route));
const SEATED = { setUpCalls: [['author', { route: 'POST /meetings/:meetingId/join' }]] };

let sandbox;

beforeAll(async () => {
  sandbox = await startSandbox();
  sandbox.server.context.logger.level = 'silent';
  sandbox.server.context.database.function('throw_disk_full', () => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });
});
afterAll(() => sandbox.server.destroy());

const sendRow = (role, row) => sandbox.sendCall(role, buildCall(row, sandbox.values));

function listJobs() {
  return sandbox.server.context.database
    .prepare('SELECT type, key, due_at AS dueAt, payload FROM jobs')
    .all();
}

/** Leaves only the jobs of `type`, overdue and unable to commit. Returns a function that lets them commit. */
function blockJobs(type) {
  const { clock, database, jobs } = sandbox.server.context;
  const blockedJobs = listJobs().filter((job) => job.type === type);
  database.exec('DELETE FROM jobs');
  for (const { key, dueAt, payload } of blockedJobs) jobs.scheduleJob(type, key, dueAt, JSON.parse(payload));
  database.exec('CREATE TEMP TRIGGER full_disk BEFORE DELETE ON jobs BEGIN SELECT throw_disk_full(); END');
  clock.setTime(Math.max(...blockedJobs.map(({ dueAt }) => dueAt)));
  return () => database.exec('DROP TRIGGER full_disk');
}

function runWithBlockedJobs(type, runTrial) {
  return sandbox.runAndRollBack(SEATED, () =>
    runTrial(blockJobs(type)).finally(() => sandbox.server.clock.setTime(START_TIME)),
  );
}

async function readEveryRoute() {
  const answers = [];
  for (const row of READ_ROWS) {
    for (const role of READER_ROLES.filter((name) => row.allowed.includes(name)).slice(0, 2))
      answers.push({ route: row.route, ...(await sendRow(role, row)) });
  }
  return answers;
}

test('no route shows what an overdue job has yet to change', async () => {
  const jobTypes = new Set((await sandbox.runAndRollBack(SEATED, listJobs)).map(({ type }) => type));
  expect(jobTypes).toContain('ticket.release');

  for (const type of [...jobTypes].filter((name) => !name.endsWith('.purge'))) {
    await runWithBlockedJobs(type, async (unblockJobs) => {
      const blockedAnswers = await readEveryRoute();
      unblockJobs();
      const freshAnswers = await readEveryRoute();
      const staleAnswers = blockedAnswers.filter(
        ({ status, text }, index) => status !== 503 && text !== freshAnswers[index].text,
      );
      expect.soft(new Set(staleAnswers.map(({ route }) => route)), type).toEqual(new Set());
    });
  }
}, 120_000);

test.for([
  ['GET /enterprises/:enterpriseId/tickets', 503],
  ['POST /enterprises/:enterpriseId/help-chats', 503],
  ['GET /enterprises/:enterpriseId/tasks', 200],
])('with a release that cannot commit, %s answers %i', async ([route, expectedStatus]) => {
  const { status } = await runWithBlockedJobs('ticket.release', () => sendRow('author', { route }));
  expect(status).toBe(expectedStatus);
});
