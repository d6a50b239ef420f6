import { toIndexedText } from '../platform/fullTextSearch.js';
import { IS_IN_SCOPE } from './chatMemberStore.js';
import { CHAT_TOKEN_PREFIX } from './matchExpression.js';
import { MESSAGE_COLUMNS, toMessage } from './messageStore.js';

// An index entry's rowid is its message id followed by the low bits of its chat id. A search thereby discards
// nearly all hits in other people's chats without reading their rows. The join on chat_members decides access.
// The rowid is negated to put the newest first: to read backwards, FTS5 must decode each page whole.
const CHAT_BIT_COUNT = 20;
const CHAT_MASK = 2 ** CHAT_BIT_COUNT - 1;
const ENTRY_ID = `-((id << ${CHAT_BIT_COUNT}) | (chat_id & ${CHAT_MASK}))`;
const LAST_INDEXED_ID = '(SELECT message_id FROM message_search_progress)';
// About 13 times the pages that the messages fill, because each page is merged once for each level of the index.
const MERGED_PAGE_COUNT = '20 + sum(octet_length(body)) / 300';

const INSERT_ENTRIES = `
  INSERT INTO message_search (rowid, text)
  SELECT ${ENTRY_ID}, '${CHAT_TOKEN_PREFIX}' || chat_id || ' ' || fold_message_text(concat_ws(' ', body,
    iif(details ->> '$.attachment.kind' = 'file', details ->> '$.attachment.name', NULL)))
  FROM messages WHERE NOT is_deleted`;

function toHit([kind, title, avatarUrl, sourceType, ...messageRow]) {
  return Object.assign(toMessage(messageRow), { chat: { kind, title, avatarUrl, sourceType } });
}

export function createMessageSearchStore(database) {
  database.function('fold_message_text', { deterministic: true }, toIndexedText);
  // A rowid lower than the one before it would start another segment.
  const insertPending = database.prepare(`${INSERT_ENTRIES} AND id > ${LAST_INDEXED_ID} ORDER BY id DESC`);
  const updateProgress = database.prepare(
    'UPDATE message_search_progress SET message_id = (SELECT max(id) FROM messages)',
  );
  const mergePages = database.prepare(`
    INSERT INTO message_search (message_search, rank)
    SELECT 'merge', ${MERGED_PAGE_COUNT} FROM messages WHERE id > ?`);
  const selectHasPending = database
    .prepare(`SELECT EXISTS (SELECT 1 FROM messages WHERE id > ${LAST_INDEXED_ID})`)
    .pluck();
  const deleteEntry = database.prepare(
    `DELETE FROM message_search WHERE rowid = (SELECT ${ENTRY_ID} FROM messages WHERE id = ?)`,
  );
  const insertEntry = database.prepare(`${INSERT_ENTRIES} AND id = ? AND id <= ${LAST_INDEXED_ID}`);
  const selectHits = database
    .prepare(
      `
    SELECT kind, coalesce(peer.name, title), peer.avatar_url, source_type, ${MESSAGE_COLUMNS}
    FROM message_search AS entry
    CROSS JOIN messages ON messages.id = -entry.rowid >> ${CHAT_BIT_COUNT}
    CROSS JOIN chat_members AS member ON member.chat_id = messages.chat_id AND member.user_id = :userId
    CROSS JOIN chats ON chats.id = messages.chat_id
    LEFT JOIN users AS peer ON peer.id = peer_id
    WHERE entry.message_search MATCH :match AND entry.rowid > -(:beforeId << ${CHAT_BIT_COUNT})
      AND (-entry.rowid & ${CHAT_MASK}) IN (
        SELECT chat_id & ${CHAT_MASK} FROM chat_members WHERE user_id = :userId AND chat_id = coalesce(:chatId, chat_id))
      AND chats.id = coalesce(:chatId, chats.id) AND sequence > joined_sequence AND ${IS_IN_SCOPE}
    ORDER BY entry.rowid LIMIT :limit + 1`,
    )
    .raw();

  const selectFirstTerm = database
    .prepare('SELECT term FROM message_search_terms WHERE term >= ? LIMIT 1')
    .pluck();

  /** Seeks from term to term, because a scan would read every occurrence of each. */
  function listTerms(prefix, maxCount) {
    const terms = [];
    let term = selectFirstTerm.get(prefix);
    while (term?.startsWith(prefix) && terms.length < maxCount) {
      terms.push(term);
      // A space sorts before every character of a term.
      term = selectFirstTerm.get(`${term} `);
    }
    return terms;
  }

  function indexPending() {
    insertPending.run();
    updateProgress.run();
  }

  /** Returns the result of `read()` on a complete index, without writing to disk. */
  function readWithPendingIndexed(read) {
    database.exec('BEGIN');
    try {
      indexPending();
      return read();
    } finally {
      // SQLITE_FULL rolls back by itself.
      if (database.inTransaction) database.exec('ROLLBACK');
    }
  }

  function reindexMessage(messageId) {
    deleteEntry.run(messageId);
    insertEntry.run(messageId);
  }

  return {
    hasPending: () => Boolean(selectHasPending.get()),
    listTerms,
    indexPending,
    /** Does the share of merging that the messages after `messageId` call for. */
    mergeSegments: (messageId) => mergePages.run(messageId),
    readWithPendingIndexed,
    reindexMessage,
    listHits: (filter) => selectHits.all(filter).map(toHit),
  };
}
