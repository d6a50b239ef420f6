import * as SecureStore from 'expo-secure-store';

const KEY = 'daybench.credentials';
// A background task can then read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadCredentials() {
  return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
}

export function saveCredentials(credentials) {
  return SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);
}

export function deleteCredentials() {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
