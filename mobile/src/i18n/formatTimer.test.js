import { expect, test } from 'vitest';
import { formatTimer } from './formatTimer';

test.each([
  [-400, '0:00'],
  [59_600, '1:00'],
  [600_000, '10:00'],
  [3_725_000, '1:02:05'],
])('%i ms read %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});
