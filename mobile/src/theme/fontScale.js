import { PixelRatio, Platform } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** A phone applies its text size setting by itself. A browser does not, because our sizes are in pixels. */
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE
    : 1;

export function scaleFont({ fontSize, lineHeight }, scale) {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Scales a `length` that holds text by the user's text size setting. */
export function scaleWithText(length) {
  return length * PixelRatio.getFontScale() * BROWSER_FONT_SCALE;
}
