import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { onSessionEnd } from '../session/sessionLifecycle';
import { getUserStorageKey } from '../session/userStorage';
import { loadPrefixedValues } from './prefixedStorage';

// Under 'queue/', so that a draft survives an expired session like any other unsent text.
const getPrefix = () => getUserStorageKey('queue/drafts/');

/** Maps a draft's id to its text. The id is a chat's own, or a path such as 'tasks/ID'. */
const useDraftStore = create(() => ({}));

onSessionEnd(() => useDraftStore.setState({}, true));

export async function restoreDrafts() {
  const storedDrafts = Object.fromEntries(await loadPrefixedValues(getPrefix()));
  useDraftStore.setState((drafts) => ({ ...storedDrafts, ...drafts }));
}

export function saveDraft(draftId, text) {
  useDraftStore.setState({ [draftId]: text });
  const key = getPrefix() + draftId;
  // With full storage, the draft lasts until the app closes.
  (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(() => {});
}

export function useDraft(draftId) {
  return useDraftStore((drafts) => drafts[draftId] ?? '');
}

/** Removes `sentText` from the draft, and keeps what was typed while it was on its way. */
export function removeSentText(draftId, sentText) {
  const text = useDraftStore.getState()[draftId];
  if (text?.startsWith(sentText)) saveDraft(draftId, text.slice(sentText.length));
}
