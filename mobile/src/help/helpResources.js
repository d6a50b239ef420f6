import { MAX_PAGE_SIZE } from '@daybench/rules/pageLimits';
import {
  getHelpChat,
  getLatestHelpChat,
  listDeskHelpChats,
  listHelpArticles,
  listOwnHelpChats,
} from '../api/helpApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['helpChat.updated'];

export function useHelpArticles(category) {
  return useResource({
    key: ['helpArticles', category],
    load: () => listHelpArticles({ category, limit: MAX_PAGE_SIZE }),
  });
}

export function useLatestHelpChat() {
  const enterprise = useEnterprise();
  return useResource({ key: ['latestHelpChat'], load: () => getLatestHelpChat(enterprise.id), refreshOn });
}

export function useHelpChat(chatId) {
  return useResource({ key: ['helpChat', chatId], load: () => getHelpChat(chatId), refreshOn });
}

export function useOwnHelpChats() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['ownHelpChats'],
    load: ({ cursor }) => listOwnHelpChats(enterprise.id, { cursor }),
    refreshOn,
  });
}

export function useDeskHelpChats(status) {
  return useResource({
    key: ['deskHelpChats', status],
    load: ({ cursor }) => listDeskHelpChats({ status, cursor }),
    refreshOn,
  });
}
