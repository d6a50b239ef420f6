import { MAX_PAGE_SIZE } from '@daybench/rules/pageLimits';

/** Joins the items of every page, under the first page's other fields. `loadPage` takes `{ cursor, limit }`. */
export async function loadAllPages(loadPage) {
  const pages = [];
  do {
    pages.push(await loadPage({ cursor: pages.at(-1)?.next, limit: MAX_PAGE_SIZE }));
  } while (pages.at(-1).next);
  return { ...pages[0], items: pages.flatMap((page) => page.items), next: null };
}
