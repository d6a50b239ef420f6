import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Logo } from '../components/ui/Logo';
import { Touchable } from '../components/ui/Touchable';
import { scaleWithText } from '../theme/fontScale';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { DESTINATIONS, getTabName } from './destinations';
import { useTabStore } from './tabStore';

export function Sidebar() {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const badgeCounts = useTabStore((state) => state.badgeCounts);
  const activeTab = getTabName(usePathname());

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width: scaleWithText(SIZES.sidebar),
          backgroundColor: colors.bar,
          borderColor: colors.border,
          paddingTop: insets.top,
        },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={32} />
        <AppText variant="titleLarge">Daybench</AppText>
      </View>
      <View role="tablist" style={styles.items}>
        {DESTINATIONS.map(({ name, href, icon, labelKey }) => {
          const isActive = name === activeTab;
          const tone = isActive ? 'primary' : 'neutral';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href))}
              style={[styles.item, isActive && { backgroundColor: tones.primary.tint }]}
            >
              <Icon name={icon} tone={tone} size={22} />
              <AppText variant="labelLarge" tone={tone} style={styles.label}>
                {t(labelKey)}
              </AppText>
              <CountBadge count={badgeCounts[name]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { maxWidth: '25%', borderRightWidth: StyleSheet.hairlineWidth },
  brand: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  items: { padding: SPACING.sm, gap: SPACING.xs },
  item: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
