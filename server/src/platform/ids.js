import { v7 as createUuidV7 } from 'uuid';

/** UUIDv7 values sort in creation order, so `ORDER BY id` pages by age and inserts append to the index. */
export function createId() {
  return createUuidV7();
}
