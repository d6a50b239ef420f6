import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A pressable area that shows hover, press, keyboard focus and the disabled state. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  const { colors } = useTheme();
  const getStyle = ({ pressed, hovered }) => [
    styles.touchable,
    hovered && { backgroundColor: colors.mutedPanel },
    style,
    (pressed || disabled) && styles.dimmed,
  ];

  // react-native-web presses on Enter for every role, but on Space only for 'button'.
  function pressOnSpace(event) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={getStyle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A card or a scroll view would clip a focus ring drawn outside the control.
  touchable: { outlineOffset: -2 },
  dimmed: { opacity: 0.55 },
});
