import AsyncStorage from '@react-native-async-storage/async-storage';
import { onSessionEnd } from '../session/sessionLifecycle';
import { useSessionStore } from '../session/sessionStore';
import { getUserStorageKey } from '../session/userStorage';

// Browsers and Android allow about 5 MB in all, and the message queue must always have room.
const MAX_CACHED_CHARACTERS = 1_200_000;

// Resolves with a Map from storage key to length, least recently written first.
let sizeIndexPromise = null;
onSessionEnd(() => {
  sizeIndexPromise = null;
});

async function loadSizeIndex(prefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(entries.map(([key, text]) => [key, text?.length ?? 0]));
}

function evictOldestEntries(sizeIndex) {
  const evictedKeys = [];
  let totalSize = [...sizeIndex.values()].reduce((sum, size) => sum + size, 0);
  for (const [key, size] of sizeIndex) {
    if (totalSize <= MAX_CACHED_CHARACTERS) break;
    sizeIndex.delete(key);
    evictedKeys.push(key);
    totalSize -= size;
  }
  return evictedKeys;
}

export async function readCachedValue(name) {
  try {
    return JSON.parse(await AsyncStorage.getItem(getUserStorageKey(`cache/${name}`)));
  } catch {
    return null;
  }
}

/** Stores `value` unless the session of `token`, under which it was loaded, has ended. */
export async function writeCachedValue(name, value, token) {
  const isSameSession = () => token && token === useSessionStore.getState().token;
  try {
    if (!isSameSession()) return;
    sizeIndexPromise ??= loadSizeIndex(getUserStorageKey('cache/'));
    const sizeIndex = await sizeIndexPromise;
    if (!isSameSession()) return;
    const key = getUserStorageKey(`cache/${name}`);
    const text = JSON.stringify(value);
    sizeIndex.delete(key);
    sizeIndex.set(key, text.length);
    await AsyncStorage.setItem(key, text);
    const evictedKeys = evictOldestEntries(sizeIndex);
    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
  } catch {
    // Full storage loses only the offline copy. The loaded value is already on screen.
  }
}
