import { getAttachmentKind } from '@daybench/rules/chats/attachmentKind';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { FieldError } from '../platform/errors.js';
import { createMessageStore } from './messageStore.js';

/** The optional parts of a message: an attachment, a reply, a forwarded original and mentions. */
export function createMessageDetailService({ database, services }) {
  const store = createMessageStore(database);

  function attachFile(user, message, { fileId, ...dimensions }) {
    const link = { recordType: 'message', recordId: message.id, fileIds: [fileId], fieldPath: 'attachment' };
    services.files.setAttachedFiles(user, link);
    const file = { ...services.files.viewFile(user, fileId), ...dimensions };
    const kind = getAttachmentKind(file);
    return {
      attachment: { ...file, kind },
      imageUrl: kind === 'image' ? `${API_PREFIX}/files/${fileId}` : null,
    };
  }

  /** `message` is already stored, so its own id must not count as an original. */
  function findOriginal(user, message, originalId) {
    const original = services.messages.findVisibleMessage(user, originalId);
    return original?.id === message.id ? undefined : original;
  }

  function copyOriginal(user, message, forwardedId) {
    const original = findOriginal(user, message, forwardedId);
    if (!original || original.deletedAt) throw new FieldError('forwardedId', 'messageUnavailable');
    const { body, attachment, imageUrl } = original;
    if (attachment) services.files.linkFiles('message', message.id, [attachment.id]);
    return { body, attachment, imageUrl, isForwarded: true };
  }

  function resolveReply(user, message, replyToId) {
    const original = findOriginal(user, message, replyToId);
    if (original?.chatId !== message.chatId) throw new FieldError('replyToId', 'messageUnavailable');
    return { replyToId: original.id };
  }

  /** Stores and returns the mentions of `message`. Someone who has left the chat since is dropped from them. */
  function setMentions(message, userIds) {
    const mentionIds = userIds.filter(
      (userId) => userId !== message.senderId && services.chatMembers.findMembership(message.chatId, userId),
    );
    store.replaceMentions(message, mentionIds);
    for (const userId of mentionIds) services.digests.scheduleDigest(userId);
    return mentionIds;
  }

  /** Checks the optional fields of `input`, and adds them to the newly inserted `message` and its row. */
  function assignDetails(user, message, { attachment, forwardedId, replyToId, mentionIds }) {
    if (!attachment && !forwardedId && !replyToId && !mentionIds?.length) return;
    if (forwardedId) Object.assign(message, copyOriginal(user, message, forwardedId));
    else if (attachment) Object.assign(message, attachFile(user, message, attachment));
    if (replyToId) Object.assign(message, resolveReply(user, message, replyToId));
    if (mentionIds?.length) message.mentionIds = setMentions(message, mentionIds);
    store.updateMessage(message);
  }

  return { assignDetails, setMentions };
}
