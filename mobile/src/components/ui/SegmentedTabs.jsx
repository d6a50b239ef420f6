import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

/** Tabs within a screen, which scroll where they do not fit. `options` are `{ value, label, badgeCount }`. */
export function SegmentedTabs({ options, value, onChange }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);

  function revealTab({ nativeEvent }) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SIZES.touchTarget),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { borderColor: colors.strongBorder }]}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onLayout={isActive ? revealTab : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isActive && { borderColor: colors.primary }]}
          >
            <AppText variant="labelLarge" tone={isActive ? 'primary' : 'neutral'} maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    maxWidth: 240,
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
