import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError } from '../platform/errors.js';
import { createChatStore } from './chatStore.js';
import { createMessageStore } from './messageStore.js';
import { createReadCursorStore } from './readCursorStore.js';

/** Changes to a sent message. Each takes the chat's next revision, by which a catch-up finds it. */
export function createMessageEditService({ database, clock, services }) {
  const store = createMessageStore(database);
  const chatStore = createChatStore(database);
  const readCursors = createReadCursorStore(database);

  function requireUndeletedMessage(user, messageId) {
    const message = services.messages.requireMessage(user, messageId);
    if (message.deletedAt) throw new ConflictError('messageUnavailable');
    return message;
  }

  function requireOwnMessage(user, messageId) {
    const message = requireUndeletedMessage(user, messageId);
    if (message.senderId !== user.id) throw new ForbiddenError();
    return message;
  }

  function assertChatOpen(user, { chatId }) {
    const { canSend, listMemberIds, requireMembership } = services.chatMembers;
    if (!canSend(user, requireMembership(user, chatId), listMemberIds(chatId)))
      throw new ForbiddenError('chatClosed');
  }

  function saveRevision(user, changedMessage) {
    const message = { ...changedMessage, revision: chatStore.incrementRevision(changedMessage.chatId) };
    store.updateMessage(message);
    const membership = services.chatMembers.requireMembership(user, message.chatId);
    const [presentedMessage] = services.messages.presentMessages(membership, [message]);
    services.messages.publishMessage('message.updated', message);
    return presentedMessage;
  }

  function editMessage(user, messageId, { body, mentionIds }) {
    const message = requireOwnMessage(user, messageId);
    if (message.isForwarded) throw new ForbiddenError();
    assertChatOpen(user, message);
    if (mentionIds) message.mentionIds = services.messageDetails.setMentions(message, mentionIds);
    const editedMessage = saveRevision(user, { ...message, body, editedAt: toIso(clock.now()) });
    services.messageSearch.reindexMessage(message.id);
    return editedMessage;
  }

  /** The row stays without its content, so that the chat's sequence has no gap. */
  function deleteMessage(user, messageId) {
    const message = requireOwnMessage(user, messageId);
    const { attachment, replyToId, mentionIds, isForwarded, reactions, editedAt, ...requiredFields } =
      message;
    if (attachment) services.files.linkFiles('message', message.id, []);
    store.replaceMentions(message, []);
    readCursors.skipDeletedMessage(message);
    const deletedAt = toIso(clock.now());
    const deletedMessage = saveRevision(user, { ...requiredFields, body: '', imageUrl: null, deletedAt });
    services.messageSearch.reindexMessage(message.id);
    return deletedMessage;
  }

  function setReaction(user, messageId, { emoji, isSet }) {
    const message = requireUndeletedMessage(user, messageId);
    assertChatOpen(user, message);
    const otherIds = message.reactions?.[emoji]?.filter((userId) => userId !== user.id) ?? [];
    const reactions = { ...message.reactions, [emoji]: isSet ? [...otherIds, user.id] : otherIds };
    if (reactions[emoji].length === 0) delete reactions[emoji];
    return saveRevision(user, { ...message, reactions });
  }

  return { editMessage, deleteMessage, setReaction };
}
