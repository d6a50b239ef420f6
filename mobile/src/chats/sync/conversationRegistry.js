import { isMessageEvent } from './conversationState';
import { createConversation } from './conversationSync';

const MAX_IDLE_CONVERSATIONS = 12;

/** Holds the open and the recently used conversations, and routes socket events to them. */
export function createConversationRegistry(dependencies) {
  // Least recently used first.
  const entries = new Map();

  function getEntry(chatId) {
    const entry = entries.get(chatId) ?? {
      conversation: createConversation(chatId, dependencies),
      screenCount: 0,
    };
    entries.delete(chatId);
    entries.set(chatId, entry);
    const idleIds = [...entries.keys()].filter((id) => entries.get(id).screenCount === 0);
    for (const id of idleIds.slice(0, -MAX_IDLE_CONVERSATIONS)) entries.delete(id);
    return entry;
  }

  /** Catches up, and holds the conversation until the returned function is called. */
  function openConversation(chatId) {
    const entry = getEntry(chatId);
    entry.screenCount += 1;
    entry.conversation.catchUp();
    return () => {
      entry.screenCount -= 1;
      if (entry.screenCount === 0) entry.conversation.showLatest();
    };
  }

  /** Loads a conversation that the user has not opened yet, so that it opens at once and offline. */
  function preloadConversation(chatId) {
    const isLoaded = entries.has(chatId);
    const { conversation } = getEntry(chatId);
    if (!isLoaded) conversation.catchUp();
  }

  function handleEvent(event) {
    if (isMessageEvent(event)) entries.get(event.data.chatId)?.conversation.handleEvent(event);
    if (event.type === 'chat.updated') entries.get(event.data.id)?.conversation.catchUp();
    if (event.type === 'ready') entries.forEach(({ conversation }) => conversation.catchUp());
  }

  return {
    getConversation: (chatId) => getEntry(chatId).conversation,
    openConversation,
    preloadConversation,
    handleEvent,
  };
}
