import { useEffect } from 'react';
import { create } from 'zustand';
import { LoadingState } from '../src/components/ui/LoadingState';
import { MessageScreen } from '../src/components/ui/MessageScreen';
import { i18n } from '../src/i18n/i18n';

const RETRY_DELAY_MS = 2000;

function runAfterFirstPaint(callback) {
  new PerformanceObserver((entries) => {
    if (entries.getEntriesByName('first-contentful-paint').length > 0) callback();
  }).observe({ type: 'paint', buffered: true });
}

/**
 * Returns a `require.context` of `routeNames`. Those outside `entryRoutes` come from `importAllRoutes()`, which
 * runs straight after the first paint, so that every screen also opens offline. They have a default export only.
 */
export function createSplitRouteContext({ routeNames, entryRoutes, importAllRoutes }) {
  const useChunkStore = create(() => ({ allRoutes: null, hasFailed: false }));
  let isRequested = false;

  function loadChunk() {
    importAllRoutes().then(
      (allRoutes) => useChunkStore.setState({ allRoutes }),
      () => {
        useChunkStore.setState({ hasFailed: true });
        setTimeout(loadChunk, RETRY_DELAY_MS);
      },
    );
  }

  function requestChunk() {
    if (!isRequested) loadChunk();
    isRequested = true;
  }

  function createDeferredRoute(name) {
    return function DeferredRoute(props) {
      const { allRoutes, hasFailed } = useChunkStore();
      useEffect(requestChunk, []);
      if (allRoutes) {
        const Route = allRoutes(name).default;
        return <Route {...props} />;
      }
      if (!hasFailed) return <LoadingState />;
      return (
        <MessageScreen
          title={i18n.t('common.loading')}
          icon="cloud-off-outline"
          message={i18n.t('common.serverUnreachable')}
        />
      );
    };
  }

  function requireRoute(name) {
    return entryRoutes.keys().includes(name) ? entryRoutes(name) : { default: createDeferredRoute(name) };
  }

  runAfterFirstPaint(requestChunk);
  return Object.assign(requireRoute, { keys: () => routeNames });
}
