export function createReminderStore(database) {
  const upsertConfirmation = database.prepare(`
    INSERT OR REPLACE INTO reminder_confirmations (session_id, user_id, reminder_ids) VALUES (?, ?, ?)`);
  const selectConfirmation = database.prepare(`
    SELECT 1 FROM reminder_confirmations, json_each(reminder_ids) WHERE user_id = ? AND value = ?`);

  return {
    saveConfirmation: (sessionId, userId, reminderIds) =>
      upsertConfirmation.run(sessionId, userId, JSON.stringify(reminderIds)),
    isConfirmed: (userId, reminderId) => Boolean(selectConfirmation.get(userId, reminderId)),
  };
}
