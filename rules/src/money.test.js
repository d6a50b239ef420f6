import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from './formatting.js';
import { LOCALES } from './locales.js';
import { formatAmountInput, parseAmountInput } from './money.js';

const centsArbitrary = integer({ min: 0, max: 10_000_000_000 });
const localeArbitrary = constantFrom(...LOCALES);

test.each([
  ['12,5', 'fr', 1250],
  ['12.50', 'fr', 1250],
  ['1 234,56 €', 'fr', 123456],
  ['1\u00a0234,56\u00a0€', 'fr', 123456],
  ['1\u202f234,56\u2009€', 'fr', 123456],
  ['1.234,56', 'fr', 123456],
  ['12€50', 'fr', 1250],
  ['30 euros', 'fr', 3000],
  ['￥１，２３４．５０', 'zh-Hans', 123450],
  ['88元', 'zh-Hans', 8800],
  ['12。5', 'zh-Hans', 1250],
  ['NT$1,200', 'zh-Hant', 120000],
  ['1,234', 'en', 123400],
  ['19.99', 'en', 1999],
  [' .5 ', 'en', 50],
  ['CHF 1’234.50', 'en', 123450],
  ['0', 'en', 0],
])('%j in %s is %i cents', (text, locale, cents) => {
  expect(parseAmountInput(text, locale)).toEqual({ cents });
});

test.each([
  ['1,234', 'fr'],
  ['1.234', 'fr'],
  ['1.234', 'en'],
])('%j in %s is ambiguous', (text, locale) => {
  expect(parseAmountInput(text, locale)).toEqual({ errorKey: 'validation.ambiguousAmount' });
});

test.each([
  '-5',
  '1e3',
  '0x10',
  '5k',
  '1万',
  '12 50',
  '1,23,4',
  '1,234,56',
  '0.125',
  '.',
  '€',
  '9'.repeat(20),
])('%j is not an amount', (text) => {
  expect(parseAmountInput(text, 'en')).toEqual({ errorKey: 'validation.amount' });
});

test('a displayed amount parses back to its cents', () => {
  const currencyArbitrary = constantFrom('EUR', 'CNY', 'TWD', 'CHF');
  assert(
    property(centsArbitrary, currencyArbitrary, localeArbitrary, (cents, currency, locale) => {
      expect(parseAmountInput(formatMoney(cents, currency, locale), locale)).toEqual({ cents });
    }),
    { seed: 1 },
  );
});

test('the text of a prefilled field parses back to its cents', () => {
  assert(
    property(centsArbitrary, localeArbitrary, (cents, locale) => {
      expect(parseAmountInput(formatAmountInput(cents, locale), locale)).toEqual({ cents });
    }),
    { seed: 1 },
  );
});
