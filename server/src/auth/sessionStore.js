export function createSessionStore(database) {
  const insertSession = database.prepare(`
    INSERT INTO sessions (id, user_id, token_hash, device_name, created_at, last_used_at)
    VALUES (:id, :userId, :tokenHash, :deviceName, :now, :now)`);
  const selectByTokenHash = database.prepare(`
    SELECT sessions.id, user_id AS userId, last_used_at AS lastUsedAt, users.name, users.locale
    FROM sessions JOIN users ON users.id = user_id WHERE token_hash = ?`);
  const selectIds = database.prepare('SELECT id FROM sessions WHERE user_id = ?').pluck();
  const selectPage = database.prepare(`
    SELECT id, device_name AS deviceName, created_at AS createdAt, last_used_at AS lastUsedAt FROM sessions
    WHERE user_id = :userId AND id < :beforeId AND last_used_at > :usedAfter ORDER BY id DESC LIMIT :limit + 1`);
  const selectIdle = database.prepare('SELECT id, user_id AS userId FROM sessions WHERE last_used_at <= ?');
  const updateLastUsedAt = database.prepare('UPDATE sessions SET last_used_at = ? WHERE id = ?');
  const deleteSession = database.prepare('DELETE FROM sessions WHERE user_id = ? AND id = ?');

  return {
    insertSession: (session) => insertSession.run(session),
    findSession: (tokenHash) => selectByTokenHash.get(tokenHash),
    listSessionIds: (userId) => selectIds.all(userId),
    listSessions: (filter) => selectPage.all(filter),
    listIdleSessions: (lastUsedAt) => selectIdle.all(lastUsedAt),
    updateLastUsedAt: (id, now) => updateLastUsedAt.run(now, id),
    deleteSession: (userId, id) => deleteSession.run(userId, id).changes > 0,
  };
}
