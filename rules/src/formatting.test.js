import { expect, test } from 'vitest';
import { formatDate, formatInstant } from './formatting.js';

test.each([
  ['fr', '2027-03-01', 'longDate', 'lundi 1er\u00a0mars'],
  ['fr', '2027-03-01', 'dateWithYear', '1er\u00a0mars 2027'],
  ['fr', '2027-03-01', 'month', 'mars 2027'],
  ['fr', '2027-03-21', 'shortDate', '21\u00a0mars'],
  ['en', '2027-03-01', 'shortDate', '1 Mar'],
  ['zh-Hans', '2027-03-01', 'shortDate', '3月1日'],
])('formatDate in %s gives %s as a %s "%s"', (locale, date, style, expectedText) => {
  expect(formatDate(date, { locale, style })).toBe(expectedText);
});

test('the French ordinal follows the day in the given time zone', () => {
  const options = { locale: 'fr', style: 'shortDate', timeZone: 'Europe/Paris' };
  expect(formatInstant('2027-02-28T23:30:00Z', options)).toBe('1er\u00a0mars');
});
