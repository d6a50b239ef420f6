import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** Puts `action` beside the pressable row in `children`, because a button cannot hold another. */
export function RowWithAction({ action, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  row: { flex: 1 },
});
