import { http } from './httpClient';

const getListPath = (enterpriseId) => `/enterprises/${enterpriseId}/help-chats`;

export const listHelpArticles = (query) => http.get('/help-articles', query);
export const listOwnHelpChats = (enterpriseId, query) => http.get(getListPath(enterpriseId), query);
export const getLatestHelpChat = (enterpriseId) => http.get(`${getListPath(enterpriseId)}/latest`);
export const openHelpChat = (enterpriseId) => http.post(getListPath(enterpriseId));
export const listDeskHelpChats = (query) => http.get('/provider/help-chats', query);
export const getHelpChat = (chatId) => http.get(`/help-chats/${chatId}`);
export const sendHelpChatAction = (chatId, action, input) =>
  http.post(`/help-chats/${chatId}/${action}`, input);
