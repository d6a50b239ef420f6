import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../data/usePullToRefresh';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { ListCell } from './ListCell';
import { LoadError } from './LoadError';
import { LoadingState } from './LoadingState';
import { useSideMarginStyles } from './sideMargins';

const DRAW_DISTANCE = Platform.select({ web: 500, default: 250 });
// In a browser, each update of FlashList costs more than a row, so rows are recycled a few at a time.
const SCROLL_EVENT_INTERVAL_MS = Platform.select({ web: 100, default: 16 });
// A phone's keyboard would hide the last rows. In a browser, scrolling must leave the search field focused.
const KEYBOARD_DISMISS_MODE = Platform.select({ web: 'none', default: 'on-drag' });
// By default FlashList fills its first screen two rows at a time, with a layout after each pair.
const SINGLE_BATCH = { initialDrawBatchSize: 20 };

const getItemId = (item) => item.id;
// FlashList wraps this in Animated. Its default is an Animated view already, and both render for each new row.
const renderScrollView = (props) => <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...props} />;

/**
 * The items of a useResource as rows of one card, with paging, pull to refresh, and the loading, empty,
 * offline and error states. `empty` holds the props of EmptyState. `items` overrides the resource's own.
 */
export function ResourceList({
  resource,
  items = resource.items,
  renderItem,
  getKey = getItemId,
  empty,
  header,
}) {
  const styles = useStyles();
  const marginStyles = useSideMarginStyles();
  const refreshProps = usePullToRefresh(resource.reload);
  // The rows on screen paint before those beyond its edge are rendered.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const lastIndex = items.length - 1;

  // FlashList renders every row again when this function changes.
  const renderCell = useCallback(
    ({ item, index }) => (
      <View style={[styles.cell, index === 0 && styles.firstCell, index === lastIndex && styles.lastCell]}>
        {renderItem(item, index)}
      </View>
    ),
    [renderItem, lastIndex, styles],
  );

  return (
    <View style={styles.container}>
      <LoadError resource={resource} style={styles.error} />
      <FlashList
        data={items}
        renderItem={renderCell}
        drawDistance={drawDistance}
        overrideProps={SINGLE_BATCH}
        renderScrollComponent={renderScrollView}
        keyExtractor={getKey}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={resource.data ? <EmptyState {...empty} /> : null}
        ListFooterComponent={
          resource.isLoading || (resource.hasMore && !resource.error) ? <LoadingState /> : null
        }
        onEndReached={resource.loadMore}
        onEndReachedThreshold={1}
        // By default FlashList keeps the old first row in view, which would hide rows added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        style={marginStyles.scroller}
        contentContainerStyle={marginStyles.content}
        {...refreshProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  error: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
