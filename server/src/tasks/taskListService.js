import { TASK_STATUSES } from '@daybench/rules/tasks/taskSchemas';
import { toMatchQuery } from '../platform/fullTextSearch.js';
import { buildIdPage, decodeCursor } from '../platform/paging.js';
import { createTaskListStore } from './taskListStore.js';

function listStatuses(statusFilter) {
  if (statusFilter === 'open') return ['todo', 'doing'];
  return statusFilter ? [statusFilter] : TASK_STATUSES;
}

export function createTaskListService({ database, clock, services }) {
  const store = createTaskListStore(database);

  function listTasksAsJson(user, enterpriseId, { scope, status, q = '', cursor, limit }) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const [afterSortKey, afterRowId] = decodeCursor(cursor, [0, 0]);
    const sortKeys = store.listSortKeys({
      scope: scope === 'all' && role !== 'admin' ? 'involved' : scope,
      statuses: listStatuses(status),
      matchQuery: toMatchQuery(q),
      enterpriseId,
      userId: user.id,
      afterSortKey,
      afterRowId,
      limit,
    });
    return store.serializePage(buildIdPage(sortKeys, limit));
  }

  return {
    listTasksAsJson,
    listTasks: (user, enterpriseId, query) => JSON.parse(listTasksAsJson(user, enterpriseId, query)),
    // These three read the open tasks assigned to `userId`, and check no access.
    countOpenTasks: (enterpriseId, userId) =>
      store.countOpenTasks({ enterpriseId, userId, now: clock.now() }),
    listOpenTasks: store.listOpenTasks,
    listDueTasks: store.listDueTasks,
  };
}
