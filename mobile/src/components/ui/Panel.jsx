import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { scaleWithText } from '../../theme/fontScale';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

function addDividers(children) {
  return Children.toArray(children).flatMap((child, index) =>
    index === 0 ? [child] : [<Divider key={`divider-${child.key}`} />, child],
  );
}

/** A card. With `isList`, its children are full-width rows between dividers. `action` sits beside `title`. */
export function Panel({ title, action, isList, children, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        isList ? styles.list : styles.padded,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {Boolean(title) && (
        <View style={[styles.header, isList && styles.listHeader]}>
          <AppText
            role="heading"
            aria-level={2}
            variant="titleMedium"
            style={[styles.title, { flexBasis: scaleWithText(120) }]}
          >
            {title}
          </AppText>
          {action}
        </View>
      )}
      {isList ? addDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.md, gap: SPACING.md },
  list: { overflow: 'hidden' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  listHeader: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
