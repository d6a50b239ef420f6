import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildCall } from './calls.js';
import { listForeignIdCases } from './foreignIds.js';
import { listMentionedRecords, RECORD_VIEWERS } from './recordViewers.js';
import { excludeRoles, ROLES } from './roles.js';
import { ROWS, toTestCases } from './rows/index.js';
import { startSandbox } from './sandbox.js';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');
const EVENT_CALL_PATTERN =
  /\b(?:publish\w+|sendEvent|broadcastEvent|sendCommand|sendFrame)\([^;{]*?'(\w+\.\w+)'/g;
const STATUSES = { allowed: 200, forbidden: 403, conflicting: 409, invalid: 422 };

let sandbox;
const trialsByRow = new Map();

beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.server.destroy());

const sendRow = (role, row) => sandbox.sendCall(role, buildCall(row, sandbox.values));

function getExpectedStatus(row, role) {
  const column = Object.keys(STATUSES).find((name) => row[name]?.includes(role));
  if (column) return STATUSES[column];
  return role === 'signedOut' ? 401 : (row.otherStatus ?? 404);
}

/** Resolves with the answer, and the events and the mail that the call caused. */
async function runTrial(row, role) {
  await sandbox.connectAll();
  return sandbox.runAndRollBack(row, async () => {
    const { status, text } = await sendRow(role, row);
    const hasEffects = status < 300 && !row.route.startsWith('GET');
    const [events, mail] = hasEffects ? [await sandbox.takeEvents(), sandbox.listMail()] : [[], []];
    return { role, status: status === 201 ? 200 : status, text, events, mail };
  });
}

/** Runs `row` as each role. Several tests examine the same trials. */
async function getTrials(row) {
  if (!trialsByRow.has(row)) {
    const trials = [];
    for (const role of excludeRoles(ROLES, row.isSlow ? row.allowed.slice(1) : []))
      trials.push(await runTrial(row, role));
    trialsByRow.set(row, trials);
  }
  return trialsByRow.get(row);
}

/** Lists `{ role, record }` for each record that a trial's answer, events or mail showed to a role. */
function listDisclosures({ role, text, events, mail }) {
  const outputs = [
    { role, text },
    ...mail,
    ...events.map((event) => ({ ...event, text: JSON.stringify(event.data) })),
  ];
  return outputs.flatMap((output) =>
    listMentionedRecords(output.text, sandbox.values).map((record) => ({ role: output.role, record })),
  );
}

describe('the table has a row for', () => {
  test('every route and frame', () => {
    const { api, realtime } = sandbox.server.context;
    const routes = api.routes.map((route) => `${route.method} ${route.path}`);
    const frames = Array.from(realtime.frameHandlers.keys(), (type) => `FRAME ${type}`);
    const rowRoutes = ROWS.filter(({ allowed }) => allowed.length > 0).map(({ route }) => route);
    expect(new Set(rowRoutes)).toEqual(new Set([...routes, ...frames]));
  });

  test('every event that the source publishes', () => {
    const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
      .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
      .join('\n');
    const publishedTypes = Array.from(source.matchAll(EVENT_CALL_PATTERN), ([, type]) => type);
    expect(new Set(ROWS.flatMap(({ events = {} }) => Object.keys(events)))).toEqual(new Set(publishedTypes));
  });
});

test.for(toTestCases(ROWS))('each role gets its status from %s', async ([, row]) => {
  const trials = await getTrials(row);
  expect(Object.fromEntries(trials.map(({ role, status }) => [role, status]))).toEqual(
    Object.fromEntries(trials.map(({ role }) => [role, getExpectedStatus(row, role)])),
  );
});

test.for(toTestCases(ROWS.filter((row) => !row.grantsAccess)))(
  'no answer, event or mail shows a hidden record after %s',
  async ([, row]) => {
    const disclosures = (await getTrials(row)).flatMap(listDisclosures);
    const leaks = disclosures.filter(({ role, record }) => !RECORD_VIEWERS[record].includes(role));
    expect(new Set(leaks.map(({ role, record }) => `${record} to ${role}`))).toEqual(new Set());
  },
);

test('the search for hidden records finds each one in the answers to its viewers', async () => {
  const trials = [];
  for (const row of ROWS.filter(({ route }) => route.startsWith('GET')))
    trials.push(...(await getTrials(row)));
  const visibleRecords = Object.keys(RECORD_VIEWERS).filter((record) => RECORD_VIEWERS[record].length > 0);
  expect(new Set(trials.flatMap(listDisclosures).map(({ record }) => record))).toEqual(
    new Set(visibleRecords),
  );
});

test.for(toTestCases(ROWS.filter((row) => row.events)))(
  'events reach exactly their viewers after %s',
  async ([, row]) => {
    const { events } = (await getTrials(row)).find(({ role }) => role === row.allowed[0]);
    for (const [type, expectedRoles] of Object.entries(row.events)) {
      const roles = events.filter((event) => event.type === type).map(({ role }) => role);
      expect(new Set(roles), type).toEqual(new Set(expectedRoles));
    }
  },
);

test.for(toTestCases(ROWS.filter((row) => !row.isPersonal && row.allowed.length > 0)))(
  'removal ends the access of each allowed role to %s',
  async ([, row]) => {
    for (const role of row.allowed) {
      const { status } = await sandbox.runAndRollBack(row, async () => {
        await sandbox.endMemberships(role);
        return sendRow(role, row);
      });
      expect(status, role).toBe(row.otherStatus ?? 404);
    }
    await sandbox.takeEvents();
  },
);

describe('an id of another enterprise or person in the body', () => {
  const sendCase = (row) => sandbox.runAndRollBack(row, () => sendRow(row.allowed[0], row));

  test.for(listForeignIdCases(ROWS.filter((row) => !row.dropsForeignIds)))(
    'is refused: %s',
    async ([, row]) => {
      expect([404, 422]).toContain((await sendCase(row)).status);
    },
  );

  test.for(listForeignIdCases(ROWS.filter((row) => row.dropsForeignIds)))(
    'is dropped: %s',
    async ([, row, foreignName]) => {
      expect((await sendCase(row)).text).not.toContain(sandbox.values[foreignName]);
    },
  );
});

test.for([
  ['colleague', 'GET /enterprises/:enterpriseId/workbench', { pendingApprovalCount: 0, openTaskCount: 0 }],
  ['colleague', 'GET /enterprises/:enterpriseId/requests', { pendingCount: 0 }],
  ['colleague', 'GET /enterprises/:enterpriseId/alerts/unread-count', { unreadCount: 0 }],
  ['author', 'GET /enterprises/:enterpriseId/alerts/unread-count', { unreadCount: 1 }],
  ['colleague', 'GET /chats/unread-count', { unreadCount: 0 }],
  ['removed', 'GET /chats/unread-count', { unreadCount: 0 }],
  ['removed', 'GET /notifications/unread-count', { unreadCount: 0 }],
  ['unassignedAgent', 'GET /provider/ticket-counts', { unassigned: 1, mine: 0, waiting: 0, disputed: 0 }],
])('%s counts no hidden record in %s', async ([role, route, expectedCounts]) => {
  expect(JSON.parse((await sendRow(role, { route })).text)).toMatchObject(expectedCounts);
});
