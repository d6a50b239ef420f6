import { http } from './httpClient';

export const listChats = (query) => http.get('/chats', query);
export const getUnreadMessageCount = (enterpriseId) => http.get('/chats/unread-count', { enterpriseId });
export const getChat = (chatId) => http.get(`/chats/${chatId}`);
export const createChat = (input) => http.post('/chats', input);
/** `enterpriseId` is null for a friend. */
export const openDirectChat = ({ enterpriseId, userId }) =>
  createChat({ kind: 'direct', enterpriseId, memberIds: [userId] });
export const renameGroup = (chatId, input) => http.patch(`/chats/${chatId}`, input);
export const updateChatSettings = (chatId, changes) => http.patch(`/chats/${chatId}/settings`, changes);
export const addGroupMembers = (chatId, memberIds) => http.post(`/chats/${chatId}/members`, { memberIds });
export const removeGroupMember = (chatId, userId) => http.delete(`/chats/${chatId}/members/${userId}`);
export const leaveGroup = (chatId) => http.post(`/chats/${chatId}/leave`);
