export function createIdempotencyStore(database) {
  const selectRecord = database.prepare(`
    SELECT payload_hash AS payloadHash, result FROM idempotency_records
    WHERE user_id = :userId AND key = :key AND route = :route`);
  const insertRecord = database.prepare(`
    INSERT INTO idempotency_records (user_id, key, route, payload_hash, result, created_at)
    VALUES (:userId, :key, :route, :payloadHash, :result, :createdAt)`);
  const deleteForUser = database.prepare('DELETE FROM idempotency_records WHERE user_id = ?');
  const deleteExpired = database.prepare('DELETE FROM idempotency_records WHERE created_at < ? LIMIT ?');

  return {
    findRecord: (scope) => selectRecord.get(scope),
    insertRecord: (record) => insertRecord.run(record),
    deleteUserRecords: (userId) => deleteForUser.run(userId),
    deleteRecordsBefore: (time, maxCount) => deleteExpired.run(time, maxCount).changes,
  };
}
