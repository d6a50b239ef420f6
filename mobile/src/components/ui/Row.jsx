import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleWithText } from '../../theme/fontScale';
import { SPACING } from '../../theme/tokens';

/** A wrapping row. With `minItemWidth` (at normal text size), its children share the width and wrap below it. */
export function Row({ children, minItemWidth, style, ...props }) {
  if (minItemWidth === undefined) {
    return (
      <View style={[styles.row, styles.centered, style]} {...props}>
        {children}
      </View>
    );
  }
  const flexBasis = typeof minItemWidth === 'number' ? scaleWithText(minItemWidth) : minItemWidth;
  return (
    <View style={[styles.row, style]} {...props}>
      {Children.map(children, (child) => child && <View style={[styles.item, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centered: { alignItems: 'center' },
  item: { flexGrow: 1, flexShrink: 1 },
});
