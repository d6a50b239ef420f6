import { createConversationRegistry } from './conversationRegistry';
import { createSendQueue } from './sendQueue';

/**
 * One user's conversations and send queue on one device. Everything that touches the platform is passed in.
 *
 * - `api` has `listChatChanges`, `listMessages` and `uploadFile`.
 * - `cache` has `read(name)` and `write(name, value)`.
 * - `queueOptions` go to createSendQueue.
 */
export function createMessenger({ userId, realtime, api, cache, ...queueOptions }) {
  const conversations = createConversationRegistry({ userId, realtime, api, cache });
  const queue = createSendQueue({ sendEntry, ...queueOptions });

  const unsubscribe = realtime.subscribe((event) => {
    conversations.handleEvent(event);
    if (event.type === 'ready') queue.resumeAllChats();
  });

  async function uploadAttachment(localFile) {
    const { width, height, durationMs } = localFile;
    return { fileId: (await api.uploadFile(localFile)).id, width, height, durationMs };
  }

  async function sendEntry({ chatId, clientId, body, localFile, replyTo, forwardedId, mentionIds }) {
    const attachment = localFile && (await uploadAttachment(localFile));
    // The user can delete the message while its file uploads.
    if (!queue.hasEntry(clientId)) return;
    const frame = { chatId, clientId, body, attachment, replyToId: replyTo?.id, forwardedId, mentionIds };
    const message = await realtime.send('message.send', frame);
    // The server announces a message only once, so a retry learns of it from the ack alone.
    conversations.handleEvent({ type: 'message.new', data: message });
  }

  function stopMessenger() {
    unsubscribe();
    return queue.stopQueue();
  }

  return { conversations, queue, stopMessenger };
}
