import { getUnreadMessageCount, listChats } from '../api/conversationApi';
import { listMessages, searchMessages } from '../api/messageApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['message.new', 'message.updated', 'chat.read', 'chat.updated'];

export function useChats({ filter = 'all', q = '', isEnabled }) {
  const enterpriseId = useEnterprise().id;
  return useResource({
    key: ['chats', filter, q],
    load: ({ cursor }) => listChats({ enterpriseId, filter, q, cursor }),
    refreshOn,
    isEnabled,
    isTransient: q !== '',
  });
}

export function useUnreadMessageCount() {
  const enterpriseId = useEnterprise().id;
  const resource = useResource({
    key: ['unreadMessages'],
    load: () => getUnreadMessageCount(enterpriseId),
    refreshOn,
  });
  return resource.data?.unreadCount;
}

/** Searches the chat of `chatId` or, without one, all of the user's chats. */
export function useMessageSearch(q, chatId) {
  const enterpriseId = useEnterprise().id;
  return useResource({
    key: ['messageSearch', chatId, q],
    load: ({ cursor }) =>
      chatId ? listMessages(chatId, { q, cursor }) : searchMessages({ enterpriseId, q, cursor }),
    refreshOn: ['message.updated', 'chat.updated'],
    isTransient: true,
  });
}
