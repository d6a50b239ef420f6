import fc from 'fast-check';

const NUMBERS = [
  0,
  -1,
  1,
  2,
  0.5,
  7,
  366,
  1440,
  2199,
  10_080,
  1e9,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53),
  1e21,
  1e308,
  5e-324,
];
const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\r\nBcc: x@example.com',
  '\ud800',
  '\udc00x',
  '\ufeff',
  '\u200b',
  '\u202eabc',
  '\u0301',
  'İß',
  'ﷺ'.repeat(80),
  '👩‍👩‍👧',
  '１２３',
  '报销',
  '"',
  "'; DROP TABLE users; --",
  '%',
  '%zz',
  '\\',
  '*',
  'a AND NEAR(b',
  '../../daybench.sqlite',
  '<script>',
  '=1+1',
  '{{name}}',
  '$t(errors.internal)',
  '$&',
  '__proto__',
  'constructor',
  'toString',
  'null',
  'NaN',
  '1e3',
  '01',
  '1.0',
  'a@b',
  '+999 1',
  '+800 1234 5678',
  'ZZ',
];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '1970-01-02T00:00:00+23:59',
  '1971-06-01T12:00:00Z',
  '2027-02-30T09:00:00Z',
  '2027-03-01T07:55:00Z',
  '2027-03-02T09:00:00.000001Z',
  '2027-03-02T09:00Z',
  '2027-03-02T09:00:00',
  '2027-03-02T23:59:60Z',
  '2027-03-28T02:30:00+01:00',
  '2028-02-29T00:00:00Z',
  '2199-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59Z',
];
const DATES = [
  '0000-01-01',
  '1970-01-01',
  '1970-01-02',
  '2027-02-29',
  '2027-03-02',
  '2027-03-28',
  '2027-13-01',
  '2199-12-31',
  '9999-12-31',
];
const MONTHS = ['0000-01', '1970-01', '1970-02', '2027-00', '2027-3', '2199-12', '2200-01'];
const TIMES = ['00:00', '01:00', '06:00', '18:00', '23:59', '24:00', '9:00'];
const TIME_ZONES = [
  'utc',
  'europe/paris',
  'Etc/GMT+12',
  'Pacific/Kiritimati',
  'Africa/Monrovia',
  'Australia/Lord_Howe',
  'EST',
  '+08:00',
  'Mars/Olympus',
];
const TEXTS_BY_FORMAT = [
  [/^\d{4}-\d\d-\d\dT/, INSTANTS],
  [/^\d{4}-\d\d-\d\d$/, DATES],
  [/^\d{4}-\d\d$/, MONTHS],
  [/^\d\d:\d\d$/, TIMES],
  [/^[A-Z]\w+\/\w+$/, TIME_ZONES],
];
const ID_PATTERN = /^(\d+|[\da-f-]{36})$/;

const numberArbitrary = fc.oneof(fc.constantFrom(...NUMBERS), fc.integer({ min: -200, max: 200 }));
const longTextArbitrary = fc
  .tuple(
    fc.constantFrom('a', '报', '😀', 'a ', '\u0301\u0323'),
    fc.constantFrom(50, 80, 200, 2000, 10_000, 10_001),
  )
  .map(([text, count]) => text.repeat(count));
const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
  longTextArbitrary,
);

/** A cursor that decodes, with a sort key that no list produced. */
export const cursorArbitrary = fc
  .array(fc.oneof(numberArbitrary, fc.constantFrom(true, ...ODD_TEXTS)), { minLength: 1, maxLength: 3 })
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/**
 * Returns values to put in place of `validValue`. Most keep its type and format, so that they pass the first
 * check. `knownTexts` are real ids of every kind.
 */
export function createValueArbitrary(validValue, knownTexts) {
  const knownTextArbitrary = fc.constantFrom(...knownTexts);
  const anyValueArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { toString: 1 }),
    fc.constantFrom(...TEXTS_BY_FORMAT.flatMap(([, texts]) => texts)),
    fc.jsonValue({ maxDepth: 2 }),
    numberArbitrary,
    textArbitrary,
    knownTextArbitrary,
  );

  function createSameTypeArbitrary() {
    if (typeof validValue === 'number') return numberArbitrary;
    if (Array.isArray(validValue))
      return fc.constantFrom(0, 2, 51, 501).map((length) => Array(length).fill(validValue[0]));
    if (typeof validValue !== 'string') return anyValueArbitrary;
    const texts = TEXTS_BY_FORMAT.find(([pattern]) => pattern.test(validValue))?.[1];
    if (texts) return fc.constantFrom(...texts);
    return ID_PATTERN.test(validValue) ? knownTextArbitrary : textArbitrary;
  }

  return fc.oneof(
    { arbitrary: createSameTypeArbitrary(), weight: 3 },
    { arbitrary: anyValueArbitrary, weight: 2 },
    fc.constantFrom(undefined, null),
  );
}
