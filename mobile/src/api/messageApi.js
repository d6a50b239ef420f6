import { http } from './httpClient';

export const listChatChanges = (chatId, cursor) => http.get(`/chats/${chatId}/changes`, cursor);
// The app derives read status from the members' read cursors, which it keeps live.
export const listMessages = (chatId, query) =>
  http.get(`/chats/${chatId}/messages`, { ...query, readStatus: false });
export const searchMessages = (query) => http.get('/messages', query);
export const editMessage = (messageId, input) => http.patch(`/messages/${messageId}`, input);
export const deleteMessage = (messageId) => http.delete(`/messages/${messageId}`);
export const setReaction = ({ messageId, ...input }) => http.put(`/messages/${messageId}/reaction`, input);
