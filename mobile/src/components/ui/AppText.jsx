import { Text } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BROWSER_FONT_SCALE, scaleFont } from '../../theme/fontScale';
import { useToneStyles } from '../../theme/useToneStyles';

/** `tone` is a key of the theme's tones. 'neutral' gives secondary text. */
export function AppText({ variant = 'bodyMedium', tone, style, ...props }) {
  const variantStyle = useVariantStyles()[variant];
  const toneStyle = useToneStyles()[tone];
  // react-native-web ignores maxFontSizeMultiplier.
  const cappedFont =
    props.maxFontSizeMultiplier < BROWSER_FONT_SCALE &&
    scaleFont(variantStyle, props.maxFontSizeMultiplier / BROWSER_FONT_SCALE);
  return <Text style={[variantStyle, toneStyle, cappedFont, style]} {...props} />;
}

const useVariantStyles = createThemedStyles(({ colors, fonts }) => {
  const baseStyle = { color: colors.text, textAlign: 'left', writingDirection: 'ltr' };
  return Object.fromEntries(
    Object.entries(fonts).map(([variant, font]) => [variant, { ...baseStyle, ...font }]),
  );
});
