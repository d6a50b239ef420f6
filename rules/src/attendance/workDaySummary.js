import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { includesHalfDay, toHalfDay } from '../requests/leaveHalfDays.js';
import { SECOND_MS, toEpochMs } from '../time.js';
import { getShiftBounds, isWorkingDay } from './workSchedule.js';

function truncateToSecond(instant) {
  return Math.floor(toEpochMs(instant) / SECOND_MS) * SECOND_MS;
}

function countMinutesAfter(later, earlier) {
  return Math.max(0, differenceInMinutes(later, earlier, { roundingMethod: 'ceil' }));
}

/** Returns `{ start, end }` in epoch milliseconds, or null when approved leave covers the whole day. */
function getExpectedHours(bounds, date, leaveRanges) {
  const [isFirstHalfLeave, isSecondHalfLeave] = [1, 2].map((half) =>
    leaveRanges.some((range) => includesHalfDay(range, toHalfDay(date, half))),
  );
  if (isFirstHalfLeave && isSecondHalfLeave) return null;
  return {
    start: isFirstHalfLeave ? bounds.secondHalfStart : bounds.start,
    end: isSecondHalfLeave ? bounds.firstHalfEnd : bounds.end,
  };
}

function countWorkedMinutes(bounds, inTime, outTime) {
  if (inTime === null || outTime === null || outTime < inTime) return null;
  const breakOverlapMs = Math.min(outTime, bounds.secondHalfStart) - Math.max(inTime, bounds.firstHalfEnd);
  return differenceInMinutes(outTime - Math.max(0, breakOverlapMs), inTime);
}

/**
 * Evaluates one member's work day. `punches` are that day's, in ascending `at`, and `leaveRanges` are the
 * member's approved leave. Only the first in-punch and the last out-punch count.
 */
export function summarizeWorkDay({ schedule, date, punches, leaveRanges }) {
  const bounds = getShiftBounds(schedule, date);
  const isRestDay = !isWorkingDay(schedule, date);
  const expected = isRestDay ? null : getExpectedHours(bounds, date, leaveRanges);
  const firstIn = punches.find((punch) => punch.kind === 'in') ?? null;
  const lastOut = punches.findLast((punch) => punch.kind === 'out') ?? null;
  const inTime = firstIn && truncateToSecond(firstIn.at);
  const outTime = lastOut && truncateToSecond(lastOut.at);
  return {
    isRestDay,
    expected,
    shiftEnd: bounds.end,
    firstIn,
    lastOut,
    lateMin: expected && firstIn ? countMinutesAfter(inTime, expected.start) : 0,
    earlyMin: expected && lastOut ? countMinutesAfter(expected.end, outTime) : 0,
    workedMin: countWorkedMinutes(bounds, inTime, outTime),
  };
}

export function getDefaultPunchKind({ firstIn, lastOut, shiftEnd }, now) {
  return firstIn || lastOut || now >= toEpochMs(shiftEnd) ? 'out' : 'in';
}
