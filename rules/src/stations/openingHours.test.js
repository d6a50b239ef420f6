import { expect, test } from 'vitest';
import { isStationOpen } from './openingHours.js';

const STATION = {
  timeZone: 'Asia/Shanghai',
  openingHours: [
    { weekdays: [1], open: '09:00', close: '18:00' },
    { weekdays: [5], open: '22:00', close: '02:00' },
  ],
};

test.each([
  ['Monday before opening', '2027-03-01T00:59:00Z', false],
  ['Monday at opening', '2027-03-01T01:00:00Z', true],
  ['Monday at closing', '2027-03-01T10:00:00Z', false],
  ['Friday at 01:00, before its overnight period', '2027-03-05T01:00:00+08:00', false],
  ["Saturday at 01:00, in Friday's overnight period", '2027-03-06T01:00:00+08:00', true],
])('%s', (name, instant, expected) => {
  expect(isStationOpen(STATION, instant)).toBe(expected);
});
