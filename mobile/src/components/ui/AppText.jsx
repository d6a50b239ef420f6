import { Text, useTheme } from 'react-native-paper';

/** `tone` is a key of the theme's tones. 'neutral' gives secondary text. */
export function AppText({ variant = 'bodyMedium', tone, style, ...props }) {
  const { tones } = useTheme();
  return <Text variant={variant} style={[tone && { color: tones[tone].color }, style]} {...props} />;
}
