import { toIso } from '@daybench/rules/time';
import { createRandomId } from '../api/randomId';
import { getNow } from '../session/serverClock';
import { useCurrentUser } from '../session/sessionStore';
import { useMessenger } from './useMessenger';

/** Returns `sendMessage(chatId, content)`, which queues a message that the conversation shows at once. */
export function useSendMessage() {
  const { queue } = useMessenger();
  const senderId = useCurrentUser().id;
  return (chatId, content) =>
    queue.enqueueMessage({
      chatId,
      clientId: createRandomId(),
      senderId,
      sentAt: toIso(getNow()),
      body: '',
      ...content,
    });
}
