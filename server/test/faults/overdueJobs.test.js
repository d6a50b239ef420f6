import { afterAll, beforeAll, expect, test } from 'vitest';
import { listRequiredJobTypes } from '../../src/jobs/jobDependencies.js';
import { buildCall } from '../access/calls.js';
import { ROWS } from '../access/rows/index.js';
import { startSandbox } from '../access/sandbox.js';
import { START_TIME } from '../testServer.js';

const RECORD_JOB_TYPES = listRequiredJobTypes('post');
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

/** Leaves only the selected jobs, overdue and unable to commit. Returns a function that lets them commit. */
function blockJobs(isSelected) {
  const { clock, database, jobs } = sandbox.server.context;
  const blockedJobs = database
    .prepare('SELECT type, key, due_at AS dueAt, payload FROM jobs')
    .all()
    .filter(isSelected);
  expect(blockedJobs).not.toEqual([]);
  database.exec('DELETE FROM jobs');
  for (const { type, key, dueAt, payload } of blockedJobs)
    jobs.scheduleJob(type, key, dueAt, JSON.parse(payload));
  database.exec('CREATE TEMP TRIGGER full_disk BEFORE DELETE ON jobs BEGIN SELECT throw_disk_full(); END');
  clock.setTime(Math.max(...blockedJobs.map(({ dueAt }) => dueAt)));
  return () => database.exec('DROP TRIGGER full_disk');
}

function runWithBlockedJobs(isSelected, runTrial) {
  return sandbox.runAndRollBack(SEATED, () =>
    runTrial(blockJobs(isSelected)).finally(() => sandbox.server.clock.setTime(START_TIME)),
  );
}

async function listOutdatedRoutes(unblockJobs) {
  const answers = [];
  for (const row of READ_ROWS) {
    for (const role of READER_ROLES.filter((name) => row.allowed.includes(name)).slice(0, 2))
      answers.push({ row, role, ...(await sendRow(role, row)) });
  }
  unblockJobs();
  const routes = [];
  for (const { row, role, text } of answers.filter(({ status }) => status !== 503)) {
    if ((await sendRow(role, row)).text !== text) routes.push(row.route);
  }
  return routes;
}

test.for(RECORD_JOB_TYPES)('no route shows what an overdue %s has yet to change', async (type) => {
  expect(await runWithBlockedJobs((job) => job.type === type, listOutdatedRoutes)).toEqual([]);
});

test('the other jobs change what no route shows', async () => {
  const isOtherJob = ({ type }) => !RECORD_JOB_TYPES.includes(type);
  expect(await runWithBlockedJobs(isOtherJob, listOutdatedRoutes)).toEqual([]);
});

test.for([
  ['GET /enterprises/:enterpriseId/tickets', 503],
  ['POST /enterprises/:enterpriseId/help-chats', 503],
  ['GET /enterprises/:enterpriseId/tasks', 200],
])('with a release that cannot commit, %s answers %i', async ([route, expectedStatus]) => {
  const isRelease = ({ type }) => type === 'ticket.release';
  const { status } = await runWithBlockedJobs(isRelease, () => sendRow('author', { route }));
  expect(status).toBe(expectedStatus);
});
