import { loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

const FONT_ASSETS = {
  Inter: {
    'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
    'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  },
  NotoSansSC: {
    'NotoSansSC-Regular': require('../../assets/fonts/NotoSansSC-Regular.ttf'),
    'NotoSansSC-SemiBold': require('../../assets/fonts/NotoSansSC-SemiBold.ttf'),
  },
  NotoSansTC: {
    'NotoSansTC-Regular': require('../../assets/fonts/NotoSansTC-Regular.ttf'),
    'NotoSansTC-SemiBold': require('../../assets/fonts/NotoSansTC-SemiBold.ttf'),
  },
};
const CHINESE_TYPEFACES = { 'zh-Hans': 'NotoSansSC', 'zh-Hant': 'NotoSansTC' };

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

  return useMemo(() => {
    function getFamily(weight) {
      const families = [latinTypeface, chineseTypeface]
        .filter(Boolean)
        .map((typeface) => `${typeface}-${weight}`);
      // Native text takes one family. The Chinese fonts include Latin letters.
      return Platform.OS === 'web' ? [...families, 'system-ui', 'sans-serif'].join(', ') : families.at(-1);
    }
    return { regular: getFamily('Regular'), semiBold: getFamily('SemiBold') };
  }, [latinTypeface, chineseTypeface]);
}
