import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../api/httpClient';
import { showErrorToast } from '../feedback/toasts';
import { onSessionEnd } from '../session/sessionLifecycle';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => {
      if (!isRefusal(error)) showErrorToast(error.message);
    },
  }),
  // A load fails visibly instead of waiting for the network, and useServerConnection decides when to reload.
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});

onSessionEnd(() => queryClient.clear());

const pendingPredicates = [];
let isRefreshing = false;

/** Runs one round at a time, so that a burst of events causes few calls. */
async function refreshMatching(predicate) {
  pendingPredicates.push(predicate);
  if (isRefreshing) return;
  isRefreshing = true;
  while (pendingPredicates.length > 0) {
    const predicates = pendingPredicates.splice(0);
    const filters = { predicate: (query) => predicates.some((isMatch) => isMatch(query)) };
    // A load in flight may predate the change, so it is awaited and then repeated.
    await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filters);
  }
  isRefreshing = false;
}

export function refreshAllResources() {
  refreshMatching(() => true);
}

export function refreshResourcesOnEvent(eventType) {
  refreshMatching((query) => query.meta?.refreshOn.includes(eventType));
}
