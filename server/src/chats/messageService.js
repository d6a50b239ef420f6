import { summarizeMessage } from '@daybench/rules/chats/messageSummary';
import { splitRecipients } from '@daybench/rules/chats/readStatus';
import { toIso } from '@daybench/rules/time';
import { ForbiddenError, NotFoundError } from '../platform/errors.js';
import { createMessageStore } from './messageStore.js';
import { createReadCursorStore } from './readCursorStore.js';

/** Sending and reading messages, and who may see one. */
export function createMessageService({ database, clock, realtime, services }) {
  const store = createMessageStore(database);
  const readCursors = createReadCursorStore(database);

  services.files.defineAccessRule('message', (user, messageId) =>
    Boolean(findVisibleMessage(user, messageId)),
  );

  function findVisibleMessage(user, messageId) {
    const message = store.findMessage(messageId);
    const membership = message && services.chatMembers.findMembership(message.chatId, user.id);
    return membership && message.sequence > membership.joinedSequence ? message : undefined;
  }

  function requireMessage(user, messageId) {
    const message = findVisibleMessage(user, messageId);
    if (!message) throw new NotFoundError();
    return message;
  }

  /** A reply quotes its original only for those who may see the original. */
  function addQuote(message, joinedSequence) {
    const original = message.replyToId && store.findMessage(message.replyToId);
    return original?.sequence > joinedSequence
      ? { ...message, replyTo: summarizeMessage(original) }
      : message;
  }

  /** Sets `readBy` and `unreadCount` on each of `messages`. */
  function assignReadStatus(chatId, messages) {
    const members = services.chatMembers.listReadCursors(chatId);
    for (const message of messages) {
      const { readers, nonReaders } = splitRecipients(message, members);
      message.readBy = readers.map((reader) => reader.userId);
      message.unreadCount = nonReaders.length;
    }
  }

  /** Completes stored `messages` of one chat for the member who will receive them. */
  function presentMessages({ chatId, joinedSequence }, messages, { readStatus = true } = {}) {
    if (readStatus) assignReadStatus(chatId, messages);
    return messages.map((message) => addQuote(message, joinedSequence));
  }

  function publishMessage(type, message, memberIds = services.chatMembers.listMemberIds(message.chatId)) {
    if (!message.replyToId) return realtime.publishEvent(memberIds, type, message);
    const reply = addQuote(message, 0);
    const earlierMemberIds = [];
    const laterMemberIds = [];
    for (const { userId, joinedSequence } of services.chatMembers.listReadCursors(message.chatId)) {
      (joinedSequence < reply.replyTo.sequence ? earlierMemberIds : laterMemberIds).push(userId);
    }
    realtime.publishEvent(earlierMemberIds, type, reply);
    realtime.publishEvent(laterMemberIds, type, message);
  }

  function sendMessage(user, requestedChatId, input) {
    const membership = services.chatMembers.requireMembership(user, requestedChatId);
    const { chatId, peerId, lastSequence } = membership;
    const { clientId, body } = input;
    // Inserted before the remaining checks, so that the retry of a stored message is never refused.
    const sentAt = toIso(clock.now());
    const message = store.insertMessage({
      chatId,
      sequence: lastSequence + 1,
      clientId,
      sender: user,
      body,
      sentAt,
    });
    if (!message)
      return presentMessages(membership, [store.getMessageByClientId(chatId, user.id, clientId)])[0];

    const memberIds = services.chatMembers.listMemberIds(chatId);
    if (!services.chatMembers.canSend(user, membership, memberIds)) throw new ForbiddenError('chatClosed');
    services.messageDetails.assignDetails(user, message, input);
    readCursors.skipOwnMessage(chatId, user.id);
    services.messageSearch.indexFullBatch(message.id);
    if (peerId) services.digests.scheduleDigest(peerId);
    message.readBy = [];
    message.unreadCount = memberIds.length - 1;
    publishMessage('message.new', message, memberIds);
    return addQuote(message, membership.joinedSequence);
  }

  /** Marks every message up to `messageId` as read. A read cursor never moves back. */
  function markRead(user, { chatId, messageId }) {
    const message = requireMessage(user, messageId);
    if (message.chatId !== chatId) throw new NotFoundError();
    const receipt = { chatId, messageId: message.id, sequence: message.sequence, userId: user.id };
    if (readCursors.advanceCursor(receipt)) {
      realtime.publishEvent(services.chatMembers.listMemberIds(chatId), 'message.read', receipt);
      // Only the reader's unread counts have changed, so only the reader's devices reload them.
      realtime.publishEvent([user.id], 'chat.read', { id: chatId });
    }
    return receipt;
  }

  return {
    findVisibleMessage,
    requireMessage,
    presentMessages,
    publishMessage,
    sendMessage,
    markRead,
  };
}
