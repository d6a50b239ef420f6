import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MEDIA_COLORS, PALETTES, RADIUS, SPACING } from '../../theme/tokens';

/** A round button above its label. `variant` is 'plain', 'highlighted', 'accept' or 'hangUp'. */
export function CallButton({ icon, label, variant = 'plain', onPress, ...props }) {
  const { colors, tones } = useTheme();
  const [backgroundColor, iconColor] = {
    plain: [tones.neutral.tint, colors.text],
    highlighted: [colors.text, colors.page],
    accept: [PALETTES.light.success, MEDIA_COLORS.foreground],
    hangUp: [PALETTES.light.error, MEDIA_COLORS.foreground],
  }[variant];

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button} {...props}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={26} color={iconColor} />
      </View>
      <AppText variant="bodySmall" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 88, alignItems: 'center', gap: SPACING.xs, backgroundColor: 'transparent' },
  circle: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
