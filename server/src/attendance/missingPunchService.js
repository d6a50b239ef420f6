import { findMissingKind } from '@daybench/rules/attendance/attendanceDay';
import { suggestCorrection } from '@daybench/rules/attendance/correctionSuggestion';
import { planWorkDay, summarizeWorkDay } from '@daybench/rules/attendance/workDaySummary';
import { groupBy } from '@daybench/rules/groupBy';
import { addDaysToDate, toIso } from '@daybench/rules/time';
import { createPunchStore } from './punchStore.js';

const RECENT_DAY_COUNT = 7;

/** Finds the forgotten punch that the Workbench offers to correct. Checks no access. */
export function createMissingPunchService({ database, services }) {
  const store = createPunchStore(database);

  /** Returns `{ date, kind, at }` for the latest one before `workDay`, where `at` is when it was due, or null. */
  function findMissingPunch(enterpriseId, schedule, workDay) {
    const member = { enterpriseId, userId: schedule.userId };
    const recentPunches = store.listMemberPunchTimes({
      ...member,
      firstDate: addDaysToDate(workDay, -RECENT_DAY_COUNT),
      lastDate: addDaysToDate(workDay, -1),
    });
    for (const [date, punches] of [...groupBy(recentPunches, (punch) => punch.workDay)].reverse()) {
      const plan = planWorkDay(schedule, date);
      const filter = { ...member, firstDate: date, lastDate: date };
      const summary = summarizeWorkDay(plan, punches, services.leave.listApprovedLeave(filter));
      const missingKind = findMissingKind(plan, summary, true);
      if (!missingKind) continue;
      const correction = suggestCorrection({
        missingKind,
        expected: summary.expected,
        shift: plan.bounds,
        pendingCorrections: services.attendanceDays.listPendingCorrections(filter),
      });
      if (correction) return { date, kind: correction.kind, at: toIso(correction.at) };
    }
    return null;
  }

  return { findMissingPunch };
}
