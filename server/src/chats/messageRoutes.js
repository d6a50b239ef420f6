import { scopedSearchQuerySchema } from '@daybench/rules/chats/chatSchemas';
import {
  changesQuerySchema,
  historyQuerySchema,
  messageCreateSchema,
  messageEditSchema,
  reactionSchema,
  readFrameSchema,
  sendFrameSchema,
} from '@daybench/rules/chats/messageSchemas';

export function registerMessageRoutes(api, { messages, messageEdits, messageHistory, messageSearch }) {
  api.get('/chats/:chatId/messages', { query: historyQuerySchema }, ({ user, params, query }) =>
    query.q
      ? messageSearch.searchChat(user, params.chatId, query)
      : messageHistory.listMessages(user, params.chatId, query),
  );
  api.post('/chats/:chatId/messages', { body: messageCreateSchema, status: 201 }, ({ user, params, body }) =>
    messages.sendMessage(user, params.chatId, body),
  );
  api.get('/chats/:chatId/changes', { query: changesQuerySchema }, ({ user, params, query }) =>
    messageHistory.listChanges(user, params.chatId, query),
  );
  api.get('/messages', { query: scopedSearchQuerySchema }, ({ user, query }) =>
    messageSearch.searchAllChats(user, query),
  );
  api.patch('/messages/:messageId', { body: messageEditSchema }, ({ user, params, body }) =>
    messageEdits.editMessage(user, params.messageId, body),
  );
  api.delete('/messages/:messageId', {}, ({ user, params }) =>
    messageEdits.deleteMessage(user, params.messageId),
  );
  api.put('/messages/:messageId/reaction', { body: reactionSchema }, ({ user, params, body }) =>
    messageEdits.setReaction(user, params.messageId, body),
  );
}

export function registerMessageFrames({ realtime, services: { messages, quota }, write }) {
  const sendMessage = ({ user, data }) =>
    write(() => quota.runWithGrowthLimit(user.id, () => messages.sendMessage(user, data.chatId, data)));
  const markRead = ({ user, data }) => write(() => messages.markRead(user, data));
  // No job decides whether a message may be sent or read, so chat does not wait for a burst of reminders.
  realtime.defineFrame('message.send', sendFrameSchema, sendMessage, { ignoresDueJobs: true });
  realtime.defineFrame('message.read', readFrameSchema, markRead, { ignoresDueJobs: true });
}
