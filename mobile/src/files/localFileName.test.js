import { expect, test } from 'vitest';
import { toLocalFileName } from './localFileName';

test.each([
  ['发票 été.pdf', '发票 été.pdf'],
  ['Invoice [2] a|b.pdf', 'Invoice _2_ a_b.pdf'],
  ['R/D 2027.zip', 'R_D 2027.zip'],
  ['..', '_'],
])('%s is stored as %s', (name, expected) => {
  expect(toLocalFileName(name)).toBe(expected);
});

test('a long Chinese name is cut to 255 bytes and keeps its extension', () => {
  expect(toLocalFileName(`${'发'.repeat(150)}.pdf`)).toBe(`${'发'.repeat(83)}.pdf`);
});
