import { useEffect, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { LoadingState } from '../ui/LoadingState';

// By viewport coverage, because a long message can be taller than the screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 3 };
const KEEP_POSITION = { minIndexForVisible: 0 };
const FOLLOW_LATEST = { ...KEEP_POSITION, autoscrollToTopThreshold: 80 };
const SCROLL_RETRY_DELAY_MS = 100;

/**
 * Shows `rows`, which are newest first, from the bottom up. `onReachOlder` and `onReachNewer` are set while there
 * is more to load. `onNewestVisibleRow(index)` reports the lowest row on screen.
 */
export function MessageScroller({ ref, rows, renderRow, onReachOlder, onReachNewer, onNewestVisibleRow }) {
  const listRef = useRef(null);
  const retryTimerRef = useRef(null);

  function scrollToRow(key) {
    const index = rows.findIndex((row) => row.key === key);
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  /** A row has no position until it has been rendered, so the list first moves towards it. */
  function approachRow({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => ref.current.scrollToRow(rows[index].key), SCROLL_RETRY_DELAY_MS);
  }

  function scrollToLatest() {
    // After the rows of the same update have been laid out.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  }

  useImperativeHandle(ref, () => ({ scrollToRow, scrollToLatest }));
  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={16}
      windowSize={11}
      maintainVisibleContentPosition={onReachNewer ? KEEP_POSITION : FOLLOW_LATEST}
      onEndReached={onReachOlder}
      onEndReachedThreshold={2}
      onStartReached={onReachNewer}
      onStartReachedThreshold={1}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [newest] }) => newest && onNewestVisibleRow(newest.index)}
      onScrollToIndexFailed={approachRow}
      ListFooterComponent={onReachOlder && <LoadingState />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
