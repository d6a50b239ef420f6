import { canEditTask, canSeeTask } from '@daybench/rules/tasks/taskRules';
import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createTaskStore } from './taskStore.js';

/** An item whose `id` is among `currentItems` keeps its state, so that an edit undoes nobody's progress. */
function mergeChecklist(inputItems, currentItems) {
  const unusedItems = new Map(currentItems.map((item) => [item.id, item]));
  return inputItems.map(({ id, text }) => {
    const item = unusedItems.get(id) ?? { id: createId(), isDone: false };
    unusedItems.delete(id);
    return { ...item, text };
  });
}

export function createTaskService({ database, clock, services }) {
  const store = createTaskStore(database);

  services.files.defineAccessRule('task', (user, taskId) => isVisibleTo(user, store.findTask(taskId)));

  function isVisibleTo(user, task) {
    const member = task && services.members.findMember(task.enterpriseId, user.id);
    return Boolean(member) && canSeeTask(task, member);
  }

  function assertCanEdit(user, task) {
    const member = services.members.requireMember(user, task.enterpriseId);
    if (!canEditTask(task, member)) throw new ForbiddenError('taskCreatorOnly');
  }

  function addFiles(task) {
    const files = services.files.listAttachedFiles('task', task.id);
    return { ...task, attachments: files.map((file) => file.id), files };
  }

  function setAttachments(user, taskId, fileIds) {
    services.files.setAttachedFiles(user, { recordType: 'task', recordId: taskId, fileIds });
  }

  function viewTask(user, taskId) {
    const task = store.findTask(taskId);
    if (!isVisibleTo(user, task)) throw new NotFoundError();
    return addFiles(task);
  }

  function createTask(user, enterpriseId, { assigneeId = user.id, attachments, checklist, ...input }) {
    services.members.requireMember(user, enterpriseId);
    services.members.assertActiveMembers(enterpriseId, [assigneeId], 'assigneeId');
    const id = createId();
    store.insertTask({
      ...input,
      id,
      enterpriseId,
      assigneeId,
      creatorId: user.id,
      status: 'todo',
      checklist: mergeChecklist(checklist, []),
      createdAt: toIso(clock.now()),
      completedAt: null,
    });
    if (attachments.length > 0) setAttachments(user, id, attachments);
    const task = addFiles(store.findTask(id));
    services.taskNotifications.announceCreation(user, task);
    return task;
  }

  function saveChanges(user, previous, changes, reason) {
    const { assigneeId, status } = { ...previous, ...changes };
    if (assigneeId !== previous.assigneeId) {
      services.members.assertActiveMembers(previous.enterpriseId, [assigneeId], 'assigneeId');
    }
    const completedAt = status === 'done' ? (previous.completedAt ?? toIso(clock.now())) : null;
    store.updateTask({ ...previous, ...changes, completedAt }, previous);
    const task = addFiles(store.findTask(previous.id));
    services.taskActivity.recordChanges(user, previous, task, reason);
    services.taskNotifications.announceChanges(user, previous, task);
    return task;
  }

  function updateTask(user, taskId, changes) {
    const task = viewTask(user, taskId);
    if (Object.keys(changes).some((field) => field !== 'status')) assertCanEdit(user, task);
    if (changes.attachments) setAttachments(user, taskId, changes.attachments);
    const checklist = mergeChecklist(changes.checklist ?? task.checklist, task.checklist);
    return saveChanges(user, task, { ...changes, checklist });
  }

  function updateChecklistItem(user, taskId, itemId, { isDone }) {
    const task = viewTask(user, taskId);
    const index = task.checklist.findIndex(({ id }) => id === itemId);
    if (index === -1) throw new NotFoundError();
    const item = task.checklist[index];
    if (item.isDone === isDone) return task;
    services.taskActivity.addEntry(user, taskId, {
      kind: isDone ? 'checked' : 'unchecked',
      value: item.text,
    });
    return saveChanges(user, task, { checklist: task.checklist.with(index, { ...item, isDone }) });
  }

  function handOverTask({ user, enterpriseId, id, fromUserId, toUserId, reason }) {
    const task = viewTask(user, id);
    if (task.enterpriseId !== enterpriseId) throw new NotFoundError();
    if (task.assigneeId !== fromUserId || task.status === 'done') throw new ConflictError();
    saveChanges(user, task, { assigneeId: toUserId }, reason);
  }

  function deleteTask(user, taskId) {
    const task = viewTask(user, taskId);
    assertCanEdit(user, task);
    setAttachments(user, taskId, []);
    store.deleteTask(taskId);
    services.taskNotifications.announceDeletion(user, task);
    return task;
  }

  return { viewTask, createTask, updateTask, updateChecklistItem, handOverTask, deleteTask };
}
