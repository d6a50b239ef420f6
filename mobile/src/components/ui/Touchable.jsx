import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A pressable area that shows hover, press and the disabled state. */
export function Touchable({ role = 'button', style, disabled, ...props }) {
  const { colors } = useTheme();
  const getStyle = ({ pressed, hovered }) => [
    hovered && { backgroundColor: colors.mutedPanel },
    style,
    (pressed || disabled) && styles.dimmed,
  ];
  return <Pressable role={role} disabled={disabled} style={getStyle} {...props} />;
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
