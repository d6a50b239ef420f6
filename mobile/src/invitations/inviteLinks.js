import { createURL, parse as parseURL } from 'expo-linking';
import { Platform } from 'react-native';

const APP_SCHEME = 'daybench';
const INVITE_LINK_PATTERN = /^(https?|daybench|exp):\/\/([^?#]*\/)?join\?/;

/** Returns the invite link that opens in a `browser`, and the one that opens the phone `app`. */
export function buildInviteLinks(serverUrl, inviteCode) {
  const queryParams = { server: serverUrl, code: inviteCode };
  const query = new URLSearchParams(queryParams);
  // createURL gives the link to the build that is running.
  const ownLink = createURL('join', { queryParams });
  return Platform.OS === 'web'
    ? { browser: ownLink, app: `${APP_SCHEME}://join?${query}` }
    : { browser: `${serverUrl}/join?${query}`, app: ownLink };
}

/** Returns the `{ server, code }` of either kind of invite link, or null for any other text. */
export function parseInviteLink(text) {
  if (!INVITE_LINK_PATTERN.test(text)) return null;
  const { server, code } = parseURL(text).queryParams;
  return server && code ? { server, code } : null;
}
