import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { ROWS } from './access/rows/index.js';
import { test } from './fixtures.js';

const DOCS_DIRECTORY = path.join(import.meta.dirname, '../../docs/api');
const ROUTE_ROW_PATTERN = /^\| `((?:GET|POST|PUT|PATCH|DELETE) \S+)` +\|/gm;

const pageNames = readdirSync(DOCS_DIRECTORY);
const readPage = (pageName) => readFileSync(path.join(DOCS_DIRECTORY, pageName), 'utf8');
const docsText = pageNames.map(readPage).join('\n');

test('the API pages have exactly one row for each route', ({ server }) => {
  const documentedRoutes = Array.from(docsText.matchAll(ROUTE_ROW_PATTERN), ([, route]) => route);
  const routes = server.context.api.routes.map((route) => `${route.method} ${route.path}`);
  expect(documentedRoutes.sort()).toEqual(routes.sort());
});

test('the API pages name each frame and event', ({ server }) => {
  const eventTypes = ROWS.flatMap(({ events = {} }) => Object.keys(events));
  const types = [...server.context.realtime.frameHandlers.keys(), ...eventTypes];
  expect(types.filter((type) => !docsText.includes(`\`${type}\``))).toEqual([]);
});

test('the index links each API page', () => {
  const indexText = readPage('README.md');
  expect(pageNames.filter((pageName) => !indexText.includes(`](${pageName})`))).toEqual(['README.md']);
});
