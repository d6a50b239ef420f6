import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../api/httpClient';
import { useDeviceStore } from '../device/deviceStore';
import { showErrorToast } from '../feedback/toasts';
import { onSessionEnd } from '../session/sessionLifecycle';

let hasReportedOffline = false;

useDeviceStore.subscribe(({ isOnline }) => {
  if (isOnline) hasReportedOffline = false;
});

/** Every screen says that the device is offline, so one toast is enough until it is online again. */
function reportLoadError(error) {
  if (isRefusal(error) || hasReportedOffline) return;
  hasReportedOffline = !useDeviceStore.getState().isOnline;
  showErrorToast(error.message);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportLoadError }),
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
