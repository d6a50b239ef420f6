const KEY_CONDITION = 'identifier = ? AND purpose = ?';

export function createCodeStore(database) {
  const upsertCode = database.prepare(`
    INSERT OR REPLACE INTO one_time_codes (identifier, purpose, code_hash, created_at)
    VALUES (:identifier, :purpose, :codeHash, :createdAt)`);
  const selectCode = database.prepare(`
    SELECT code_hash AS codeHash, created_at AS createdAt, failed_attempt_count AS failedAttemptCount,
      is_used AS isUsed
    FROM one_time_codes WHERE ${KEY_CONDITION}`);
  const markUsed = database.prepare(`UPDATE one_time_codes SET is_used = 1 WHERE ${KEY_CONDITION}`);
  const countFailedAttempt = database.prepare(`
    UPDATE one_time_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE ${KEY_CONDITION}`);
  const deleteCode = database.prepare(`DELETE FROM one_time_codes WHERE ${KEY_CONDITION}`);
  const deleteExpired = database.prepare('DELETE FROM one_time_codes WHERE created_at < ?');

  return {
    saveCode: (code) => upsertCode.run(code),
    findCode: (identifier, purpose) => selectCode.get(identifier, purpose),
    markUsed: (identifier, purpose) => markUsed.run(identifier, purpose),
    countFailedAttempt: (identifier, purpose) => countFailedAttempt.run(identifier, purpose),
    deleteCode: (identifier, purpose) => deleteCode.run(identifier, purpose),
    deleteCodesBefore: (time) => deleteExpired.run(time),
  };
}
