import { StyleSheet } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { RADIUS, SIZES } from '../../theme/tokens';

const PAPER_MODES = { primary: 'contained', secondary: 'outlined', text: 'text' };

/** `variant` is 'primary', 'secondary' or 'text'. `onPress` is called without the press event. */
export function ActionButton({
  label,
  variant = 'primary',
  isDestructive,
  isBusy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const accentColor = isDestructive ? colors.error : colors.primary;
  return (
    <Button
      mode={PAPER_MODES[variant]}
      buttonColor={variant === 'primary' ? accentColor : undefined}
      textColor={variant === 'primary' ? colors.onPrimary : accentColor}
      loading={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { borderColor: variant === 'secondary' ? colors.strongBorder : 'transparent' },
        style,
      ]}
      contentStyle={styles.content}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control, borderWidth: 1, maxWidth: '100%' },
  content: { minHeight: SIZES.touchTarget },
});
