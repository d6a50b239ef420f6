import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

const INVITE_LINK_PATTERN = /^(?:https?|daybench):\/\/(?:[^?#]*\/)?join\?([^#]*)/;

/** Returns the invite link that opens in a `browser`, and the one that opens the phone `app`. */
export function buildInviteLinks(serverUrl, inviteCode) {
  const query = new URLSearchParams({ server: serverUrl, code: inviteCode });
  // The link to the running build. On the web, createURL would encode its own `queryParams` twice.
  const ownLink = `${createURL('join')}?${query}`;
  return Platform.OS === 'web'
    ? { browser: ownLink, app: `daybench://join?${query}` }
    : { browser: `${serverUrl}/join?${query}`, app: ownLink };
}

/** Returns the `{ server, code }` of either kind of invite link, or null for any other text. */
export function parseInviteLink(text) {
  const query = new URLSearchParams(text.match(INVITE_LINK_PATTERN)?.[1]);
  const params = { server: query.get('server'), code: query.get('code') };
  return params.server && params.code ? params : null;
}
