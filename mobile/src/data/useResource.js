import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSessionStore } from '../session/sessionStore';
import { readCachedValue, writeCachedValue } from './offlineCache';
import { queryClient } from './queryClient';

function useOfflinePages(cacheName, isNeeded) {
  const [entry, setEntry] = useState(null);
  useEffect(() => {
    if (isNeeded)
      readCachedValue(cacheName).then((value) => value && setEntry({ cacheName, pages: [value] }));
  }, [cacheName, isNeeded]);
  return entry?.cacheName === cacheName ? entry.pages : undefined;
}

/**
 * Loads server data, pages it, keeps its first page for offline use, and reloads it on socket events.
 *
 * - `key`: an array that identifies the data within the selected enterprise.
 * - `load({ cursor })`: resolves with a record, read as `data`, or with `{ items, next }`, read as `items`.
 * - `refreshOn`: the socket event types after which the data is stale.
 * - `isEnabled`: false defers loading.
 * - `isTransient`: for search results, which are not stored and stay on screen until the next ones arrive.
 * - `needsFreshData`: for a form's initial values. Cached data is used only once loading has failed.
 */
export function useResource({
  key,
  load,
  refreshOn = [],
  isEnabled = true,
  isTransient = false,
  needsFreshData = false,
}) {
  const enterpriseId = useSessionStore((state) => state.enterpriseId);
  const queryKey = [enterpriseId, ...key];
  const cacheName = JSON.stringify(queryKey);

  async function loadPage({ pageParam: cursor }) {
    const { token } = useSessionStore.getState();
    const page = await load({ cursor });
    if (!cursor && !isTransient) writeCachedValue(cacheName, page, token);
    return page;
  }

  const query = useInfiniteQuery(
    {
      queryKey,
      queryFn: loadPage,
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      enabled: isEnabled,
      placeholderData: isTransient ? keepPreviousData : undefined,
      meta: { refreshOn },
    },
    queryClient,
  );
  const offlinePages = useOfflinePages(cacheName, isEnabled && !isTransient && !query.data);
  // What the user may no longer see must not linger from a cache.
  const isAccessLost = query.error?.status === 403 || query.error?.status === 404;
  const isAwaitingFreshData = needsFreshData && !query.isFetchedAfterMount;
  const pages = isAccessLost || isAwaitingFreshData ? undefined : (query.data?.pages ?? offlinePages);
  const items = useMemo(() => pages?.flatMap((page) => page.items ?? []) ?? [], [pages]);

  async function loadMore() {
    if (!query.hasNextPage || query.isError) return;
    const result = await query.fetchNextPage({ cancelRefetch: false });
    // During a reload, fetchNextPage only waits for that reload, and a list reports its end only once.
    if (result.hasNextPage && !result.isError && result.data.pages.length === query.data.pages.length)
      query.fetchNextPage({ cancelRefetch: false });
  }

  /** Shows a record that an action has just answered with. */
  async function setData(record) {
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, { pages: [record], pageParams: [null] });
  }

  return {
    data: pages?.[0],
    items,
    error: query.error,
    isLoading: isEnabled && !pages && !query.error,
    hasMore: query.hasNextPage,
    reload: () => query.refetch(),
    loadMore,
    setData,
  };
}
