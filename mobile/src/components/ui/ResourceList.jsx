import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { usePullToRefresh } from '../../data/usePullToRefresh';
import { RADIUS, SPACING } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { ListCell } from './ListCell';
import { LoadError } from './LoadError';
import { LoadingState } from './LoadingState';

const DRAW_DISTANCE = Platform.select({ web: 500, default: 250 });

const getItemId = (item) => item.id;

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
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(resource.reload);
  // The rows on screen paint before those beyond its edge are rendered.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  function renderCell({ item, index }) {
    const cornerStyles = [index === 0 && styles.firstCell, index === items.length - 1 && styles.lastCell];
    return (
      <View style={[styles.cell, cornerStyles, { backgroundColor: colors.card, borderColor: colors.border }]}>
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <LoadError resource={resource} style={styles.error} />
      <FlashList
        data={items}
        renderItem={renderCell}
        drawDistance={drawDistance}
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
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: SPACING.md },
  error: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  cell: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
