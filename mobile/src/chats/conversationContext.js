import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/**
 * `{ conversation, openDialog(name, message), jumpToMessage(sequence), toggleReaction(message, emoji) }`. The value
 * never changes, so that rows can skip rendering.
 */
export const ConversationContext = createContext(null);

export function useConversationContext() {
  return useContext(ConversationContext);
}

/** Selects from the members of the conversation on screen. */
export function useMemberSelector(selectFromMembers) {
  const { conversation } = useConversationContext();
  return useStore(conversation.store, ({ chat }) => chat && selectFromMembers(chat.members));
}
