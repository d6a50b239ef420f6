import { useEffect, useRef } from 'react';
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
  const activeTabRef = useRef(null);

  /** A badge or a font that loads later moves the active tab, so it is measured at each change of size. */
  function revealActiveTab() {
    const scrollView = scrollRef.current;
    activeTabRef.current?.measure((left) =>
      scrollView.scrollTo({ x: Math.max(0, left - SIZES.touchTarget), animated: false }),
    );
  }

  useEffect(revealActiveTab, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealActiveTab}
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
            ref={isActive ? activeTabRef : undefined}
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
