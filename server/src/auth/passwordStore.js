export function createPasswordStore(database) {
  const selectHash = database.prepare('SELECT password_hash FROM passwords WHERE user_id = ?').pluck();
  const upsertHash = database.prepare(
    'INSERT OR REPLACE INTO passwords (user_id, password_hash) VALUES (?, ?)',
  );
  const deleteHash = database.prepare('DELETE FROM passwords WHERE user_id = ?');

  return {
    findPasswordHash: (userId) => selectHash.get(userId) ?? null,
    savePasswordHash: (userId, passwordHash) => upsertHash.run(userId, passwordHash),
    deletePasswordHash: (userId) => deleteHash.run(userId),
  };
}
