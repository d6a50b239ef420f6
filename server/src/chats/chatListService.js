import { splitSearchTerms } from '@daybench/rules/searchText';
import { NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor, MAX_SORT_KEY } from '../platform/paging.js';
import { createChatListStore } from './chatListStore.js';

const getSortKey = (chat) => [Number(chat.isPinned), chat.activeAt, Number(chat.id)];

export function createChatListService({ database }) {
  const store = createChatListStore(database);

  /** Returns the chat as an item of the list of `user`, or throws 404. */
  function requireChat(user, chatId) {
    const chat = store.findChat(chatId, user.id);
    if (!chat) throw new NotFoundError();
    return chat;
  }

  function listChats(user, { enterpriseId = null, filter, q, cursor, limit }) {
    const [beforePinned, beforeActiveAt, beforeId] = decodeCursor(cursor, [1, MAX_SORT_KEY, 0]);
    const page = { beforePinned, beforeActiveAt, beforeId, limit };
    const chats = store.listChats({
      userId: user.id,
      enterpriseId,
      filter,
      terms: splitSearchTerms(q),
      ...page,
    });
    return buildPage(chats, limit, getSortKey);
  }

  /** Muted chats do not count. */
  function getUnreadCount(user, { enterpriseId = null }) {
    return { unreadCount: store.sumUnread(user.id, enterpriseId) };
  }

  return { requireChat, listChats, getUnreadCount };
}
