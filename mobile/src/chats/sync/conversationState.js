import { summarizeMessage } from '@daybench/rules/chats/messageSummary';

const MAX_WINDOW_SIZE = 200;
const RETAINED_MESSAGE_COUNT = 50;

/**
 * What the app holds of one chat. Both arrays are ordered by sequence and have at most MAX_WINDOW_SIZE items.
 *
 * - `latestMessages` always ends with the newest known message.
 * - `olderWindow` replaces it on screen while the user is further back, and is null otherwise.
 * - `cursor` is where the next catch-up starts. Only a finished catch-up moves it.
 */
export const EMPTY_CONVERSATION = {
  chat: null,
  cursor: null,
  latestMessages: [],
  olderWindow: null,
  error: null,
};

export function selectMessages({ olderWindow, latestMessages }) {
  return olderWindow ?? latestMessages;
}

export function hasOlderMessages(state) {
  return selectMessages(state)[0]?.sequence > state.chat?.joinedSequence + 1;
}

/** Of two copies of one message, the higher revision is kept. */
function mergeMessages(messages, incomingMessages) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    const current = messagesById.get(message.id);
    if (!current || current.revision < message.revision) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

function appendMessages(messages, incomingMessages) {
  return mergeMessages(messages, incomingMessages).slice(-MAX_WINDOW_SIZE);
}

/** Replaces older copies of `revised`, and updates the replies that quote it. */
function applyRevision(state, revised) {
  function reviseMessage(message) {
    if (message.id === revised.id && message.revision < revised.revision) return revised;
    return message.replyTo?.id === revised.id ? { ...message, replyTo: summarizeMessage(revised) } : message;
  }
  return {
    ...state,
    latestMessages: state.latestMessages.map(reviseMessage),
    olderWindow: state.olderWindow?.map(reviseMessage) ?? null,
  };
}

function applyNewMessage(state, message) {
  // The late ack of a retried message may belong before the window.
  if (message.sequence < state.latestMessages[0]?.sequence) return state;
  return {
    ...state,
    chat: { ...state.chat, lastSequence: Math.max(state.chat.lastSequence, message.sequence) },
    latestMessages: appendMessages(state.latestMessages, [message]),
  };
}

function applyReceipt(state, { userId, sequence }) {
  const members = state.chat.members.map((member) =>
    member.userId === userId && member.readSequence < sequence
      ? { ...member, readSequence: sequence }
      : member,
  );
  return { ...state, chat: { ...state.chat, members } };
}

const EVENT_REDUCERS = {
  'message.new': applyNewMessage,
  'message.updated': applyRevision,
  'message.read': applyReceipt,
};

export function isMessageEvent({ type }) {
  return type in EVENT_REDUCERS;
}

/** Applying an event twice gives the same state as applying it once. */
export function applyEvent(state, { type, data }) {
  return state.chat ? EVENT_REDUCERS[type](state, data) : state;
}

export function applyCatchUp(state, { chat, items, isReset }) {
  const base = isReset
    ? EMPTY_CONVERSATION
    : items.filter(({ revision }) => revision > 0).reduce(applyRevision, state);
  const newMessages = items.filter(({ sequence }) => isReset || sequence > state.cursor.afterSequence);
  return {
    chat,
    cursor: { afterSequence: chat.lastSequence, afterRevision: chat.revision },
    // Someone who was removed and added again no longer sees the earlier messages.
    latestMessages: appendMessages(base.latestMessages, newMessages).filter(
      ({ sequence }) => sequence > chat.joinedSequence,
    ),
    olderWindow: base.olderWindow,
    error: null,
  };
}

/** Shows the contiguous `messages`, as the latest ones if they reach that far. */
function showWindow(state, messages) {
  const isLatest = messages.length === 0 || messages.at(-1).sequence >= state.chat.lastSequence;
  return isLatest
    ? {
        ...state,
        error: null,
        olderWindow: null,
        latestMessages: appendMessages(state.latestMessages, messages),
      }
    : { ...state, error: null, olderWindow: messages };
}

// A page is newest first. One that no longer adjoins the window is dropped, because the user has moved since.

export function applyOlderPage(state, { items }) {
  const messages = selectMessages(state);
  if (items[0]?.sequence !== messages[0]?.sequence - 1) return state;
  return showWindow(state, mergeMessages(messages, items).slice(0, MAX_WINDOW_SIZE));
}

export function applyNewerPage(state, { items }) {
  const nextSequence = state.olderWindow?.at(-1).sequence + 1;
  if (!items.some(({ sequence }) => sequence === nextSequence)) return state;
  return showWindow(state, appendMessages(state.olderWindow, items));
}

export function applyTargetPage(state, { items }) {
  return state.chat ? showWindow(state, mergeMessages([], items)) : state;
}

/** Keeps only what is needed to open the conversation again. */
export function shrinkToLatest({ chat, cursor, latestMessages }) {
  return { chat, cursor, latestMessages: latestMessages.slice(-RETAINED_MESSAGE_COUNT), olderWindow: null };
}
