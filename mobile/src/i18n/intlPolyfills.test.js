import './intlPolyfills';
import { formatInstant, formatMoney } from '@daybench/rules/formatting';
import { getZonedInstant, isValidTimeZone, toIso } from '@daybench/rules/time';
import { expect, test } from 'vitest';

// The polyfills replace Node's own Intl here, as they replace Hermes's on a phone.

test('the date polyfill is in force', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['2027-03-26', 'Europe/Paris', '2027-03-26T08:00:00.000Z'],
  ['2027-03-30', 'Europe/Paris', '2027-03-30T07:00:00.000Z'],
  ['2027-01-15', 'Europe/London', '2027-01-15T09:00:00.000Z'],
  ['2027-03-15', 'Asia/Shanghai', '2027-03-15T01:00:00.000Z'],
  ['2027-03-15', 'Asia/Calcutta', '2027-03-15T03:30:00.000Z'],
  ['2027-03-15', 'America/Toronto', '2027-03-15T13:00:00.000Z'],
  ['2027-03-15', 'UTC', '2027-03-15T09:00:00.000Z'],
])('09:00 on %s in %s is %s', (date, timeZone, expected) => {
  expect(toIso(getZonedInstant(date, '09:00', timeZone))).toBe(expected);
});

test('an unknown time zone is invalid', () => {
  expect(isValidTimeZone('Europe/Lyon')).toBe(false);
});

test.each([
  ['fr', /lundi 15\smars.+09:00/],
  ['zh-Hans', /3月15日.*星期一.*09:00/],
  ['zh-Hant', /3月15日.*星期一.*09:00/],
  ['en', /Monday,? 15 March.+09:00/],
])('an instant is formatted in %s', (locale, expected) => {
  expect(
    formatInstant('2027-03-15T01:00:00Z', { locale, style: 'longDateTime', timeZone: 'Asia/Shanghai' }),
  ).toMatch(expected);
});

test.each(['fr', 'zh-Hans', 'zh-Hant', 'en'])('a time in %s uses the 24-hour clock', (locale) => {
  expect(formatInstant('2027-03-15T14:05:00Z', { locale, style: 'time', timeZone: 'UTC' })).toBe('14:05');
});

test('money is formatted in French', () => {
  expect(formatMoney(123456, 'EUR', 'fr')).toMatch(/^1\s234,56\s€$/);
});
