import { expect, test } from 'vitest';
import { isWithinStaffedHours } from './staffedHours.js';

const MONDAY_PERIODS = {
  day: [{ weekdays: [1], start: '09:00', end: '18:00' }],
  night: [{ weekdays: [1], start: '22:00', end: '06:00' }],
  wholeDay: [{ weekdays: [1], start: '00:00', end: '00:00' }],
  none: [],
};

// 1 March 2027 is a Monday.
test.each([
  ['day', '2027-03-01T08:59', false],
  ['day', '2027-03-01T09:00', true],
  ['day', '2027-03-01T18:00', false],
  ['day', '2027-03-02T10:00', false],
  ['night', '2027-03-01T05:00', false],
  ['night', '2027-03-02T05:59', true],
  ['wholeDay', '2027-03-01T23:59', true],
  ['wholeDay', '2027-03-02T00:00', false],
  ['none', '2027-03-01T10:00', false],
])('Monday hours "%s" at %s in Shanghai are staffed: %s', (periodName, localTime, expected) => {
  const provider = { staffedHours: MONDAY_PERIODS[periodName], timeZone: 'Asia/Shanghai' };
  expect(isWithinStaffedHours(provider, `${localTime}:00+08:00`)).toBe(expected);
});
