const MAX_NAME_BYTES = 255;
// expo-file-system leaves [ ] | and ^ unescaped in a file's URI, which Android's URI parser then refuses.
const UNUSABLE_CHARACTERS = /[/\\[\]|^]|^\.+$/g;

/** Returns a name that a phone can store. An overlong one keeps its end, which holds the extension. */
export function toLocalFileName(name) {
  const characters = [...name.replace(UNUSABLE_CHARACTERS, '_')];
  while (new TextEncoder().encode(characters.join('')).length > MAX_NAME_BYTES) characters.shift();
  return characters.join('');
}
