import { MAX_PAGE_SIZE } from '@daybench/rules/commonSchemas';
import { http } from './httpClient';

/** Loads every page, because the device sorts by distance and keeps its position to itself. */
export async function listAllStations() {
  const items = [];
  let cursor;
  do {
    const page = await http.get('/stations', { limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return { items, next: null };
}
