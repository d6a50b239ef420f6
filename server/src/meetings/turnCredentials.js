import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@daybench/rules/time';

const CREDENTIAL_LIFETIME_MS = HOUR_MS;

/** Returns RTCIceServer entries with credentials in the format of coturn's `use-auth-secret`. */
export function createIceServers({ turnUrl, turnSecret }, userId, now) {
  if (!turnUrl) return [];
  const username = `${Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return [{ urls: turnUrl.split(',').map((url) => url.trim()), username, credential }];
}
