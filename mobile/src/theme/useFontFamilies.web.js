import { FontDisplay, loadAsync } from 'expo-font';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CHINESE_TYPEFACES, FONT_ASSETS } from './fontAssets';

const listTypefaces = (locale) => ['Inter', CHINESE_TYPEFACES[locale]].filter(Boolean);

function buildFontStack(locale, weight) {
  const families = listTypefaces(locale).map((typeface) => `${typeface}-${weight}`);
  // Linux finds the bold face of its Chinese font only by name.
  return [...families, 'system-ui', '"Noto Sans CJK SC"', 'sans-serif'].join(', ');
}

/** A browser draws the system font until a font has loaded, and swaps it without a render of the app. */
export function useFontFamilies() {
  const locale = useTranslation().i18n.language;

  useLayoutEffect(() => {
    const fonts = listTypefaces(locale).flatMap((typeface) => Object.entries(FONT_ASSETS[typeface]));
    for (const [family, uri] of fonts) loadAsync(family, { uri, display: FontDisplay.SWAP }).catch(() => {});
  }, [locale]);

  return useMemo(
    () => ({ regular: buildFontStack(locale, 'Regular'), semiBold: buildFontStack(locale, 'SemiBold') }),
    [locale],
  );
}
