import { getLocales } from 'expo-localization';
import { getDeviceRegion } from '../i18n/deviceLocale';

// Browsers do not report a currency, so the web derives one from the region, or else the language.
const REGION_CURRENCIES = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  CN: 'CNY',
  GB: 'GBP',
  HK: 'HKD',
  MO: 'MOP',
  SG: 'SGD',
  TW: 'TWD',
  US: 'USD',
};
const LOCALE_CURRENCIES = { fr: 'EUR', 'zh-Hans': 'CNY', 'zh-Hant': 'TWD', en: 'EUR' };

export function suggestCurrency(locale) {
  return getLocales()[0].currencyCode ?? REGION_CURRENCIES[getDeviceRegion()] ?? LOCALE_CURRENCIES[locale];
}
