import { buildPage, decodeCursor } from '../platform/paging.js';
import { buildMatchExpression } from './matchExpression.js';
import { createMessageSearchStore } from './messageSearchStore.js';

const INDEX_BATCH_SIZE = 100;
const MAX_MESSAGE_ID = 2 ** 42;

/** Messages are indexed in batches, because FTS5 writes a segment per savepoint. A search indexes the remainder. */
export function createMessageSearchService({ database, services, write }) {
  const store = createMessageSearchStore(database);

  function indexFullBatch(lastMessageId) {
    if (Number(lastMessageId) % INDEX_BATCH_SIZE === 0) store.indexPending();
  }

  async function listHits(user, { chatId = null, enterpriseId = null, q, cursor, limit }) {
    const [beforeId] = decodeCursor(cursor, [MAX_MESSAGE_ID]);
    if (store.hasPending()) await write(store.indexPending);
    const match = buildMatchExpression({ query: q, chatId }, store.listTerms);
    if (!match) return { items: [], next: null };
    const hits = store.listHits({ userId: user.id, chatId, enterpriseId, match, beforeId, limit });
    return buildPage(hits, limit, (hit) => [Number(hit.id)]);
  }

  async function searchChat(user, chatId, query) {
    const membership = services.chatMembers.requireMembership(user, chatId);
    const { items, next } = await listHits(user, { ...query, chatId: membership.chatId });
    return { items: services.messages.presentMessages(membership, items, query), next };
  }

  return { indexFullBatch, reindexMessage: store.reindexMessage, searchChat, searchAllChats: listHits };
}
