import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../navigation/useIsWide';
import { SPACING } from '../../theme/tokens';

/** The panels of `left` above those of `right` on a phone, and beside them on a wide screen. */
export function Columns({ left, right }) {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <View style={[styles.stack, isWide && styles.wideRow]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  wideRow: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
});
