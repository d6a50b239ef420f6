import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

/** Returns a UUID. expo-crypto's own `randomUUID` is missing in browsers over plain HTTP. */
export function createRandomId() {
  return createUuidV4({ random: getRandomBytes(16) });
}
