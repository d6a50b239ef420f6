import { sumFigures } from '@daybench/rules/attendance/attendanceDay';
import { getMonthRange } from '@daybench/rules/time';
import { NotFoundError } from '../platform/errors.js';
import { viewDay, viewPerson, viewPunch } from './attendanceViews.js';

/** One member's attendance, for that member or an admin. */
export function createMemberAttendanceService({ services }) {
  /** The caller's work day that contains `instant`, which defaults to now. */
  function viewOwnWorkDay(user, enterpriseId, instant) {
    const day = services.punches.getToday(user, enterpriseId, instant);
    const filter = { enterpriseId, userId: user.id, firstDate: day.workDay, lastDate: day.workDay };
    return { ...day, pendingCorrections: services.attendanceDays.listPendingCorrections(filter) };
  }

  async function viewMonth(user, enterpriseId, query) {
    const userId = services.punches.resolveVisibleUserId(user, enterpriseId, query.userId ?? user.id);
    const filter = { enterpriseId, userId, ...getMonthRange(query.month) };
    const members = services.attendanceDays.evaluateMembers(filter, { hasPunchDetails: true });
    const { value: member } = await members.next();
    if (!member) throw new NotFoundError();
    const pendingCorrections = services.attendanceDays.listPendingCorrections(filter);
    return {
      ...viewPerson(member.person),
      month: query.month,
      figures: sumFigures(member.days),
      days: member.days.map((day) => ({
        ...viewDay(day),
        punches: day.punches.map((punch) => viewPunch(user, punch, day)),
        pendingCorrections: pendingCorrections.filter(({ date }) => date === day.plan.date),
      })),
    };
  }

  return { viewOwnWorkDay, viewMonth };
}
