import { buildPage, decodeCursor } from '../platform/paging.js';
import { createMessageStore } from './messageStore.js';

const MAX_CHANGE_COUNT = 200;
const RESET_PAGE_SIZE = 50;

export function createHistoryService({ database, services }) {
  const store = createMessageStore(database);

  /** Lists up to `count` messages before `beforeSequence`, newest first. */
  function listLatest({ chatId, joinedSequence, lastSequence }, count, beforeSequence = Infinity) {
    const upperBound = Math.min(beforeSequence, lastSequence + 1);
    return store.listRange(chatId, Math.max(joinedSequence, upperBound - count - 1), upperBound);
  }

  function listMessages(user, chatId, query) {
    const membership = services.chatMembers.requireMembership(user, chatId);
    const [beforeSequence] = decodeCursor(query.cursor, [query.beforeSequence]);
    const messages = listLatest(membership, query.limit + 1, beforeSequence);
    const { items, next } = buildPage(messages, query.limit, (message) => [message.sequence]);
    return { items: services.messages.presentMessages(membership, items, query), next };
  }

  /** Returns null when the cursor is missing, too far behind, or ahead because a backup was restored. */
  function listMessagesSince(membership, chat, { afterSequence, afterRevision }) {
    if (afterSequence === undefined || afterRevision > chat.revision) return null;
    const newCount = membership.lastSequence - afterSequence;
    if (newCount < 0 || newCount > MAX_CHANGE_COUNT) return null;
    const revised = store.listRevised({
      ...membership,
      afterSequence,
      afterRevision,
      limit: MAX_CHANGE_COUNT,
    });
    return revised.length > MAX_CHANGE_COUNT ? null : [...listLatest(membership, newCount), ...revised];
  }

  /**
   * One whole catch-up: the chat with its members and their read cursors, and the messages sent or changed
   * since `cursor`. With `isReset`, `items` is the latest page instead, and replaces all that the client holds.
   */
  function listChanges(user, chatId, cursor) {
    const membership = services.chatMembers.requireMembership(user, chatId);
    const chat = services.chats.viewChat(user, chatId);
    const changes = listMessagesSince(membership, chat, cursor);
    const messages = changes ?? listLatest(membership, RESET_PAGE_SIZE);
    const items = services.messages.presentMessages(membership, messages, { readStatus: false });
    return { chat, items, isReset: !changes };
  }

  return { listMessages, listChanges };
}
