import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

/** Tabs within a screen. `options` are `{ value, label, badgeCount }`. */
export function SegmentedTabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.strongBorder }]}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isActive && { borderColor: colors.primary }]}
          >
            <AppText variant="labelLarge" tone={isActive ? 'primary' : 'neutral'} style={styles.label}>
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
