const UNSEEN_COLUMNS = `
  chats.id AS chatId, chats.enterprise_id AS enterpriseId, count(*) AS count, min(sent_at) AS since,
  max(messages.sequence) AS lastSequence`;
const COVERED_SEQUENCE = 'max(read_sequence, mailed_sequence)';

export function createDigestStore(database) {
  const selectUnseenChats = database.prepare(`
    SELECT 'messages' AS kind, (SELECT name FROM users WHERE id = peer_id) AS name, ${UNSEEN_COLUMNS}
    FROM chat_members AS member
    CROSS JOIN chats ON chats.id = member.chat_id
    CROSS JOIN messages ON messages.chat_id = member.chat_id AND messages.sequence > ${COVERED_SEQUENCE}
    WHERE member.user_id = :userId AND peer_id IS NOT NULL AND NOT is_muted AND sender_id <> :userId AND NOT is_deleted
    GROUP BY member.chat_id
    UNION ALL
    SELECT 'mentions', title, ${UNSEEN_COLUMNS}
    FROM chat_members AS member
    CROSS JOIN message_mentions AS mention
      ON mention.user_id = member.user_id AND mention.chat_id = member.chat_id AND mention.sequence > ${COVERED_SEQUENCE}
    CROSS JOIN messages ON messages.chat_id = mention.chat_id AND messages.sequence = mention.sequence
    CROSS JOIN chats ON chats.id = member.chat_id
    WHERE member.user_id = :userId AND peer_id IS NULL
    GROUP BY member.chat_id`);
  const updateMailedSequence = database.prepare(
    'UPDATE chat_members SET mailed_sequence = ? WHERE chat_id = ? AND user_id = ?',
  );
  const insertMissedCall = database.prepare(`
    INSERT OR IGNORE INTO missed_calls (user_id, path, caller_name, missed_at)
    VALUES (:userId, :path, :callerName, :missedAt)`);
  const selectMissedCalls = database.prepare(`
    SELECT 'missedCall' AS kind, caller_name AS name, path, missed_at AS since FROM missed_calls WHERE user_id = ?`);
  const deleteMissedCalls = database.prepare('DELETE FROM missed_calls WHERE user_id = ?');

  return {
    listUnseenChats: (userId) => selectUnseenChats.all({ userId }),
    markMailed: (userId, { chatId, lastSequence }) => updateMailedSequence.run(lastSequence, chatId, userId),
    insertMissedCall: (call) => insertMissedCall.run(call),
    listMissedCalls: (userId) => selectMissedCalls.all(userId),
    deleteMissedCalls: (userId) => deleteMissedCalls.run(userId),
  };
}
