import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { usePreferenceStore } from '../session/preferenceStore';
import { useSessionStore } from '../session/sessionStore';
import { getDeviceLocale } from './deviceLocale';
import { i18n } from './i18n';

/** Applies the language chosen on this device, or else the account's, or else the system's. */
export function useLanguageSync() {
  const chosenLocale = usePreferenceStore((state) => state.locale);
  const accountLocale = useSessionStore((state) => state.user?.locale);

  useLayoutEffect(() => {
    const locale = chosenLocale ?? accountLocale ?? getDeviceLocale();
    i18n.changeLanguage(locale);
    // Browsers choose Han glyph variants and the screen reader's voice by this attribute.
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [chosenLocale, accountLocale]);
}
