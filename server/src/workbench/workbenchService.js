import { getWorkDayEnd } from '@daybench/rules/attendance/workSchedule';
import { addDaysToDate, getZonedDate, getZonedInstant, toIso } from '@daybench/rules/time';

const NEXT_TASK_QUERY = { scope: 'assigned', status: 'open', limit: 4 };

/** Collects all that the Workbench shows, so that it loads in one call. */
export function createWorkbenchService({ clock, services }) {
  function getWorkbench(user, enterpriseId, query) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const workSchedule = services.workSchedules.getSchedule(enterpriseId, user.id);
    const timeZone = query.timeZone ?? workSchedule.timeZone;
    const today = getZonedDate(clock.now(), timeZone);
    const tomorrow = addDaysToDate(today, 1);
    const attendance = services.punches.getToday(user, enterpriseId);
    const { openCount, overdueCount } = services.taskLists.countOpenTasks(enterpriseId, user.id);
    const nextMidnight = getZonedInstant(tomorrow, '00:00', timeZone);
    const scheduleQuery = { firstDate: today, lastDate: tomorrow, timeZone };
    return {
      attendance,
      missingPunch: services.missingPunches.findMissingPunch(enterpriseId, workSchedule, attendance.workDay),
      pendingApprovalCount: services.approvals.countPendingApprovals(enterpriseId, user.id),
      openTaskCount: openCount,
      overdueTaskCount: overdueCount,
      nextTasks: services.taskLists.listTasks(user, enterpriseId, NEXT_TASK_QUERY).items,
      schedule: services.schedule.listEntries(user, enterpriseId, scheduleQuery).items,
      setup: role === 'admin' ? services.setup.getProgress(enterpriseId) : null,
      expiresAt: toIso(Math.min(nextMidnight, getWorkDayEnd(workSchedule, attendance.workDay))),
    };
  }

  return { getWorkbench };
}
