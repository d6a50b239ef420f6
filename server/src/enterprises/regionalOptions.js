import { buildSearchText, splitSearchTerms } from '@daybench/rules/searchText';
import { pageArray } from '../platform/paging.js';
import { iterateInTimeSlices } from '../platform/timeSlices.js';

// The server lists these, because a phone's JavaScript engine knows neither the lists nor their translations.

const timeZonesByLocale = new Map();

async function nameTimeZones(locale) {
  const options = [];
  for await (const timeZone of iterateInTimeSlices(Intl.supportedValuesOf('timeZone'))) {
    const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
    options.push({ id: timeZone, name: parts.find(({ type }) => type === 'timeZoneName').value });
  }
  return options;
}

function searchOptions(options, query) {
  const terms = splitSearchTerms(query.q);
  const matches = options.filter(({ id, name }) =>
    terms.every((term) => buildSearchText([id, name]).includes(term)),
  );
  return pageArray(matches, query);
}

export async function listTimeZones(locale, query) {
  if (!timeZonesByLocale.has(locale)) timeZonesByLocale.set(locale, nameTimeZones(locale));
  return searchOptions(await timeZonesByLocale.get(locale), query);
}

export function listCurrencies(locale, query) {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  const options = Intl.supportedValuesOf('currency').map((code) => ({ id: code, name: names.of(code) }));
  return searchOptions(options, query);
}
