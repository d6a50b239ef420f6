import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useIsWide } from '../../navigation/useIsWide';
import { SIZES, SPACING } from '../../theme/tokens';
import { EmptyState } from './EmptyState';

/** `list` alone on a phone. On a wide screen `detail` is beside it, or else an EmptyState of `emptyDetail`. */
export function SplitView({ list, detail, emptyDetail }) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={styles.container}>
      <View style={isWide ? [styles.listPane, { borderColor: colors.border }] : styles.pane}>{list}</View>
      {isWide && (
        <View style={styles.pane}>{detail || <EmptyState {...emptyDetail} style={styles.empty} />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: SIZES.listPane, maxWidth: '46%', borderRightWidth: StyleSheet.hairlineWidth },
  empty: { flex: 1, justifyContent: 'center', margin: SPACING.md },
});
