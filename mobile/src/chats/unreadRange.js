/**
 * Returns `{ firstSequence, lastSequence, count }` of the messages that `userId` has not read, joined to `range` if
 * they follow it directly. Without unread messages, returns `range`, which may be null.
 */
export function updateUnreadRange(range, { chat, latestMessages }, userId) {
  const { readSequence } = chat.members.find((member) => member.userId === userId);
  const isCounted = ({ senderId, deletedAt }) => senderId !== userId && !deletedAt;
  const firstIndex = latestMessages.findIndex(
    (message) => message.sequence > readSequence && isCounted(message),
  );
  if (firstIndex < 0) return range;

  // When the oldest loaded message is unread, the unread ones start at the read cursor.
  const startSequence = firstIndex === 0 ? readSequence + 1 : latestMessages[firstIndex].sequence;
  const firstSequence = startSequence <= range?.lastSequence + 1 ? range.firstSequence : startSequence;
  const uncounted = latestMessages.filter(
    (message) => message.sequence >= firstSequence && !isCounted(message),
  );
  const { lastSequence } = chat;
  return { firstSequence, lastSequence, count: lastSequence - firstSequence + 1 - uncounted.length };
}

/** Returns the message above which the "new messages" line goes, if it is among `messages`. */
export function findFirstUnread(range, messages, userId) {
  if (!range || messages[0]?.sequence > range.firstSequence) return undefined;
  return messages.find(({ sequence, senderId }) => sequence >= range.firstSequence && senderId !== userId);
}
