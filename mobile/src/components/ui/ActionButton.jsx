import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `variant` is 'primary', 'secondary' or 'text'. `onPress` is called without the press event. A long label
 * wraps, which that of Paper's Button cannot.
 */
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isDestructive,
  isBusy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const enabledColor = isDestructive ? colors.error : colors.primary;
  const accentColor = disabled ? colors.secondaryText : enabledColor;
  const color = variant === 'primary' ? colors.onPrimary : accentColor;
  const variantStyles = {
    primary: { backgroundColor: accentColor },
    secondary: { backgroundColor: colors.card, borderColor: colors.strongBorder },
  };
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget + 2,
    minWidth: 64,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
