export const LOCALES = ['fr', 'zh-Hans', 'zh-Hant', 'en'];
export const DEFAULT_LOCALE = 'en';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguageTag(languageTag) {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return LOCALES.includes(language) ? language : null;
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported locale in `languageTags` (BCP 47, in order of preference). */
export function resolveLocale(languageTags) {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? DEFAULT_LOCALE;
}
