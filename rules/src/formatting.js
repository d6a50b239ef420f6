import { addDaysToDate, getUtcOffsetMinutes } from './time.js';

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const DATE_TIME_STYLES = {
  time: TIME_OPTIONS,
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  shortMonthWithYear: { year: 'numeric', month: 'short' },
  shortDate: { month: 'short', day: 'numeric' },
  date: { weekday: 'short', month: 'short', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  fullDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
  dateTime: { month: 'short', day: 'numeric', ...TIME_OPTIONS },
  dateTimeWithYear: { year: 'numeric', month: 'short', day: 'numeric', ...TIME_OPTIONS },
  longDateTime: { weekday: 'long', month: 'long', day: 'numeric', ...TIME_OPTIONS },
};

// Constructing an Intl formatter costs far more than using one.
const formatterCache = new Map();

function getFormatter(cacheKey, createFormatter) {
  if (!formatterCache.has(cacheKey)) formatterCache.set(cacheKey, createFormatter());
  return formatterCache.get(cacheKey);
}

/** English text uses day-month order, which is the en-GB convention. */
function toIntlLocale(locale) {
  return locale === 'en' ? 'en-GB' : locale;
}

/** `style` is a key of DATE_TIME_STYLES. An undefined `timeZone` selects the runtime's own. */
export function formatInstant(instant, { locale, style, timeZone }) {
  const text = getFormatter(
    `${locale}|${style}|${timeZone}`,
    () => new Intl.DateTimeFormat(toIntlLocale(locale), { ...DATE_TIME_STYLES[style], timeZone }),
  ).format(new Date(instant));
  if (locale !== 'fr') return text;
  // Unlike Intl, French keeps a day on the line of its month, and writes the first as an ordinal.
  return text.replace(/\b(\d\d?)\s(?=[a-z])/, (_, day) => `${day === '1' ? '1er' : day}\u00a0`);
}

/** Formats a 'YYYY-MM-DD' date, which has the same value in every time zone. */
export function formatDate(date, { locale, style }) {
  return formatInstant(date, { locale, style, timeZone: 'UTC' });
}

/** `weekday` is 1 for Monday through 7 for Sunday. */
export function formatWeekday(weekday, locale) {
  const referenceSunday = '2000-01-02';
  return formatDate(addDaysToDate(referenceSunday, weekday), { locale, style: 'weekday' });
}

/** Formats ascending `weekdays`, as a range when three or more follow each other. `t` translates into `locale`. */
export function formatWeekdays(weekdays, locale, t) {
  const names = weekdays.map((weekday) => formatWeekday(weekday, locale));
  const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? t('weekdays.range', { first: names[0], last: names.at(-1) }) : names.join('/');
}

export function formatNumber(value, locale) {
  return getFormatter(`${locale}|number`, () => new Intl.NumberFormat(toIntlLocale(locale))).format(value);
}

export function formatMoney(cents, currency, locale) {
  const options = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return getFormatter(
    `${locale}|${currency}`,
    () => new Intl.NumberFormat(toIntlLocale(locale), options),
  ).format(cents / 100);
}

/** Returns a label such as 'UTC+8' or 'UTC-3:30'. */
export function formatUtcOffset(instant, timeZone) {
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.trunc(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}
