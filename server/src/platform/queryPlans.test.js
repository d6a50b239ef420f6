import { TASK_SCOPES } from '@daybench/rules/tasks/taskSchemas';
import Database from 'better-sqlite3';
import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures.js';

// Every other table counts as growing.
const BOUNDED_TABLES = [
  'invitation_mail_log',
  'meeting_seats',
  'message_search_progress',
  'one_time_codes',
  'schema_migrations',
  'storage_usage',
];
// `page` is the alias of a subquery that has its own LIMIT.
const NON_TABLE_SCAN_PATTERN = /^SCAN (page$|\(subquery|CONSTANT ROW|.+ VALUES CLAUSE|.+ VIRTUAL TABLE)/;
const ALLOWED_SCANS = {
  'FROM sessions WHERE last_used_at <= ?': 'an hourly job',
  'FROM users WHERE account_deleted_at IS NULL LIMIT 1': 'stops at the first account',
  'FROM enterprises WHERE closed_at IS NULL ORDER BY id': "the operator's list of all enterprises",
  'SELECT id FROM enterprises WHERE coalesce(( SELECT balance_cents': 'runs when the provider closes',
};

const prepareSpy = vi.spyOn(Database.prototype, 'prepare');

function explainQuery(database, sql) {
  const sqlWithoutStrings = sql.replace(/'.*?'/g, '');
  const values = Array.from(sqlWithoutStrings.matchAll(/\?/g), () => null);
  const namedValues = Array.from(sqlWithoutStrings.matchAll(/:(\w+)/g), ([, name]) => [name, null]);
  const steps = database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...values, Object.fromEntries(namedValues));
  return steps.map(({ detail }) => detail);
}

/** A partial index holds only current rows, such as active tickets, so its scan is not listed. */
function listGrowingScans(database, sql) {
  const partialIndexNames = database
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'index' AND sql LIKE '%WHERE%'")
    .pluck()
    .all();
  const boundedNames = [...BOUNDED_TABLES, ...partialIndexNames];
  return explainQuery(database, sql)
    .filter((step) => /^SCAN |AUTOMATIC/.test(step) && !NON_TABLE_SCAN_PATTERN.test(step))
    .filter((step) => !step.split(' ').some((word) => boundedNames.includes(word)))
    .map((step) => `${step} in ${sql}`);
}

test('no query of any store scans a growing table', async ({ server, firm, alice }) => {
  // Stores prepare their statements at start-up, except for the task lists.
  for (const scope of TASK_SCOPES) {
    for (const user of [firm.admin, alice]) {
      await user.get(`${firm.path}/tasks?scope=${scope}`);
      await user.get(`${firm.path}/tasks?scope=${scope}&q=paper`);
    }
  }
  const queries = prepareSpy.mock.calls
    .map(([sql]) => sql.replace(/\s+/g, ' ').trim())
    .filter((sql) => /^(SELECT|WITH) /.test(sql))
    .filter((sql) => !Object.keys(ALLOWED_SCANS).some((fragment) => sql.includes(fragment)));

  expect(queries.length).toBeGreaterThan(200);
  expect([...new Set(queries)].flatMap((sql) => listGrowingScans(server.context.database, sql))).toEqual([]);
});

test('a query without a usable index is reported', ({ server }) => {
  const sql = 'SELECT id FROM messages WHERE body = :body';

  expect(listGrowingScans(server.context.database, sql)).toEqual([`SCAN messages in ${sql}`]);
});
