export function createRequestLogStore(database) {
  const insertEntry = database.prepare(`
    INSERT INTO request_log (request_id, kind, actor_id, from_user_id, to_user_id, comment, at)
    VALUES (:requestId, :kind, :actorId, :fromUserId, :toUserId, :comment, :at)`);
  const selectEntries = database.prepare(`
    SELECT kind, actor_id AS actorId, actors.name AS actorName, from_users.name AS fromName,
      to_users.name AS toName, comment, at
    FROM request_log JOIN users AS actors ON actors.id = actor_id
      LEFT JOIN users AS from_users ON from_users.id = from_user_id
      LEFT JOIN users AS to_users ON to_users.id = to_user_id
    WHERE request_id = ? ORDER BY request_log.id`);

  return {
    insertEntry: (entry) => insertEntry.run({ fromUserId: null, toUserId: null, comment: null, ...entry }),
    listEntries: (requestId) => selectEntries.all(requestId),
  };
}
