import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { onSessionEnd } from '../session/sessionLifecycle';
import { getUserStorageKey } from '../session/userStorage';
import { loadPrefixedValues } from './prefixedStorage';

// Under 'queue/', so that a draft survives an expired session like any other unsent text.
const getPrefix = () => getUserStorageKey('queue/drafts/');

/** Maps a chat id to the text typed in it. */
const useDraftStore = create(() => ({}));

onSessionEnd(() => useDraftStore.setState({}, true));

export async function restoreDrafts() {
  const storedDrafts = Object.fromEntries(await loadPrefixedValues(getPrefix()));
  useDraftStore.setState((drafts) => ({ ...storedDrafts, ...drafts }));
}

export function saveDraft(chatId, text) {
  useDraftStore.setState({ [chatId]: text });
  const key = getPrefix() + chatId;
  // With full storage, the draft lasts until the app closes.
  (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(() => {});
}

export function useDraft(chatId) {
  return useDraftStore((drafts) => drafts[chatId] ?? '');
}
