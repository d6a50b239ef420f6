import { buildJsonPageSql } from '../platform/paging.js';
import { TASK_JOINS, TASK_JSON } from './taskStore.js';

// A task is in a scope when any of its conditions holds.
const SCOPE_CONDITIONS = {
  all: ['TRUE'],
  assigned: ['assignee_id = :userId'],
  created: ['creator_id = :userId'],
  involved: ['assignee_id = :userId', 'creator_id = :userId'],
};
const AFTER_CURSOR = 'enterprise_id = :enterpriseId AND (sort_key, row_id) > (:afterSortKey, :afterRowId)';
const FROM_OPEN_TASKS = `
  FROM tasks WHERE enterprise_id = :enterpriseId AND assignee_id = :userId AND status IN ('todo', 'doing')`;

/** One index range for each condition and status, which SQLite merges in order without sorting. */
function buildListKeysSql(conditions, statuses) {
  const buildRangeSql = (condition, status) =>
    `SELECT sort_key, row_id FROM tasks WHERE ${AFTER_CURSOR} AND ${condition} AND status = '${status}'`;
  return conditions
    .flatMap((condition) => statuses.map((status) => buildRangeSql(condition, status)))
    .join(' UNION ');
}

/** Within one person's scope, matches are checked against the indexes, so that no other task's row is read. */
function buildSearchKeysSql(conditions, statuses) {
  const filter =
    conditions === SCOPE_CONDITIONS.all
      ? `${AFTER_CURSOR} AND status IN (${statuses.map((status) => `'${status}'`).join(', ')})`
      : `+task_search.rowid IN (SELECT row_id FROM (${buildListKeysSql(conditions, statuses)}))`;
  // The unary plus stops SQLite from running the full-text query once for each listed row.
  return `
    SELECT sort_key, row_id FROM task_search CROSS JOIN tasks ON row_id = task_search.rowid
    WHERE task_search MATCH :matchQuery AND ${filter}`;
}

export function createTaskListStore(database) {
  const pageStatements = new Map();
  const selectJsonPage = database.prepare(`
    ${buildJsonPageSql(TASK_JSON)} CROSS JOIN tasks ON row_id = listed.value ${TASK_JOINS}`);
  const countOpen = database.prepare(`
    SELECT count(*) AS openCount, count(*) FILTER (WHERE sort_key <= :now) AS overdueCount ${FROM_OPEN_TASKS}`);
  const selectOpen = database.prepare(`SELECT id, title ${FROM_OPEN_TASKS}`);
  const selectDue = database.prepare(`
    SELECT id, title, due ${FROM_OPEN_TASKS} AND sort_key >= :start AND sort_key < :end
    ORDER BY sort_key LIMIT :limit`);

  /** Lists `[sortKey, rowId]`. `scope` is a key of SCOPE_CONDITIONS; `statuses` are TASK_STATUSES. */
  function listSortKeys({ scope, statuses, ...parameters }) {
    const buildKeysSql = parameters.matchQuery ? buildSearchKeysSql : buildListKeysSql;
    const keysSql = buildKeysSql(SCOPE_CONDITIONS[scope], statuses);
    if (!pageStatements.has(keysSql)) {
      const statement = database.prepare(`${keysSql} ORDER BY sort_key, row_id LIMIT :limit + 1`);
      pageStatements.set(keysSql, statement.raw());
    }
    return pageStatements.get(keysSql).all(parameters);
  }

  return {
    listSortKeys,
    serializePage: (idPage) => selectJsonPage.pluck().get(idPage),
    countOpenTasks: (filter) => countOpen.get(filter),
    listOpenTasks: (filter) => selectOpen.all(filter),
    listDueTasks: (filter) => selectDue.all(filter),
  };
}
