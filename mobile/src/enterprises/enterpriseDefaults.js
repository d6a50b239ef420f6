import { getLocales } from 'expo-localization';
import { getDeviceRegion, getDeviceTimeZone } from '../i18n/deviceLocale';

// Browsers report no currency, and their region follows the language: en-US is common everywhere. So the web
// derives a currency from the time zone, or else the region, or else the language.
const TIME_ZONE_CURRENCIES = {
  'America/Toronto': 'CAD',
  'Asia/Hong_Kong': 'HKD',
  'Asia/Shanghai': 'CNY',
  'Asia/Singapore': 'SGD',
  'Asia/Taipei': 'TWD',
  'Europe/Brussels': 'EUR',
  'Europe/London': 'GBP',
  'Europe/Paris': 'EUR',
  'Europe/Zurich': 'CHF',
};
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
  return (
    getLocales()[0].currencyCode ??
    TIME_ZONE_CURRENCIES[getDeviceTimeZone()] ??
    REGION_CURRENCIES[getDeviceRegion()] ??
    LOCALE_CURRENCIES[locale]
  );
}
