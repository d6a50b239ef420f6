import { toIso } from '@daybench/rules/time';

export function viewExpectedHours({ expected }) {
  return expected && { start: toIso(expected.start), end: toIso(expected.end) };
}

/**
 * Lateness is derived on every read, because leave approved later changes it.
 * Admins see the coordinates of other people's field punches only.
 */
export function viewPunch(user, punch, { plan, summary }) {
  const isPositionVisible = punch.userId === user.id || punch.isField;
  return {
    ...punch,
    ...(!isPositionVisible && { lat: null, lng: null, distanceM: null }),
    isRestDay: plan.isRestDay,
    isCounted: punch.id === summary.firstIn?.id || punch.id === summary.lastOut?.id,
    lateMin: punch.id === summary.firstIn?.id ? summary.lateMin : 0,
    earlyMin: punch.id === summary.lastOut?.id ? summary.earlyMin : 0,
  };
}

/** `day` is a result of `evaluateDay`. */
export function viewDay({ plan, summary, status, missingKind, figures }) {
  return {
    date: plan.date,
    status,
    isRestDay: plan.isRestDay,
    shift: { start: toIso(plan.bounds.start), end: toIso(plan.bounds.end) },
    expected: viewExpectedHours(summary),
    inAt: summary.firstIn?.at ?? null,
    outAt: summary.lastOut?.at ?? null,
    missingKind,
    leaveTypes: [...new Set(summary.halfDayLeave.map(({ subtype }) => subtype))],
    figures,
  };
}

export function viewPerson({ userId, name, avatarUrl, title, departmentName, status }) {
  return { userId, name, avatarUrl, title, departmentName, hasLeft: status === 'left' };
}
