import { MAX_PAGE_SIZE } from '@daybench/rules/commonSchemas';

/** Joins every page of a list whose size the server limits. `loadPage` takes `{ cursor, limit }`. */
export async function loadAllPages(loadPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await loadPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return { items, next: null };
}
