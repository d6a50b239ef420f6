import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './sessionStore';

const ROOT_PREFIX = 'daybench/user/';

/**
 * Returns the AsyncStorage key of `name` for the signed-in user on the current server. Sign-out deletes all
 * such keys. When a session expires, names that start with 'queue/' are kept for that same user.
 */
export function getUserStorageKey(name, { serverUrl, user } = useSessionStore.getState()) {
  return `${ROOT_PREFIX}${encodeURIComponent(serverUrl)}/${user.id}/${name}`;
}

/** Deletes every user's stored values, except the queues of `keptOwner` (`{ serverUrl, user }`). */
export async function clearUserStorage(keptOwner) {
  const isKept = (key) => keptOwner && key.startsWith(getUserStorageKey('queue/', keptOwner));
  const keys = await AsyncStorage.getAllKeys();
  const deletedKeys = keys.filter((key) => key.startsWith(ROOT_PREFIX) && !isKept(key));
  if (deletedKeys.length > 0) await AsyncStorage.multiRemove(deletedKeys);
}
