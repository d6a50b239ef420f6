import { EXCERPT_LENGTH, summarizeMessage } from '@daybench/rules/chats/messageSummary';
import { buildSearchText } from '@daybench/rules/searchText';
import { IS_IN_SCOPE, LAST_SEQUENCE } from './chatMemberStore.js';

const UNREAD_COUNT = 'coalesce(latest.sequence, 0) - read_sequence - skipped_count';
const ACTIVE_AT = 'coalesce(latest.sent_at, chats.created_at)';

const SELECT_CHATS = `
  SELECT chats.id, kind, chats.enterprise_id, coalesce(peer.name, title), peer_id, peer.avatar_url, owner_id,
    source_type, source_id, source_path, chats.revision, joined_sequence, is_pinned, is_muted,
    ${ACTIVE_AT} AS activeAt, coalesce(latest.sequence, 0), ${UNREAD_COUNT},
    EXISTS (
      SELECT 1 FROM message_mentions
      WHERE user_id = member.user_id AND chat_id = member.chat_id AND sequence > read_sequence
    ),
    (SELECT group_concat(user_id) FROM chat_members WHERE chat_id = member.chat_id),
    latest.id, latest.sender_id, (SELECT name FROM users WHERE id = latest.sender_id),
    substr(latest.body, 1, ${EXCERPT_LENGTH}), latest.details
  FROM chat_members AS member
  JOIN chats ON chats.id = member.chat_id
  LEFT JOIN users AS peer ON peer.id = peer_id
  LEFT JOIN messages AS latest ON latest.chat_id = member.chat_id AND latest.sequence = ${LAST_SEQUENCE}
  WHERE member.user_id = :userId`;

function toLastMessage([id, senderId, senderName, body, details], sequence, sentAt) {
  return summarizeMessage({
    id: String(id),
    sequence,
    senderId,
    senderName,
    sentAt,
    body,
    ...JSON.parse(details),
  });
}

function toChat([
  id,
  kind,
  enterpriseId,
  title,
  peerId,
  avatarUrl,
  ownerId,
  sourceType,
  sourceId,
  sourcePath,
  revision,
  joinedSequence,
  isPinned,
  isMuted,
  activeAt,
  lastSequence,
  unread,
  isMentioned,
  memberIds,
  ...messageColumns
]) {
  return {
    id: String(id),
    kind,
    enterpriseId,
    title,
    peerId,
    avatarUrl,
    ownerId,
    sourceType,
    sourceId,
    sourcePath,
    revision,
    joinedSequence,
    isPinned: Boolean(isPinned),
    isMuted: Boolean(isMuted),
    activeAt,
    lastSequence,
    unread,
    isMentioned: Boolean(isMentioned),
    memberIds: memberIds.split(','),
    lastMessage: lastSequence > joinedSequence ? toLastMessage(messageColumns, lastSequence, activeAt) : null,
  };
}

/** Chats as one member sees them. */
export function createChatListStore(database) {
  database.function('fold_chat_title', { deterministic: true }, (title) => buildSearchText([title]));
  const selectChat = database.prepare(`${SELECT_CHATS} AND member.chat_id = :chatId`).raw();
  const selectPage = database
    .prepare(
      `${SELECT_CHATS} AND ${IS_IN_SCOPE}
      AND (:filter IN ('all', kind) OR (:filter = 'unread' AND ${UNREAD_COUNT} > 0))
      AND (:terms = '[]' OR NOT EXISTS (
        SELECT 1 FROM json_each(:terms) WHERE instr(fold_chat_title(coalesce(peer.name, title)), value) = 0))
      AND (is_pinned, ${ACTIVE_AT}, chats.id) < (:beforePinned, :beforeActiveAt, :beforeId)
    ORDER BY is_pinned DESC, activeAt DESC, chats.id DESC LIMIT :limit + 1`,
    )
    .raw();
  const sumUnread = database
    .prepare(
      `
    SELECT coalesce(sum(${LAST_SEQUENCE} - read_sequence - skipped_count), 0)
    FROM chat_members AS member JOIN chats ON chats.id = chat_id
    WHERE user_id = :userId AND NOT is_muted AND ${IS_IN_SCOPE}`,
    )
    .pluck();

  function findChat(chatId, userId) {
    const row = selectChat.get({ chatId, userId });
    return row && toChat(row);
  }

  return {
    findChat,
    listChats: (filter) => selectPage.all({ ...filter, terms: JSON.stringify(filter.terms) }).map(toChat),
    sumUnread: (userId, enterpriseId) => sumUnread.get({ userId, enterpriseId }),
  };
}
