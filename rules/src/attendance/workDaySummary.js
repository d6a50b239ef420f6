import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { includesHalfDay, toHalfDay } from '../requests/leaveHalfDays.js';
import { SECOND_MS, toEpochMs } from '../time.js';
import { getShift, getShiftBounds, getWorkDayEnd, isWorkingDay } from './workSchedule.js';

function truncateToSecond(instant) {
  return Math.floor(toEpochMs(instant) / SECOND_MS) * SECOND_MS;
}

function countMinutesAfter(later, earlier) {
  return later > earlier ? differenceInMinutes(later, earlier, { roundingMethod: 'ceil' }) : 0;
}

/** Returns `{ start, end }` in epoch milliseconds, or null when no punch is expected. */
function getExpectedHours({ bounds, isRestDay, isExempt }, [firstHalfLeave, secondHalfLeave]) {
  if (isRestDay || isExempt || (firstHalfLeave && secondHalfLeave)) return null;
  return {
    start: firstHalfLeave ? bounds.secondHalfStart : bounds.start,
    end: secondHalfLeave ? bounds.firstHalfEnd : bounds.end,
  };
}

function countWorkedMinutes(bounds, inTime, outTime) {
  const breakOverlapMs = Math.min(outTime, bounds.secondHalfStart) - Math.max(inTime, bounds.firstHalfEnd);
  return differenceInMinutes(outTime - Math.max(0, breakOverlapMs), inTime);
}

/** The facts of the work day `date` that are the same for everyone on `schedule`. */
export function planWorkDay(schedule, date) {
  const isRestDay = !isWorkingDay(schedule, date);
  return {
    date,
    isRestDay,
    isExempt: getShift(schedule, date).isExempt,
    bounds: getShiftBounds(schedule, date),
    workDayEnd: getWorkDayEnd(schedule, date),
    workingHalfDays: isRestDay ? [] : [toHalfDay(date, 1), toHalfDay(date, 2)],
  };
}

/**
 * Evaluates one member's punches against `plan`. `punches` are that day's, in ascending `at`, and `leaveRanges`
 * are the member's approved leave. Only the first in-punch and the last out-punch after it count.
 * `halfDayLeave` holds the covering leave range once for each half-day of leave.
 */
export function summarizeWorkDay(plan, punches, leaveRanges) {
  const leaveByHalf = plan.workingHalfDays.map((halfDay) =>
    leaveRanges.find((range) => includesHalfDay(range, halfDay)),
  );
  const expected = getExpectedHours(plan, leaveByHalf);
  const firstIn = punches.find(({ kind }) => kind === 'in') ?? null;
  const lastOut =
    punches.findLast(({ kind, at }) => kind === 'out' && (!firstIn || at >= firstIn.at)) ?? null;
  const inTime = firstIn && truncateToSecond(firstIn.at);
  const outTime = lastOut && truncateToSecond(lastOut.at);
  return {
    expected,
    halfDayLeave: leaveByHalf.filter(Boolean),
    firstIn,
    lastOut,
    lateMin: expected && firstIn ? countMinutesAfter(inTime, expected.start) : 0,
    earlyMin: expected && lastOut ? countMinutesAfter(expected.end, outTime) : 0,
    workedMin: firstIn && lastOut ? countWorkedMinutes(plan.bounds, inTime, outTime) : null,
  };
}

export function getDefaultPunchKind({ firstIn, lastOut, shiftEnd }, now) {
  return firstIn || lastOut || now >= toEpochMs(shiftEnd) ? 'out' : 'in';
}
