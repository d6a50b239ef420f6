import { MAX_PAGE_SIZE } from '@daybench/rules/commonSchemas';
import { http } from './httpClient';

/** Loads every page. The server limits the number of friends. */
export async function listAllFriends(status) {
  const items = [];
  let cursor = null;
  do {
    const page = await http.get('/friends', { status, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return { items, next: null };
}

export const getFriend = (userId) => http.get(`/friends/${userId}`);
export const acceptFriend = (userId) => http.post(`/friends/${userId}/accept`);
export const removeFriend = (userId) => http.delete(`/friends/${userId}`);
export const issueQrCode = (nonce) => http.post('/me/qr', { nonce });
export const scanQrCode = (payload) => http.post('/friends/scan', { payload });
