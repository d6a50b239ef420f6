import {
  chatCreateSchema,
  chatMembersSchema,
  chatQuerySchema,
  chatRenameSchema,
  chatScopeSchema,
  chatSettingsSchema,
} from '@daybench/rules/chats/chatSchemas';

export function registerChatRoutes(api, { chats, chatGroups, chatList }) {
  api.get('/chats', { query: chatQuerySchema }, ({ user, query }) => chatList.listChatsAsJson(user, query));
  api.post('/chats', { body: chatCreateSchema, status: 201 }, ({ user, body }) =>
    chats.createChat(user, body),
  );
  api.get('/chats/unread-count', { query: chatScopeSchema }, ({ user, query }) =>
    chatList.getUnreadCount(user, query),
  );
  api.get('/chats/:chatId', {}, ({ user, params }) => chats.viewChat(user, params.chatId));
  api.patch('/chats/:chatId', { body: chatRenameSchema }, ({ user, params, body }) =>
    chatGroups.renameGroup(user, params.chatId, body.title),
  );
  api.patch('/chats/:chatId/settings', { body: chatSettingsSchema }, ({ user, params, body }) =>
    chats.updateSettings(user, params.chatId, body),
  );
  api.post('/chats/:chatId/members', { body: chatMembersSchema }, ({ user, params, body }) =>
    chatGroups.addMembers(user, params.chatId, body.memberIds),
  );
  api.delete('/chats/:chatId/members/:userId', {}, ({ user, params }) =>
    chatGroups.removeMember(user, params.chatId, params.userId),
  );
  api.post('/chats/:chatId/leave', {}, ({ user, params }) => chatGroups.leaveGroup(user, params.chatId));
}
