import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** Takes the place of Screen for a conversation beside the list. */
export function PaneFrame({ title, subtitle, actions, children }) {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.header, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="titleMedium" numberOfLines={1}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="bodySmall" tone="neutral">
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titles: { flex: 1 },
});
