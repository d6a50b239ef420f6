import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { SPACING } from '../../theme/tokens';
import { LoadingState } from '../ui/LoadingState';

const INITIAL_ROW_COUNT = 12;
const MIN_VISIBLE_PX = 24;
const PREFETCH_SCREEN_COUNT = 1.5;

function getOffsetFromBottom(viewport, element) {
  return viewport.getBoundingClientRect().bottom - element.getBoundingClientRect().bottom;
}

/**
 * An inverted FlatList keeps stale row positions on the web once rows are added at its bottom. A reversed flex
 * column scrolls from the bottom natively, and needs no virtualisation, because `rows` is bounded.
 */
export function MessageScroller({ ref, rows, renderRow, onReachOlder, onReachNewer, onNewestVisibleRow }) {
  const viewportRef = useRef(null);
  const listRef = useRef(null);
  // The first screenful paints before the other rows are rendered.
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const pendingKeyRef = useRef(null);
  const anchorRef = useRef(null);

  // Holds the rows on screen in place when rows below them come or go. Browsers' own anchoring is off at the bottom.
  useLayoutEffect(() => {
    const anchor = anchorRef.current;
    const viewport = viewportRef.current;
    if (!anchor?.element.isConnected) return;
    const shift = getOffsetFromBottom(viewport, anchor.element) - anchor.offset;
    if (shift !== 0) viewport.scrollTop -= shift;
  }, [rows]);

  function scrollToRow(key) {
    const element = [...listRef.current.children].find((child) => child.dataset.key === key);
    element?.scrollIntoView({ block: 'center' });
    // A window shorter than the viewport fires no scroll event, which would otherwise set the anchor.
    anchorRef.current = element
      ? { element, offset: getOffsetFromBottom(viewportRef.current, element) }
      : null;
    pendingKeyRef.current = element ? null : key;
  }

  function scrollToLatest() {
    anchorRef.current = null;
    viewportRef.current.scrollTop = 0;
  }

  function reportViewport() {
    const viewport = viewportRef.current;
    if (rowLimit < rows.length) return;
    if (pendingKeyRef.current) scrollToRow(pendingKeyRef.current);
    const visibleBottom = viewport.getBoundingClientRect().bottom - MIN_VISIBLE_PX;
    const elements = [...listRef.current.children].reverse();
    const index = elements.findIndex((element) => element.getBoundingClientRect().top < visibleBottom);
    if (index < 0) return;
    onNewestVisibleRow(index);

    // scrollTop is 0 at the bottom and negative above it.
    const isFollowingLatest = !onReachNewer && -viewport.scrollTop < MIN_VISIBLE_PX;
    anchorRef.current = isFollowingLatest
      ? null
      : { element: elements[index], offset: getOffsetFromBottom(viewport, elements[index]) };
    const prefetchPx = viewport.clientHeight * PREFETCH_SCREEN_COUNT;
    if (-viewport.scrollTop < prefetchPx) onReachNewer?.();
    if (viewport.scrollHeight - viewport.clientHeight + viewport.scrollTop < prefetchPx) onReachOlder?.();
  }

  const reportLayout = useEffectEvent(reportViewport);

  // A new observer reports once after the next layout, and then whenever the viewport is resized.
  useEffect(() => {
    const observer = new ResizeObserver(() => viewportRef.current && reportLayout());
    observer.observe(viewportRef.current);
    return () => observer.disconnect();
  }, [rows, rowLimit]);

  useImperativeHandle(ref, () => ({ scrollToRow, scrollToLatest }));

  return (
    <div ref={viewportRef} data-testid="message-list" onScroll={reportViewport} style={styles.viewport}>
      <div ref={listRef} role="list" style={styles.list}>
        {rows
          .slice(0, rowLimit)
          .reverse()
          .map((row) => (
            <div key={row.key} data-key={row.key} role="listitem" style={styles.row}>
              {renderRow(row)}
            </div>
          ))}
      </div>
      {onReachOlder && <LoadingState />}
    </div>
  );
}

const styles = {
  viewport: {
    flex: '1 1 0',
    display: 'flex',
    flexDirection: 'column-reverse',
    overflow: 'hidden auto',
    overflowAnchor: 'none',
    contain: 'strict',
    willChange: 'scroll-position',
  },
  list: { paddingBlock: SPACING.sm },
  row: { contain: 'content' },
};
