import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** A wrapping row. With `minItemWidth`, its children share the width and wrap below that size. */
export function Row({ children, minItemWidth, style, ...props }) {
  if (minItemWidth === undefined) {
    return (
      <View style={[styles.row, styles.centered, style]} {...props}>
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.row, style]} {...props}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.item, { flexBasis: minItemWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centered: { alignItems: 'center' },
  item: { flexGrow: 1, flexShrink: 1 },
});
