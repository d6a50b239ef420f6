import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isRefusal } from '../api/httpClient';
import { useDeviceStore } from '../device/deviceStore';
import { showErrorToast } from '../feedback/toasts';
import { useMessenger } from './useMessenger';

/** Returns the live `conversation` of `chatId`, and its chat in the shape of a useResource. */
export function useConversation(chatId) {
  const { conversations } = useMessenger();
  const conversation = useMemo(() => conversations.getConversation(chatId), [conversations, chatId]);
  const chat = useStore(conversation.store, (state) => state.chat);
  const loadError = useStore(conversation.store, (state) => state.error);
  const isOnline = useDeviceStore((state) => state.isOnline);
  // Offline, a stored conversation works as usual, and the screen's own line says why nothing arrives.
  const error = chat && !isOnline ? null : loadError;

  useEffect(() => conversations.openConversation(chatId), [conversations, chatId]);

  useEffect(() => {
    function reportNewError(state, previous) {
      const isNewFailure = state.error && !previous.error && !isRefusal(state.error);
      if (isNewFailure && useDeviceStore.getState().isOnline) showErrorToast(state.error.message);
    }
    return conversation.store.subscribe(reportNewError);
  }, [conversation]);

  return {
    conversation,
    resource: { data: chat, error, isLoading: !chat && !error, reload: conversation.catchUp },
  };
}
