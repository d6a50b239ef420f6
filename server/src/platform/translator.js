import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { formatDecimalInput } from '@daybench/rules/decimalInput';
import { formatDate, formatInstant, formatMoney, formatUtcOffset } from '@daybench/rules/formatting';
import { DEFAULT_LOCALE, LOCALES } from '@daybench/rules/locales';
import { localizeTicketTitle } from '@daybench/rules/tickets/ticketTitle';
import { createInstance } from 'i18next';

const LOCALE_DIRECTORIES = ['../../../rules/locales', '../../locales'];

const i18n = createInstance();
// Output goes into JSON and plain-text mail, where HTML escaping would corrupt it.
i18n.init({ fallbackLng: DEFAULT_LOCALE, resources: {}, interpolation: { escapeValue: false } });

for (const localeDirectory of LOCALE_DIRECTORIES) {
  for (const locale of LOCALES) {
    const directory = path.join(import.meta.dirname, localeDirectory, locale);
    for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
      const strings = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
      i18n.addResourceBundle(locale, 'translation', strings, true);
    }
  }
}

// Formats for `{{value, format}}`, so that stored values stay independent of the reader's language.
const { formatter } = i18n.services;
formatter.add('translate', (key, locale) => i18n.t(key, { lng: locale }));
formatter.add('ticketTitle', (title, locale) => localizeTicketTitle(title, getTranslator(locale)));
formatter.add('decimal', formatDecimalInput);
formatter.add('money', ({ cents, currency }, locale) => formatMoney(cents, currency, locale));
formatter.add('date', (date, locale) => formatDate(date, { locale, style: 'longDate' }));
formatter.add(
  'instant',
  ({ at, timeZone }, locale) =>
    `${formatInstant(at, { locale, style: 'longDateTime', timeZone })} (${formatUtcOffset(at, timeZone)})`,
);

const translators = Object.fromEntries(LOCALES.map((locale) => [locale, i18n.getFixedT(locale)]));

/** Returns `translate(key, values)` for `locale`. */
export function getTranslator(locale) {
  return translators[locale];
}
