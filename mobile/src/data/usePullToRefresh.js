import { useState } from 'react';

/** Returns the props of a RefreshControl, which spins for a pull only and not for background reloads. */
export function usePullToRefresh(reload) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await reload();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
