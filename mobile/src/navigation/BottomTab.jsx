import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { useTabStore } from './tabStore';

export const BottomTab = memo(function BottomTab({ name, icon, label, isActive, navigation }) {
  const { tones } = useTheme();
  const badgeCount = useTabStore((state) => state.badgeCounts[name]);
  const tone = isActive ? 'primary' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && { backgroundColor: tones.primary.tint }]}>
        <Icon name={icon} tone={tone} size={24} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="labelSmall" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: SIZES.tabBar, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  pill: { width: 56, height: 30, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -3, left: 32 },
});
