import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLocale } from './deviceLocale';
import { loadLocaleFiles } from './localeFiles';

/** Each language is named in itself, so that its readers can find it from any other. */
export const LANGUAGE_NAMES = { fr: 'Français', 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文', en: 'English' };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  // Every language has every string, which a test checks.
  fallbackLng: false,
  resources: {},
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export async function loadLanguage(locale) {
  if (i18n.hasResourceBundle(locale, 'translation')) return;
  for (const strings of await loadLocaleFiles(locale))
    i18n.addResourceBundle(locale, 'translation', strings, true);
}
