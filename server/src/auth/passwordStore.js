export function createPasswordStore(database) {
  const selectHash = database.prepare('SELECT password_hash FROM passwords WHERE user_id = ?').pluck();
  const upsertHash = database.prepare(
    'INSERT OR REPLACE INTO passwords (user_id, password_hash) VALUES (?, ?)',
  );

  return {
    findPasswordHash: (userId) => selectHash.get(userId) ?? null,
    savePasswordHash: (userId, passwordHash) => upsertHash.run(userId, passwordHash),
  };
}
