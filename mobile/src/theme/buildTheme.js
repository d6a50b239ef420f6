import { Platform } from 'react-native';
// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme, so importing either bundles all of Paper.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { BROWSER_FONT_SCALE, scaleFont } from './fontScale';
import { MEDIA_COLORS, PALETTES, RADIUS } from './tokens';

const TINT_OPACITY = 0.12;

// Each weight is its own font family, which `fontWeight` must not embolden again. A browser can apply the weight to
// its fallback fonts alone, so that a Chinese name in a French heading is bold too.
const WEIGHT_STYLES = {
  regular: { fontWeight: '400' },
  semiBold: Platform.select({
    web: { fontWeight: '600', fontSynthesis: 'style' },
    default: { fontWeight: '400' },
  }),
};

// [font size, line height, weight] of each Paper text variant that the app uses.
const TYPE_SCALE = {
  displaySmall: [36, 44, 'semiBold'],
  headlineSmall: [24, 32, 'semiBold'],
  titleLarge: [19, 26, 'semiBold'],
  titleMedium: [16, 22, 'semiBold'],
  titleSmall: [14, 20, 'semiBold'],
  bodyLarge: [16, 22, 'regular'],
  bodyMedium: [14, 20, 'regular'],
  bodySmall: [12, 16, 'regular'],
  labelLarge: [14, 20, 'semiBold'],
  labelMedium: [12, 16, 'semiBold'],
  labelSmall: [11, 14, 'semiBold'],
};

/** Blends two '#rrggbb' colours. The result is opaque, so text on it has the same contrast anywhere. */
function tintColor(color, background) {
  const channels = [1, 3, 5].map((offset) => {
    const [front, back] = [color, background].map((hex) => parseInt(hex.slice(offset, offset + 2), 16));
    return Math.round(front * TINT_OPACITY + back * (1 - TINT_OPACITY));
  });
  return `rgb(${channels.join(', ')})`;
}

function buildTones({ secondaryText, primary, secondary, success, warning, error, card }) {
  const colors = { neutral: secondaryText, primary, secondary, success, warning, error };
  return Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color, tint: tintColor(color, card) }]),
  );
}

function buildFonts(fontFamilies) {
  const toFont = (weight) => ({
    fontFamily: fontFamilies[weight],
    ...WEIGHT_STYLES[weight],
    letterSpacing: 0,
  });
  const variants = Object.entries(TYPE_SCALE).map(([variant, [fontSize, lineHeight, weight]]) => [
    variant,
    { ...toFont(weight), ...scaleFont({ fontSize, lineHeight }, BROWSER_FONT_SCALE) },
  ]);
  return { ...configureFonts({ config: toFont('regular') }), ...Object.fromEntries(variants) };
}

function mapPaperColors(palette, tones) {
  const { card } = palette;
  return {
    primaryContainer: tones.primary.tint,
    onPrimaryContainer: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: tones.primary.tint,
    onSecondaryContainer: palette.primary,
    tertiary: palette.secondary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: tones.secondary.tint,
    onTertiaryContainer: palette.text,
    onError: palette.onPrimary,
    errorContainer: tones.error.tint,
    onErrorContainer: palette.error,
    background: palette.page,
    onBackground: palette.text,
    surface: card,
    onSurface: palette.text,
    surfaceVariant: palette.mutedPanel,
    onSurfaceVariant: palette.secondaryText,
    surfaceDisabled: palette.border,
    onSurfaceDisabled: palette.fieldBorder,
    outline: palette.fieldBorder,
    outlineVariant: palette.border,
    inverseSurface: palette.text,
    inverseOnSurface: card,
    inversePrimary: tones.primary.tint,
    backdrop: MEDIA_COLORS.scrim,
    scrim: MEDIA_COLORS.background,
    shadow: MEDIA_COLORS.background,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

/** A Paper theme whose `colors` also hold our palette, with `tones[name]` as `{ color, tint }`. */
export function buildTheme(colorScheme, fontFamilies) {
  const palette = PALETTES[colorScheme];
  const tones = buildTones(palette);
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    roundness: RADIUS.control,
    colors: { ...palette, ...mapPaperColors(palette, tones) },
    fonts: buildFonts(fontFamilies),
    tones,
  };
}
