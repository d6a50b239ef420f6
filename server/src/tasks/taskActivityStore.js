export function createTaskActivityStore(database) {
  const insertEntry = database.prepare(`
    INSERT INTO task_activity (task_id, id, actor_id, kind, value, comment, at)
    VALUES (:taskId, :id, :actorId, :kind, :value, :comment, :at)`);
  const selectPage = database.prepare(`
    SELECT task_activity.id, task_id AS taskId, actor_id AS actorId, users.name AS actorName, kind, value,
      comment, at
    FROM task_activity JOIN users ON users.id = actor_id
    WHERE task_id = :taskId AND task_activity.id < :beforeId
    ORDER BY task_activity.id DESC LIMIT :limit + 1`);

  return {
    insertEntry: (entry) => insertEntry.run(entry),
    listEntries: (filter) => selectPage.all(filter),
  };
}
