/** The sequence of the latest message in the chat of the `chat_members` row named `member`. */
export const LAST_SEQUENCE =
  'coalesce((SELECT max(sequence) FROM messages WHERE chat_id = member.chat_id), 0)';

/** Without `:enterpriseId`, every chat. With it, that enterprise's chats and those that belong to none. */
export const IS_IN_SCOPE =
  '(:enterpriseId IS NULL OR chats.enterprise_id IS NULL OR chats.enterprise_id = :enterpriseId)';

function toMembership([chatId, peerId, joinedSequence, lastSequence, enterpriseId]) {
  return { chatId, peerId, joinedSequence, lastSequence, enterpriseId };
}

function toReadCursor([userId, joinedSequence, readSequence]) {
  return { userId, joinedSequence, readSequence };
}

export function createChatMemberStore(database) {
  const selectMembership = database
    .prepare(
      `
    SELECT chat_id, peer_id, joined_sequence, ${LAST_SEQUENCE}, enterprise_id
    FROM chat_members AS member JOIN chats ON chats.id = chat_id WHERE chat_id = ? AND user_id = ?`,
    )
    .raw();
  const selectMemberIds = database.prepare('SELECT user_id FROM chat_members WHERE chat_id = ?').pluck();
  const selectReadCursors = database
    .prepare('SELECT user_id, joined_sequence, read_sequence FROM chat_members WHERE chat_id = ?')
    .raw();
  const selectMembers = database.prepare(`
    SELECT user_id AS userId, name, avatar_url AS avatarUrl, joined_sequence AS joinedSequence,
      read_sequence AS readSequence
    FROM chat_members JOIN users ON users.id = user_id WHERE chat_id = ? ORDER BY users.search_text`);
  const selectChatIds = database
    .prepare(
      `
    SELECT chat_id FROM chat_members JOIN chats ON chats.id = chat_id
    WHERE user_id = :userId AND (:enterpriseId IS NULL OR enterprise_id = :enterpriseId)`,
    )
    .pluck();
  const insertMember = database.prepare(`
    INSERT INTO chat_members (chat_id, user_id, peer_id, joined_sequence, read_sequence)
    SELECT :chatId, :userId, :peerId, start_sequence, start_sequence FROM (
      SELECT iif(:sharesHistory, 0, coalesce(max(sequence), 0)) AS start_sequence FROM messages WHERE chat_id = :chatId)`);
  const deleteMember = database.prepare(
    'DELETE FROM chat_members WHERE chat_id = :chatId AND user_id = :userId',
  );
  const replaceOwner = database.prepare(`
    UPDATE chats
    SET owner_id = (SELECT user_id FROM chat_members WHERE chat_id = :chatId ORDER BY joined_sequence, user_id)
    WHERE id = :chatId AND owner_id = :userId`);
  const updateSettings = database.prepare(`
    UPDATE chat_members SET is_pinned = ?, is_muted = ? WHERE chat_id = ? AND user_id = ?`);

  function findMembership(chatId, userId) {
    const row = selectMembership.get(chatId, userId);
    return row && toMembership(row);
  }

  /** When the owner goes, the member who joined first becomes the owner. */
  function removeMember(chatId, userId) {
    deleteMember.run({ chatId, userId });
    replaceOwner.run({ chatId, userId });
  }

  return {
    findMembership,
    listMemberIds: (chatId) => selectMemberIds.all(chatId),
    listReadCursors: (chatId) => selectReadCursors.all(chatId).map(toReadCursor),
    listMembers: (chatId) => selectMembers.all(chatId),
    listChatIds: (userId, enterpriseId) => selectChatIds.all({ userId, enterpriseId }),
    insertMember: (member) => insertMember.run(member),
    removeMember,
    updateSettings: (chatId, userId, { isPinned, isMuted }) =>
      updateSettings.run(Number(isPinned), Number(isMuted), chatId, userId),
  };
}
