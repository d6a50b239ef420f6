import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { usePreferenceStore } from '../session/preferenceStore';
import { useSessionStore } from '../session/sessionStore';
import { getDeviceLocale } from './deviceLocale';
import { i18n, loadLanguage } from './i18n';

const RETRY_DELAY_MS = 2000;

/**
 * Applies the language chosen on this device, or else the account's, or else the system's.
 * Returns true once the first language is applied.
 */
export function useLanguageSync() {
  const isRestored = useSessionStore((state) => state.isRestored);
  const chosenLocale = usePreferenceStore((state) => state.locale);
  const accountLocale = useSessionStore((state) => state.user?.locale);
  const [hasLanguage, setHasLanguage] = useState(false);
  const locale = chosenLocale ?? accountLocale ?? getDeviceLocale();

  useEffect(() => {
    if (!isRestored) return undefined;
    let isCurrent = true;

    async function applyLanguage() {
      try {
        await loadLanguage(locale);
      } catch {
        // On the web, the strings come over the network.
        if (isCurrent) setTimeout(applyLanguage, RETRY_DELAY_MS);
        return;
      }
      if (!isCurrent) return;
      i18n.changeLanguage(locale);
      // Browsers choose Han glyph variants and the screen reader's voice by this attribute.
      if (Platform.OS === 'web') document.documentElement.lang = locale;
      setHasLanguage(true);
    }

    applyLanguage();
    return () => {
      isCurrent = false;
    };
  }, [isRestored, locale]);

  return hasLanguage;
}
