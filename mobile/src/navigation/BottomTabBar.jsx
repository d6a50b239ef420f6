import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { DESTINATIONS } from './destinations';
import { useTabStore } from './tabStore';

export function BottomTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const badgeCounts = useTabStore((tabState) => tabState.badgeCounts);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.bar, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {DESTINATIONS.map(({ name, icon, labelKey }) => {
        const isActive = state.routes[state.index].name === name;
        const tone = isActive ? 'primary' : 'neutral';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && { backgroundColor: tones.primary.tint }]}>
              <Icon name={icon} tone={tone} size={24} />
              <CountBadge count={badgeCounts[name]} style={styles.badge} />
            </View>
            <AppText variant="labelSmall" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: SIZES.tabBar, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  pill: { width: 56, height: 30, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -3, left: 32 },
});
