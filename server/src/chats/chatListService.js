import { splitSearchTerms } from '@daybench/rules/searchText';
import { NotFoundError } from '../platform/errors.js';
import { buildIdPage, decodeCursor, MAX_SORT_KEY } from '../platform/paging.js';
import { createChatListStore } from './chatListStore.js';

export function createChatListService({ database }) {
  const store = createChatListStore(database);

  /** Returns the chat as an item of the list of `user`, or throws 404. */
  function requireChat(user, chatId) {
    const chat = store.findChat(chatId, user.id);
    if (!chat) throw new NotFoundError();
    return chat;
  }

  function listChatsAsJson(user, { enterpriseId = null, filter, q, cursor, limit }) {
    const [beforePinned, beforeActiveAt, beforeId] = decodeCursor(cursor, [1, MAX_SORT_KEY, 0]);
    const page = { beforePinned, beforeActiveAt, beforeId, limit };
    const sortKeys = store.listSortKeys({
      userId: user.id,
      enterpriseId,
      filter,
      terms: splitSearchTerms(q),
      ...page,
    });
    return store.serializePage(buildIdPage(sortKeys, limit), user.id);
  }

  /** Muted chats do not count. */
  function getUnreadCount(user, { enterpriseId = null }) {
    return { unreadCount: store.sumUnread(user.id, enterpriseId) };
  }

  return { requireChat, listChatsAsJson, getUnreadCount };
}
