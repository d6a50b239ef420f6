import { listFiles as listEnglishFiles } from './bundles/en';
import { listFiles as listFrenchFiles } from './bundles/fr';
import { listFiles as listSimplifiedChineseFiles } from './bundles/zh-Hans';
import { listFiles as listTraditionalChineseFiles } from './bundles/zh-Hant';

const FILE_LISTERS = {
  en: listEnglishFiles,
  fr: listFrenchFiles,
  'zh-Hans': listSimplifiedChineseFiles,
  'zh-Hant': listTraditionalChineseFiles,
};

/** Resolves with the content of each JSON file of the app's and the shared rules' translations into `locale`. */
export async function loadLocaleFiles(locale) {
  return FILE_LISTERS[locale]();
}
