import { isDiskFullError } from '../platform/errors.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { buildMatchExpression } from './matchExpression.js';
import { createMessageSearchStore } from './messageSearchStore.js';

const INDEX_BATCH_SIZE = 100;
const MAX_MESSAGE_ID = 2 ** 42;

/** Messages are indexed in batches, because FTS5 writes a segment per savepoint. A search indexes the remainder. */
export function createMessageSearchService({ database, hooks, services, write }) {
  const store = createMessageSearchStore(database);

  // A migration may have emptied the index.
  hooks.on('server.starting', () => {
    if (store.hasPending()) store.indexPending();
  });

  function indexFullBatch(lastMessageId) {
    if (Number(lastMessageId) % INDEX_BATCH_SIZE !== 0) return;
    store.indexPending();
    store.mergeSegments(Number(lastMessageId) - INDEX_BATCH_SIZE);
  }

  function readHits(user, { chatId = null, enterpriseId = null, q, beforeId, limit }) {
    const match = buildMatchExpression({ query: q, chatId }, store.listTerms);
    if (!match) return { items: [], next: null };
    const hits = store.listHits({ userId: user.id, chatId, enterpriseId, match, beforeId, limit });
    return buildPage(hits, limit, (hit) => [Number(hit.id)]);
  }

  async function listHits(user, { cursor, ...query }) {
    const [beforeId] = decodeCursor(cursor, [MAX_MESSAGE_ID]);
    const readPage = () => readHits(user, { ...query, beforeId });
    try {
      if (store.hasPending()) await write(store.indexPending);
    } catch (error) {
      if (!isDiskFullError(error)) throw error;
      return store.readWithPendingIndexed(readPage);
    }
    return readPage();
  }

  async function searchChat(user, chatId, query) {
    const membership = services.chatMembers.requireMembership(user, chatId);
    const { items, next } = await listHits(user, { ...query, chatId: membership.chatId });
    return { items: services.messages.presentMessages(membership, items, query), next };
  }

  return { indexFullBatch, reindexMessage: store.reindexMessage, searchChat, searchAllChats: listHits };
}
