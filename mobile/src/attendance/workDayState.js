import { DAY_MS, MINUTE_MS, toEpochMs, toIso } from '@daybench/rules/time';

// The functions here read `attendance`, the server's answer for one work day.

/** Returns `attendance` while its work day lasts, and afterwards an estimate of the work day that contains `now`. */
export function projectAttendance(attendance, now) {
  const overdueMs = now - toEpochMs(attendance.workDayEnd);
  if (overdueMs < 0) return attendance;
  const elapsedDayCount = Math.floor(overdueMs / DAY_MS) + 1;
  return {
    isEstimate: true,
    isExempt: attendance.isExempt,
    shiftEnd: toIso(toEpochMs(attendance.shiftEnd) + elapsedDayCount * DAY_MS),
  };
}

export function isPunchAwaited({ latestPunch, isEstimate, isExempt, expected, shiftEnd }, now) {
  if (latestPunch || isExempt) return false;
  if (isEstimate) return now < toEpochMs(shiftEnd);
  return expected !== null && now < toEpochMs(expected.end);
}

/** False once a correction is pending, or when adding the failed `attempt` (`{ at, kind }`) would gain nothing. */
export function needsCorrection(attempt, { firstIn, lastOut, pendingCorrections }) {
  if (pendingCorrections.some(({ kind }) => kind === attempt.kind)) return false;
  const countedPunch = attempt.kind === 'in' ? firstIn : lastOut;
  if (!countedPunch) return true;
  const delayMs = toEpochMs(countedPunch.at) - toEpochMs(attempt.at);
  // A correction is filed in whole minutes, and a punch whose answer was lost is stamped within seconds.
  return attempt.kind === 'in' ? countedPunch.lateMin > 0 && delayMs >= MINUTE_MS : delayMs <= -MINUTE_MS;
}
