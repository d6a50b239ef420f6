import { resolveLocale } from '@daybench/rules/locales';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  return resolveLocale(getLocales().map((locale) => locale.languageTag));
}

/** Returns an ISO 3166 code such as 'FR', or undefined. */
export function getDeviceRegion() {
  return getLocales().find((locale) => /^[A-Z]{2}$/.test(locale.regionCode))?.regionCode;
}

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}
