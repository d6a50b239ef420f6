import { EXCERPT_LENGTH } from '@daybench/rules/chats/messageSummary';
import { buildSearchText } from '@daybench/rules/searchText';
import { buildJsonPageSql } from '../platform/paging.js';
import { IS_IN_SCOPE, LAST_SEQUENCE } from './chatMemberStore.js';

const UNREAD_COUNT = 'coalesce(latest.sequence, 0) - read_sequence - skipped_count';
const ACTIVE_AT = 'coalesce(latest.sent_at, chats.created_at)';
const CHAT_JOINS = `
  JOIN chats ON chats.id = member.chat_id
  LEFT JOIN messages AS latest
    ON latest.id = (SELECT id FROM messages WHERE chat_id = member.chat_id ORDER BY sequence DESC LIMIT 1)`;

const toJsonBoolean = (condition) => `json(iif(${condition}, 'true', 'false'))`;

const IS_MENTIONED = `EXISTS (
  SELECT 1 FROM message_mentions
  WHERE user_id = member.user_id AND chat_id = member.chat_id AND sequence > read_sequence)`;

const EXCERPT_JSON = `json_object(
  'id', CAST(latest.id AS TEXT), 'sequence', latest.sequence, 'senderId', latest.sender_id,
  'senderName', (SELECT name FROM users WHERE id = latest.sender_id), 'sentAt', latest.sent_at,
  'body', substr(latest.body, 1, ${EXCERPT_LENGTH}))`;

// json_patch leaves out the optional fields that are null. It is slow, so plain text does without it.
const LAST_MESSAGE_JSON = `iif(details IS NULL, ${EXCERPT_JSON}, json_patch(${EXCERPT_JSON}, json_object(
  'deletedAt', details ->> 'deletedAt',
  'attachment', iif(details -> 'attachment' IS NULL, NULL,
    json_object('kind', details ->> '$.attachment.kind', 'name', details ->> '$.attachment.name')))))`;

const CHAT_JSON = `json_object(
  'id', CAST(chats.id AS TEXT), 'kind', kind, 'enterpriseId', chats.enterprise_id,
  'title', coalesce(peer.name, title), 'peerId', peer_id, 'avatarUrl', peer.avatar_url, 'ownerId', owner_id,
  'sourceType', source_type, 'sourceId', source_id, 'sourcePath', source_path, 'revision', chats.revision,
  'joinedSequence', joined_sequence, 'isPinned', ${toJsonBoolean('is_pinned')},
  'isMuted', ${toJsonBoolean('is_muted')}, 'activeAt', ${ACTIVE_AT}, 'lastSequence', coalesce(latest.sequence, 0),
  'unread', ${UNREAD_COUNT}, 'isMentioned', ${toJsonBoolean(IS_MENTIONED)},
  'memberIds', (SELECT json_group_array(user_id) FROM chat_members WHERE chat_id = member.chat_id),
  'lastMessage', iif(latest.sequence > joined_sequence, ${LAST_MESSAGE_JSON}, NULL))`;

/** Chats as one member sees them. */
export function createChatListStore(database) {
  database.function('fold_chat_title', { deterministic: true }, (title) => buildSearchText([title]));
  const selectSortKeys = database.prepare(`
    SELECT is_pinned, ${ACTIVE_AT} AS active_at, chats.id FROM chat_members AS member ${CHAT_JOINS}
    WHERE member.user_id = :userId AND ${IS_IN_SCOPE}
      AND (:filter IN ('all', kind) OR (:filter = 'unread' AND ${UNREAD_COUNT} > 0))
      AND (:terms = '[]' OR NOT EXISTS (
        SELECT 1 FROM json_each(:terms)
        WHERE instr(fold_chat_title(coalesce((SELECT name FROM users WHERE id = peer_id), title)), value) = 0))
      AND (is_pinned, ${ACTIVE_AT}, chats.id) < (:beforePinned, :beforeActiveAt, :beforeId)
    ORDER BY is_pinned DESC, active_at DESC, chats.id DESC LIMIT :limit + 1`);
  const selectJsonPage = database.prepare(`
    ${buildJsonPageSql(CHAT_JSON)}
    CROSS JOIN chat_members AS member ON member.chat_id = listed.value AND member.user_id = :userId ${CHAT_JOINS}
    LEFT JOIN users AS peer ON peer.id = peer_id`);
  const sumUnread = database.prepare(`
    SELECT coalesce(sum(${LAST_SEQUENCE} - read_sequence - skipped_count), 0)
    FROM chat_members AS member JOIN chats ON chats.id = chat_id
    WHERE user_id = :userId AND NOT is_muted AND ${IS_IN_SCOPE}`);

  function serializePage(idPage, userId) {
    return selectJsonPage.pluck().get({ ...idPage, userId });
  }

  function findChat(chatId, userId) {
    return JSON.parse(serializePage({ ids: JSON.stringify([chatId]), next: null }, userId)).items[0];
  }

  return {
    serializePage,
    findChat,
    /** Lists `[isPinned, activeAt, chatId]`. */
    listSortKeys: (filter) => selectSortKeys.raw().all({ ...filter, terms: JSON.stringify(filter.terms) }),
    sumUnread: (userId, enterpriseId) => sumUnread.pluck().get({ userId, enterpriseId }),
  };
}
