import { loadAllPages } from './allPages';
import { http } from './httpClient';

export const listAllFriends = (status) => loadAllPages((page) => http.get('/friends', { status, ...page }));
export const getFriend = (userId) => http.get(`/friends/${userId}`);
export const acceptFriend = (userId) => http.post(`/friends/${userId}/accept`);
export const removeFriend = (userId) => http.delete(`/friends/${userId}`);
export const issueQrCode = (nonce) => http.post('/me/qr', { nonce });
export const scanQrCode = (payload) => http.post('/friends/scan', { payload });
