export function createQrCodeStore(database) {
  const insertCode = database.prepare(
    'INSERT OR IGNORE INTO qr_codes (user_id, nonce, expires_at) VALUES (?, ?, ?)',
  );
  const selectExpiry = database
    .prepare('SELECT expires_at FROM qr_codes WHERE user_id = ? AND nonce = ?')
    .pluck();
  const deleteExpired = database.prepare('DELETE FROM qr_codes WHERE expires_at < ?');
  const deleteForUser = database.prepare('DELETE FROM qr_codes WHERE user_id = ?');

  return {
    insertCode: (userId, nonce, expiresAt) => insertCode.run(userId, nonce, expiresAt),
    findExpiry: (userId, nonce) => selectExpiry.get(userId, nonce),
    deleteCodesExpiredBefore: (time) => deleteExpired.run(time),
    deleteUserCodes: (userId) => deleteForUser.run(userId),
  };
}
