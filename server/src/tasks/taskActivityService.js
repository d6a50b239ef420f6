import { toIso } from '@daybench/rules/time';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createTaskActivityStore } from './taskActivityStore.js';

function serializeContent({ title, description, checklist, attachments }) {
  return JSON.stringify([title, description, checklist.map((item) => item.text), attachments]);
}

/** A task's timeline of comments and history. */
export function createTaskActivityService({ database, clock, services }) {
  const store = createTaskActivityStore(database);

  function addEntry(user, taskId, { kind, value = null, comment = null }) {
    const entry = { id: createId(), taskId, actorId: user.id, kind, value, comment, at: toIso(clock.now()) };
    store.insertEntry(entry);
    return { ...entry, actorName: user.name };
  }

  /** Adds an entry for each difference between `previous` and `task`. `reason` explains a reassignment. */
  function recordChanges(user, previous, task, reason) {
    if (serializeContent(task) !== serializeContent(previous)) addEntry(user, task.id, { kind: 'edited' });
    if (task.assigneeId !== previous.assigneeId) {
      addEntry(user, task.id, { kind: 'assigned', value: task.assigneeName, comment: reason });
    }
    if (task.due !== previous.due) addEntry(user, task.id, { kind: 'due', value: task.due });
    if (task.status !== previous.status) addEntry(user, task.id, { kind: 'status', value: task.status });
  }

  function addComment(user, taskId, comment) {
    const task = services.tasks.viewTask(user, taskId);
    services.taskNotifications.announceComment(user, task);
    return addEntry(user, taskId, { kind: 'comment', comment });
  }

  function listActivity(user, taskId, query) {
    services.tasks.viewTask(user, taskId);
    return pageNewestFirst(query, (page) => store.listEntries({ taskId, ...page }));
  }

  return { addEntry, recordChanges, addComment, listActivity };
}
