import { resolveLocale } from '@daybench/rules/locales';

export function getRequestLocale(request) {
  return resolveLocale(request.acceptsLanguages());
}

/** Returns the likely ISO 3166 region of the caller's first language, such as 'FR' for 'fr'. */
export function getRequestRegion(request) {
  try {
    return new Intl.Locale(request.acceptsLanguages()[0]).maximize().region;
  } catch {
    return undefined;
  }
}
