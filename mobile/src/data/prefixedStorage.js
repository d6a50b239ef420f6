import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves with `[name, text]` for each stored key of the form `prefix + name`. */
export async function loadPrefixedValues(prefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.map(([key, text]) => [key.slice(prefix.length), text]);
}
