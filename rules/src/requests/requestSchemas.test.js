import { expect, test } from 'vitest';
import { parseAmountInput } from '../money.js';
import { MINUTE_MS, toIso } from '../time.js';
import { validateInput } from '../validation.js';
import { sumItemCents } from './expenses.js';
import { countOvertimeHours } from './overtimeHours.js';
import { requestCreateSchema } from './requestSchemas.js';

function validateOvertime(minuteCount) {
  const start = '2027-03-02T17:00:00Z';
  const end = toIso(Date.parse(start) + minuteCount * MINUTE_MS);
  return validateInput(requestCreateSchema, { type: 'overtime', reason: 'Launch', start, end });
}

function validateExpense(amountTexts) {
  const items = amountTexts.map((text) => ({
    category: 'meals',
    amountCents: parseAmountInput(text, 'en').cents,
  }));
  return validateInput(requestCreateSchema, { type: 'expense', reason: 'Lunch', items });
}

test.each([
  [30, 0.5],
  [59, 0.5],
  [89, 1],
  [150, 2.5],
  [1440, 24],
])('overtime of %i minutes counts %d hours', (minuteCount, expectedHours) => {
  expect(countOvertimeHours(validateOvertime(minuteCount).data)).toBe(expectedHours);
});

test.each([
  [0, 'validation.endBeforeStart'],
  [29, 'validation.overtimeTooShort'],
  [1441, 'validation.overtimeTooLong'],
])('overtime of %i minutes is refused', (minuteCount, key) => {
  expect(validateOvertime(minuteCount).fieldErrors).toEqual({ end: { key } });
});

test.each(['0', '-5', '1e3', '100000.01'])('an item of %s is refused', (amountText) => {
  expect(validateExpense([amountText]).fieldErrors).toEqual({
    'items.0.amountCents': { key: 'validation.itemAmount' },
  });
});

test.each([
  [['19.99', '0.10', '0.20'], 2029],
  [['0.01', '100,000'], 10_000_001],
])('items %j total %i cents', (amountTexts, expectedCents) => {
  expect(sumItemCents(validateExpense(amountTexts).data.items)).toBe(expectedCents);
});

test.each([0, 51])('an expense of %i items is refused', (itemCount) => {
  expect(validateExpense(Array(itemCount).fill('1')).fieldErrors).toHaveProperty('items');
});
