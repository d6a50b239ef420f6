import { toIso } from '@daybench/rules/time';
import { NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createTaskStore } from './taskStore.js';

export function createTaskService({ database, clock, realtime, services }) {
  const store = createTaskStore(database);

  function listViewerIds({ enterpriseId, creatorId, assigneeId }) {
    const participantIds = [creatorId, assigneeId].filter((userId) =>
      services.members.findMember(enterpriseId, userId),
    );
    return [...participantIds, ...services.members.listAdminIds(enterpriseId)];
  }

  function viewTask(user, taskId) {
    const task = store.findTask(taskId);
    if (!task || !listViewerIds(task).includes(user.id)) throw new NotFoundError();
    return task;
  }

  function publishChange(taskId) {
    const task = store.findTask(taskId);
    realtime.publishEvent(listViewerIds(task), 'task.updated', {
      id: taskId,
      enterpriseId: task.enterpriseId,
    });
    return task;
  }

  function listTasks(user, enterpriseId, query) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const filter = { enterpriseId, userId: user.id, role, status: query.status ?? null };
    return pageNewestFirst(query, (page) => store.listTasks({ ...filter, ...page }));
  }

  function createTask(user, enterpriseId, { assigneeId = user.id, ...input }) {
    services.members.requireMember(user, enterpriseId);
    services.members.assertActiveMembers(enterpriseId, [assigneeId], 'assigneeId');
    const id = createId();
    store.insertTask({
      ...input,
      id,
      enterpriseId,
      assigneeId,
      creatorId: user.id,
      createdAt: toIso(clock.now()),
    });
    return publishChange(id);
  }

  function updateTask(user, taskId, { status }) {
    viewTask(user, taskId);
    store.updateStatus(taskId, status);
    return publishChange(taskId);
  }

  return { viewTask, listTasks, createTask, updateTask, countOpenTasks: store.countOpenTasks };
}
