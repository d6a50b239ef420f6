import { toIndexedText } from '../platform/fullTextSearch.js';
import { getTaskSortKey } from './taskOrder.js';

export const TASK_JSON = `json_object(
  'id', tasks.id, 'enterpriseId', enterprise_id, 'title', title, 'description', description, 'due', due,
  'status', status, 'checklist', json(checklist), 'creatorId', creator_id, 'creatorName', creator.name,
  'assigneeId', assignee_id, 'assigneeName', assignee.name, 'assigneeAvatarUrl', assignee.avatar_url,
  'createdAt', tasks.created_at, 'completedAt', completed_at)`;
export const TASK_JOINS = `
  JOIN users AS creator ON creator.id = creator_id JOIN users AS assignee ON assignee.id = assignee_id`;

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
  const selectRow = database.prepare(
    `SELECT ${TASK_JSON} AS json FROM tasks ${TASK_JOINS} WHERE tasks.id = ?`,
  );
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
    return row && JSON.parse(row.json);
  }

  return { insertTask, updateTask, deleteTask, findTask };
}
