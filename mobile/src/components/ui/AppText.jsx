import { Text, useTheme } from 'react-native-paper';
import { BROWSER_FONT_SCALE, scaleFont } from '../../theme/fontScale';

/** `tone` is a key of the theme's tones. 'neutral' gives secondary text. */
export function AppText({ variant = 'bodyMedium', tone, style, ...props }) {
  const { fonts, tones } = useTheme();
  // react-native-web ignores maxFontSizeMultiplier.
  const cappedFont =
    props.maxFontSizeMultiplier < BROWSER_FONT_SCALE &&
    scaleFont(fonts[variant], props.maxFontSizeMultiplier / BROWSER_FONT_SCALE);
  return (
    <Text variant={variant} style={[cappedFont, tone && { color: tones[tone].color }, style]} {...props} />
  );
}
