import { loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHINESE_TYPEFACES, FONT_ASSETS } from './fontAssets';

/** Returns `typeface` once it has loaded. If loading fails, the system font stays in use. */
function useLoadedTypeface(typeface) {
  const [loadedTypefaces, setLoadedTypefaces] = useState([]);
  useEffect(() => {
    if (!typeface) return;
    loadAsync(FONT_ASSETS[typeface]).then(
      () => setLoadedTypefaces((loaded) => [...loaded, typeface]),
      () => {},
    );
  }, [typeface]);
  return loadedTypefaces.includes(typeface) ? typeface : null;
}

/** Returns the `{ regular, semiBold }` font families. A Chinese font loads only for its own language. */
export function useFontFamilies() {
  const { i18n } = useTranslation();
  const latinTypeface = useLoadedTypeface('Inter');
  const chineseTypeface = useLoadedTypeface(CHINESE_TYPEFACES[i18n.language]);
  // Native text takes one family. The Chinese fonts include Latin letters.
  const typeface = chineseTypeface ?? latinTypeface;

  return useMemo(
    () => (typeface ? { regular: `${typeface}-Regular`, semiBold: `${typeface}-SemiBold` } : {}),
    [typeface],
  );
}
