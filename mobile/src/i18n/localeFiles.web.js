// Each language is a chunk of its own, so that the first screen waits for one only.
const BUNDLE_LOADERS = {
  en: () => import('./bundles/en'),
  fr: () => import('./bundles/fr'),
  'zh-Hans': () => import('./bundles/zh-Hans'),
  'zh-Hant': () => import('./bundles/zh-Hant'),
};

export async function loadLocaleFiles(locale) {
  return (await BUNDLE_LOADERS[locale]()).listFiles();
}
