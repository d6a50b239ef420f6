import { getDefaultPunchKind } from '@daybench/rules/attendance/workDaySummary';
import { describe, expect, test } from 'vitest';
import { isPunchAwaited, needsCorrection, projectAttendance } from './workDayState';

const toInstant = (time) => `2027-03-01T${time}Z`;
const WORKING_DAY = {
  expected: { start: toInstant('09:00:00'), end: toInstant('18:00:00') },
  shiftEnd: toInstant('18:00:00'),
  workDayEnd: '2027-03-02T01:30:00Z',
  pendingCorrections: [],
};

test.each([
  ['2027-03-01T12:00:00Z', 'out'],
  ['2027-03-02T08:55:00Z', 'in'],
  ['2027-03-04T18:05:00Z', 'out'],
])('offline at %s, after an in-punch on 1 March, the default kind is %s', (instant, expectedKind) => {
  const now = Date.parse(instant);
  const attendance = projectAttendance({ ...WORKING_DAY, firstIn: { kind: 'in' } }, now);
  expect(getDefaultPunchKind(attendance, now)).toBe(expectedKind);
});

describe('isPunchAwaited', () => {
  test.each([
    ['before any punch', {}, '08:50:00', true],
    ['after a punch', { latestPunch: { kind: 'in' } }, '13:00:00', false],
    ['on a rest day or leave', { expected: null }, '08:50:00', false],
    ['after the expected end', {}, '19:00:00', false],
  ])('%s', (description, changes, time, expected) => {
    expect(isPunchAwaited({ ...WORKING_DAY, ...changes }, Date.parse(toInstant(time)))).toBe(expected);
  });
});

describe('needsCorrection', () => {
  const IN_ATTEMPT = { kind: 'in', at: toInstant('09:02:00') };
  const OUT_ATTEMPT = { kind: 'out', at: toInstant('18:05:00') };

  test.each([
    ['the punch never arrived', IN_ATTEMPT, {}, true],
    ['only the answer was lost', IN_ATTEMPT, { firstIn: { at: toInstant('09:02:01'), lateMin: 3 } }, false],
    [
      'a much later retry made the member later',
      IN_ATTEMPT,
      { firstIn: { at: toInstant('09:40:00'), lateMin: 40 } },
      true,
    ],
    ['a correction is pending', IN_ATTEMPT, { pendingCorrections: [{ kind: 'in' }] }, false],
    ['only the lunch out-punch is stored', OUT_ATTEMPT, { lastOut: { at: toInstant('12:00:00') } }, true],
    ['a later out-punch is stored', OUT_ATTEMPT, { lastOut: { at: toInstant('18:20:00') } }, false],
  ])('when %s', (description, attempt, changes, expected) => {
    expect(needsCorrection(attempt, { ...WORKING_DAY, ...changes })).toBe(expected);
  });
});
