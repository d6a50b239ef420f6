import { expect, test } from 'vitest';
import { DEFAULT_SHIFT } from '../attendance/workSchedule.js';
import { countLeaveDays, findHalfDayRange, listWorkingHalfDays } from './leaveHalfDays.js';

function createSchedule(shift, timeZone = 'Europe/Paris') {
  return {
    timeZone,
    periods: [{ ...DEFAULT_SHIFT, ...shift, effectiveDate: '2027-03-01' }],
    calendar: { '2027-03-29': false },
  };
}

const countDays = (schedule, start, end) => countLeaveDays(schedule, findHalfDayRange(schedule, start, end));

test.each([
  ['13:30', 0.5],
  ['13:31', 1],
])('leave from 09:00 to %s counts %d day', (endTime, expectedDays) => {
  expect(countDays(createSchedule(), '2027-03-02T09:00:00+01:00', `2027-03-02T${endTime}:00+01:00`)).toBe(
    expectedDays,
  );
});

test('26 March second half to 2 April first half is 2.5 days in March and 1.5 in April', () => {
  const halfDays = listWorkingHalfDays(createSchedule(), {
    firstHalfDay: '2027-03-26/2',
    lastHalfDay: '2027-04-02/1',
  });
  const countMonthDays = (month) => halfDays.filter((halfDay) => halfDay.startsWith(month)).length / 2;
  expect(['2027-03', '2027-04'].map(countMonthDays)).toEqual([2.5, 1.5]);
});

test('a break splits the halves', () => {
  const schedule = createSchedule({ breakStart: '12:00', breakEnd: '13:00' });
  expect(countDays(schedule, '2027-03-02T12:30:00+01:00', '2027-03-02T18:00:00+01:00')).toBe(0.5);
});

test('the end of a night shift belongs to the date on which it starts', () => {
  const schedule = createSchedule({ workStart: '22:00', workEnd: '06:00' }, 'Asia/Shanghai');
  expect(findHalfDayRange(schedule, '2027-03-06T02:00:00+08:00', '2027-03-06T06:00:00+08:00')).toEqual({
    firstHalfDay: '2027-03-05/2',
    lastHalfDay: '2027-03-05/2',
  });
});

test('the first rules apply before the enterprise existed', () => {
  expect(countDays(createSchedule(), '2026-06-01T09:00:00+02:00', '2026-06-07T18:00:00+02:00')).toBe(5);
});
