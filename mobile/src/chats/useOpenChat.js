import { router } from 'expo-router';
import { useSubmit } from '../data/useSubmit';

/** A useSubmit that opens the chat with which `loadChat(input)` resolves. */
export function useOpenChat(loadChat) {
  return useSubmit(loadChat, { onSuccess: (chat) => router.push(`/chats/${chat.id}`) });
}
