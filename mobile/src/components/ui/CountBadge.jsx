import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { AppText } from './AppText';

export function CountBadge({ count, tone = 'error', style }) {
  const { colors, tones } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].color }, style]}>
      <AppText
        variant="labelSmall"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color: colors.onPrimary }}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
