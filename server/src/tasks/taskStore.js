import { toIndexedText } from '../platform/fullTextSearch.js';
import { getTaskSortKey } from './taskOrder.js';

export const TASK_COLUMNS = `
  tasks.id, enterprise_id AS enterpriseId, title, description, due, status, checklist,
  creator_id AS creatorId, creator.name AS creatorName,
  assignee_id AS assigneeId, assignee.name AS assigneeName, assignee.avatar_url AS assigneeAvatarUrl,
  tasks.created_at AS createdAt, completed_at AS completedAt`;
export const TASK_JOINS = `
  JOIN users AS creator ON creator.id = creator_id JOIN users AS assignee ON assignee.id = assignee_id`;

export function parseTaskRow({ sortKey, rowId, ...task }) {
  task.checklist = JSON.parse(task.checklist);
  return task;
}

function toTaskRow(task) {
  return { ...task, sortKey: getTaskSortKey(task), checklist: JSON.stringify(task.checklist) };
}

function getSearchText({ title, description }) {
  return toIndexedText(`${title} ${description}`);
}

export function createTaskStore(database) {
  const insertRow = database.prepare(`
    INSERT INTO tasks (id, enterprise_id, creator_id, assignee_id, status, sort_key, due, created_at, title,
      description, checklist, completed_at)
    VALUES (:id, :enterpriseId, :creatorId, :assigneeId, :status, :sortKey, :due, :createdAt, :title,
      :description, :checklist, :completedAt)`);
  const updateRow = database.prepare(`
    UPDATE tasks SET assignee_id = :assigneeId, status = :status, sort_key = :sortKey, due = :due,
      completed_at = :completedAt, title = :title, description = :description, checklist = :checklist
    WHERE id = :id`);
  const deleteRow = database.prepare('DELETE FROM tasks WHERE id = ?');
  const selectRow = database.prepare(`SELECT ${TASK_COLUMNS} FROM tasks ${TASK_JOINS} WHERE tasks.id = ?`);
  const insertSearchText = database.prepare('INSERT INTO task_search (rowid, text) VALUES (?, ?)');
  const updateSearchText = database.prepare(
    'UPDATE task_search SET text = ? WHERE rowid = (SELECT row_id FROM tasks WHERE id = ?)',
  );
  const deleteSearchText = database.prepare(
    'DELETE FROM task_search WHERE rowid = (SELECT row_id FROM tasks WHERE id = ?)',
  );

  function insertTask(task) {
    const { lastInsertRowid } = insertRow.run(toTaskRow(task));
    insertSearchText.run(BigInt(lastInsertRowid), getSearchText(task));
  }

  function updateTask(task, previous) {
    updateRow.run(toTaskRow(task));
    const hasNewText = task.title !== previous.title || task.description !== previous.description;
    if (hasNewText) updateSearchText.run(getSearchText(task), task.id);
  }

  function deleteTask(taskId) {
    deleteSearchText.run(taskId);
    deleteRow.run(taskId);
  }

  function findTask(taskId) {
    const row = selectRow.get(taskId);
    return row && parseTaskRow(row);
  }

  return { insertTask, updateTask, deleteTask, findTask };
}
