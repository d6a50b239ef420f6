import { splitRecipients } from '@daybench/rules/chats/readStatus';
import { MINUTE_MS } from '@daybench/rules/time';
import { findFirstUnread } from './unreadRange';

const MAX_SERIES_GAP_MS = 5 * MINUTE_MS;

/** The same for a queued message and for its stored copy, so that its row stays mounted. */
export function getRowKey({ senderId, clientId }) {
  return `${senderId}/${clientId}`;
}

// Rows are rebuilt for each new message, and parsing every date again would be most of that work.
const timesByMessage = new WeakMap();

function getSentTime(message) {
  if (!timesByMessage.has(message)) {
    const date = new Date(message.sentAt);
    timesByMessage.set(message, { epochMs: date.getTime(), localDay: date.toDateString() });
  }
  return timesByMessage.get(message);
}

function getDelivery(message, chat) {
  if (!message.id) return { status: message.isFailed ? 'failed' : 'queued' };
  const { readers, nonReaders } = splitRecipients(message, chat.members);
  if (nonReaders.length > 0) return { status: 'unread', unreadCount: nonReaders.length };
  return { status: readers.length > 0 ? 'read' : 'sent' };
}

/** Returns the props of each row, newest first. All but `message` are primitives, so unchanged rows skip rendering. */
export function buildTimelineRows({ chat, messages, queuedEntries, userId, unread }) {
  const firstUnread = findFirstUnread(unread, messages, userId);
  const storedKeys = new Set(messages.map(getRowKey));
  const unsent = queuedEntries.filter(
    (entry) => entry.chatId === chat.id && !storedKeys.has(getRowKey(entry)),
  );

  function buildRow(message, index, allMessages) {
    const previous = allMessages[index - 1];
    const isOwn = message.senderId === userId;
    const startsDay = !previous || getSentTime(previous).localDay !== getSentTime(message).localDay;
    return {
      key: getRowKey(message),
      message,
      isOwn,
      isGroup: chat.kind === 'group',
      startsDay,
      startsUnread: message === firstUnread,
      startsSeries:
        startsDay ||
        previous.senderId !== message.senderId ||
        getSentTime(message).epochMs - getSentTime(previous).epochMs > MAX_SERIES_GAP_MS,
      ...(isOwn && !message.deletedAt && getDelivery(message, chat)),
    };
  }

  return [...messages, ...unsent].map(buildRow).reverse();
}
