/** A member's unread count is the chat's last sequence, less `read_sequence` and `skipped_count`. */
export function createReadCursorStore(database) {
  const skipOwnMessage = database.prepare(`
    UPDATE chat_members SET skipped_count = skipped_count + 1 WHERE chat_id = ? AND user_id = ?`);
  const skipDeletedMessage = database.prepare(`
    UPDATE chat_members SET skipped_count = skipped_count + 1
    WHERE chat_id = :chatId AND user_id <> :senderId AND read_sequence < :sequence`);
  const advanceCursor = database.prepare(`
    UPDATE chat_members SET read_sequence = :sequence, skipped_count = iif(skipped_count = 0, 0, (
      SELECT count(*) FROM messages
      WHERE chat_id = :chatId AND sequence > :sequence AND (sender_id = :userId OR is_deleted)))
    WHERE chat_id = :chatId AND user_id = :userId AND read_sequence < :sequence`);

  return {
    skipOwnMessage: (chatId, userId) => skipOwnMessage.run(chatId, userId),
    skipDeletedMessage: (message) => skipDeletedMessage.run(message),
    /** Returns false when the cursor was already at or past `sequence`. */
    advanceCursor: (cursor) => advanceCursor.run(cursor).changes > 0,
  };
}
