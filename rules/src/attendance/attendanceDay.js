import { summarizeWorkDay } from './workDaySummary.js';

/** Each figure of the monthly sheet is the sum of the days' figures of the same name. */
export const ATTENDANCE_FIGURES = [
  'workingDays',
  'presentDays',
  'leaveDays',
  'absentDays',
  'lateCount',
  'lateMin',
  'earlyCount',
  'earlyMin',
  'missingCount',
  'fieldCount',
  'workedMin',
  'overtimeHours',
];

/** Sums the `figures` of days, or of people. */
export function sumFigures(rows) {
  const totals = {};
  for (const name of ATTENDANCE_FIGURES) totals[name] = rows.reduce((sum, row) => sum + row.figures[name], 0);
  return totals;
}

/** An out-punch is not missing while the work day lasts. */
export function findMissingKind(plan, { firstIn, lastOut }, isOver) {
  if (plan.isExempt) return null;
  if (lastOut && !firstIn) return 'in';
  return firstIn && !lastOut && isOver ? 'out' : null;
}

/** False when the person was no member for part of the `expected` hours, or the enterprise did not punch yet. */
function wasPunchRequired(expected, memberships, firstPunchTime) {
  const wasMember = memberships.some(({ start, end }) => start <= expected.start && expected.end <= end);
  return wasMember && firstPunchTime < expected.end;
}

function getDayStatus({ plan, figures, hasPunches, isMember, isOver, now }) {
  if (figures.missingCount > 0) return 'missing';
  if (figures.absentDays > 0) return 'absent';
  if (figures.lateCount > 0) return 'late';
  if (figures.earlyCount > 0) return 'early';
  if (hasPunches) return 'present';
  if (figures.leaveDays > 0) return 'leave';
  if (!isMember) return 'notMember';
  if (plan.isRestDay) return 'rest';
  if (plan.isExempt) return 'exempt';
  if (isOver) return 'uncounted';
  return now >= plan.bounds.start ? 'notIn' : 'upcoming';
}

/**
 * Evaluates one member's work day. Times are epoch milliseconds: `memberships` are `{ start, end }` in ascending
 * order, and `firstPunchTime` is the enterprise's. An open membership's `end`, and no first punch, are Infinity.
 */
export function evaluateDay({ plan, punches, leaveRanges, overtimeHours, memberships, firstPunchTime, now }) {
  // Leave may predate joining, but leave approved for after the person left was never taken.
  const hasLeft = memberships.at(-1).end <= plan.bounds.start;
  const summary = summarizeWorkDay(plan, punches, hasLeft ? [] : leaveRanges);
  const isMember = memberships.some(({ start, end }) => start < plan.bounds.end && plan.bounds.start < end);
  const isOver = now >= plan.workDayEnd;
  const hasPunches = punches.length > 0;
  const isAbsent =
    isOver &&
    !hasPunches &&
    summary.expected &&
    wasPunchRequired(summary.expected, memberships, firstPunchTime);
  const missingKind = findMissingKind(plan, summary, isOver);
  const leaveDays = summary.halfDayLeave.length / 2;
  const workingDays = !plan.isRestDay && (isMember || hasPunches || leaveDays > 0) ? 1 : 0;
  const figures = {
    workingDays,
    presentDays: hasPunches ? workingDays - leaveDays : 0,
    leaveDays,
    absentDays: isAbsent ? workingDays - leaveDays : 0,
    lateCount: Number(summary.lateMin > 0),
    lateMin: summary.lateMin,
    earlyCount: Number(summary.earlyMin > 0),
    earlyMin: summary.earlyMin,
    missingCount: Number(missingKind !== null),
    fieldCount: Number(punches.some((punch) => punch.isField)),
    workedMin: summary.workedMin ?? 0,
    overtimeHours,
  };
  const status = getDayStatus({ plan, figures, hasPunches, isMember, isOver, now });
  return { plan, summary, punches, status, isOver, missingKind, figures };
}
