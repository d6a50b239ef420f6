export const MESSAGE_COLUMNS = `
  messages.id, messages.chat_id, messages.sequence, client_id, sender_id,
  (SELECT name FROM users WHERE id = sender_id), body, sent_at, messages.revision, details`;

/** Converts a raw row of MESSAGE_COLUMNS. Raw rows cost far less than the driver's row objects. */
export function toMessage([
  id,
  chatId,
  sequence,
  clientId,
  senderId,
  senderName,
  body,
  sentAt,
  revision,
  details,
]) {
  const message = {
    id: String(id),
    chatId: String(chatId),
    sequence,
    clientId,
    senderId,
    senderName,
    body,
    imageUrl: null,
    sentAt,
    revision,
  };
  return details ? Object.assign(message, JSON.parse(details)) : message;
}

function serializeDetails(message) {
  const { imageUrl, attachment, replyToId, mentionIds, isForwarded, reactions, editedAt, deletedAt } =
    message;
  return JSON.stringify({
    imageUrl,
    attachment,
    replyToId,
    mentionIds,
    isForwarded,
    reactions,
    editedAt,
    deletedAt,
  });
}

export function createMessageStore(database) {
  const prepareSelect = (clauses) =>
    database.prepare(`SELECT ${MESSAGE_COLUMNS} FROM messages ${clauses}`).raw();
  const selectById = prepareSelect('WHERE id = ?');
  const selectByClientId = prepareSelect('WHERE chat_id = ? AND sender_id = ? AND client_id = ?');
  const selectRange = prepareSelect(
    'WHERE chat_id = ? AND sequence > ? AND sequence < ? ORDER BY sequence DESC',
  );
  const selectRevised = prepareSelect(`
    INDEXED BY messages_by_revision
    WHERE chat_id = :chatId AND revision > :afterRevision AND revision > 0
      AND sequence > :joinedSequence AND sequence <= :afterSequence LIMIT :limit + 1`);
  const insertRow = database.prepare(`
    INSERT INTO messages (chat_id, sequence, client_id, sender_id, body, sent_at) VALUES (?, ?, ?, ?, ?, ?)
    ON CONFLICT (chat_id, sender_id, client_id) DO NOTHING`);
  const updateRow = database.prepare('UPDATE messages SET body = ?, details = ?, revision = ? WHERE id = ?');
  const insertMention = database.prepare(
    'INSERT INTO message_mentions (user_id, chat_id, sequence) VALUES (?, ?, ?)',
  );
  const deleteMention = database.prepare(
    'DELETE FROM message_mentions WHERE user_id = ? AND chat_id = ? AND sequence = ?',
  );

  /** Returns the new message, or null when `sender` has already used `clientId` in this chat. */
  function insertMessage({ chatId, sequence, clientId, sender, body, sentAt }) {
    const { changes, lastInsertRowid: id } = insertRow.run(
      chatId,
      sequence,
      clientId,
      sender.id,
      body,
      sentAt,
    );
    if (changes === 0) return null;
    return toMessage([id, chatId, sequence, clientId, sender.id, sender.name, body, sentAt, 0, null]);
  }

  function findMessage(messageId) {
    const row = selectById.get(messageId);
    return row && toMessage(row);
  }

  /** `message.mentionIds` holds the mentions that `userIds` replace. */
  function replaceMentions({ chatId, sequence, mentionIds = [] }, userIds) {
    for (const userId of mentionIds) deleteMention.run(userId, chatId, sequence);
    for (const userId of userIds) insertMention.run(userId, chatId, sequence);
  }

  return {
    insertMessage,
    findMessage,
    getMessageByClientId: (chatId, senderId, clientId) =>
      toMessage(selectByClientId.get(chatId, senderId, clientId)),
    /** Newest first. Both bounds are exclusive. */
    listRange: (chatId, afterSequence, beforeSequence) =>
      selectRange.all(chatId, afterSequence, beforeSequence).map(toMessage),
    listRevised: (filter) => selectRevised.all(filter).map(toMessage),
    updateMessage: (message) =>
      updateRow.run(message.body, serializeDetails(message), message.revision, message.id),
    replaceMentions,
  };
}
