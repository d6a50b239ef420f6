import { FieldError } from './errors.js';

/** Sorts after every id and ISO instant: the initial cursor value of a descending list. */
export const MAX_SORT_KEY = '~';

function parseCursorJson(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** Returns the sort key encoded in `cursor`, or `initialKey` (an array of the same types) without one. */
export function decodeCursor(cursor, initialKey) {
  if (!cursor) return initialKey;
  const sortKey = parseCursorJson(cursor);
  const isValid =
    Array.isArray(sortKey) &&
    sortKey.length === initialKey.length &&
    sortKey.every((value, index) => typeof value === typeof initialKey[index]);
  if (!isValid) throw new FieldError('cursor', 'invalidCursor');
  return sortKey;
}

/** Builds `{ items, next }` from `rows`, which the store selected with `LIMIT :limit + 1`. */
export function buildPage(rows, limit, getSortKey = (row) => [row.id]) {
  if (rows.length <= limit) return { items: rows, next: null };
  const items = rows.slice(0, limit);
  return { items, next: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url') };
}

/** The SQL for the bytes of a page's JSON, which SQLite builds several times faster than the driver builds rows. */
export function buildJsonPageSql(itemJson) {
  return `
    SELECT CAST(json_object('items', json_group_array(${itemJson}), 'next', :next) AS BLOB)
    FROM json_each(:ids) AS listed`;
}

/** Returns the parameters of `buildJsonPageSql`. Each of `sortKeys` ends with the id of its row. */
export function buildIdPage(sortKeys, limit) {
  const { items, next } = buildPage(sortKeys, limit, (sortKey) => sortKey);
  return { ids: JSON.stringify(items.map((sortKey) => sortKey.at(-1))), next };
}

/** Pages by descending id. `selectRows({ beforeId, limit })` returns up to `limit + 1` rows. */
export function pageNewestFirst({ cursor, limit }, selectRows, toItem) {
  const [beforeId] = decodeCursor(cursor, [MAX_SORT_KEY]);
  const page = buildPage(selectRows({ beforeId, limit }), limit);
  return toItem ? { items: page.items.map((row) => toItem(row)), next: page.next } : page;
}

/** Pages a short list that is held in memory, such as a catalog. */
export function pageArray(entries, { cursor, limit }) {
  const [offset] = decodeCursor(cursor, [0]);
  return buildPage(entries.slice(offset, offset + limit + 1), limit, () => [offset + limit]);
}
