const SELECT_TASKS = `
  SELECT tasks.id, enterprise_id AS enterpriseId, title, description, creator_id AS creatorId,
    assignee_id AS assigneeId, users.name AS assigneeName, due, status, tasks.created_at AS createdAt
  FROM tasks JOIN users ON users.id = assignee_id`;

export function createTaskStore(database) {
  const insertTask = database.prepare(`
    INSERT INTO tasks (id, enterprise_id, title, description, creator_id, assignee_id, due, created_at)
    VALUES (:id, :enterpriseId, :title, :description, :creatorId, :assigneeId, :due, :createdAt)`);
  const selectTask = database.prepare(`${SELECT_TASKS} WHERE tasks.id = ?`);
  const selectPage = database.prepare(`
    ${SELECT_TASKS}
    WHERE enterprise_id = :enterpriseId AND tasks.id < :beforeId AND (:status IS NULL OR status = :status)
      AND (:role = 'admin' OR :userId IN (creator_id, assignee_id))
    ORDER BY tasks.id DESC LIMIT :limit + 1`);
  const countOpen = database
    .prepare(
      "SELECT count(*) FROM tasks WHERE enterprise_id = ? AND assignee_id = ? AND status IN ('todo', 'doing')",
    )
    .pluck();
  const updateStatus = database.prepare('UPDATE tasks SET status = ? WHERE id = ?');

  return {
    insertTask: (task) => insertTask.run(task),
    findTask: (id) => selectTask.get(id),
    listTasks: (filter) => selectPage.all(filter),
    countOpenTasks: (enterpriseId, userId) => countOpen.get(enterpriseId, userId),
    updateStatus: (id, status) => updateStatus.run(status, id),
  };
}
