import { includesHalfDay, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { getZonedDate } from '@daybench/rules/time';

export function createAbsenceService({ clock, services }) {
  /** Returns the part of today that approved leave covers: 'allDay', 'firstHalf', 'secondHalf' or null. */
  function findAbsence(enterpriseId, userId) {
    const today = getZonedDate(clock.now(), services.enterprises.getEnterprise(enterpriseId).timeZone);
    const leaves = services.leave.listApprovedLeave({
      enterpriseId,
      userId,
      firstDate: today,
      lastDate: today,
    });
    const [isAwayFirstHalf, isAwaySecondHalf] = [toHalfDay(today, 1), toHalfDay(today, 2)].map((halfDay) =>
      leaves.some((leave) => includesHalfDay(leave, halfDay)),
    );
    if (isAwayFirstHalf) return isAwaySecondHalf ? 'allDay' : 'firstHalf';
    return isAwaySecondHalf ? 'secondHalf' : null;
  }

  /** Colleagues see that someone is away, but never why. */
  function viewMemberWithAbsence(user, enterpriseId, userId) {
    return {
      ...services.members.viewMember(user, enterpriseId, userId),
      absence: findAbsence(enterpriseId, userId),
    };
  }

  return { viewMemberWithAbsence };
}
