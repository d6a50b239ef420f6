import { splitSearchTerms } from '@daybench/rules/searchText';
import { buildPage, decodeCursor } from '../platform/paging.js';

/** Returns the SQL condition that `textExpression` contains every term of the JSON array `:terms`. */
export function buildTermsCondition(textExpression) {
  // The first term alone rejects most rows, at a fraction of the subquery's cost.
  return `instr(${textExpression}, coalesce(:terms ->> 0, ''))
    AND NOT EXISTS (SELECT 1 FROM json_each(:terms) WHERE instr(${textExpression}, value) = 0)`;
}

export function encodeSearchTerms(query = '') {
  return JSON.stringify(splitSearchTerms(query));
}

/**
 * Pages in name order. `selectRows({ terms, afterSortKey, afterId, limit })` returns up to `limit + 1` rows,
 * ordered by their `sortKey` and `idField`.
 */
export function pageByName({ q, cursor, limit }, selectRows, idField = 'id') {
  const [afterSortKey, afterId] = decodeCursor(cursor, ['', '']);
  const rows = selectRows({ terms: encodeSearchTerms(q), afterSortKey, afterId, limit });
  const { items, next } = buildPage(rows, limit, (row) => [row.sortKey, row[idField]]);
  return { items: items.map(({ sortKey, ...item }) => item), next };
}
