import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZES } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon-only button named by `label`. `isFilled` marks a screen's create action. */
export function IconAction({ icon, label, tone, isFilled, badgeCount, onPress, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={badgeCount ? `${label} (${badgeCount})` : label}
      onPress={() => onPress()}
      style={styles.target}
      {...props}
    >
      <View style={[styles.circle, isFilled && { backgroundColor: colors.primary }]}>
        <Icon name={icon} size={24} tone={tone} color={isFilled ? colors.onPrimary : undefined} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 4, borderRadius: RADIUS.pill },
  circle: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 2, right: 0 },
});
