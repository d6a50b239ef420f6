export function createChatStore(database) {
  const insertChat = database.prepare(`
    INSERT INTO chats (kind, enterprise_id, title, owner_id, source_type, source_id, source_path, unique_key, created_at)
    VALUES (:kind, :enterpriseId, :title, :ownerId, :sourceType, :sourceId, :path, :uniqueKey, :createdAt)`);
  const selectByKey = database.prepare(
    'SELECT id, enterprise_id AS enterpriseId, title FROM chats WHERE unique_key = ?',
  );
  const updateTitle = database.prepare('UPDATE chats SET title = ? WHERE id = ?');
  const incrementRevision = database
    .prepare('UPDATE chats SET revision = revision + 1 WHERE id = ? RETURNING revision')
    .pluck();

  return {
    insertChat: (chat) => insertChat.run(chat).lastInsertRowid,
    findChat: (uniqueKey) => selectByKey.get(uniqueKey),
    updateTitle: (chatId, title) => updateTitle.run(title, chatId),
    incrementRevision: (chatId) => incrementRevision.get(chatId),
  };
}
