import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { countOvertimeHours, getDefaultOvertimeSubtype } from '@daybench/rules/requests/overtimeHours';
import { addDaysToDate } from '@daybench/rules/time';
import { FieldError } from '../platform/errors.js';
import { createWorkDayRequestStore } from './workDayRequestStore.js';

// Overtime lasts at most 24 hours, and a later change of shift can move a work day by one more.
const OVERLAP_SEARCH_DAYS = 2;

export function createOvertimeService({ database, services }) {
  const store = createWorkDayRequestStore(database, 'overtime');

  function deriveFields({ enterpriseId, requesterId, subtype, start }) {
    const schedule = services.workSchedules.getSchedule(enterpriseId, requesterId);
    return {
      workDay: getWorkDay(schedule, start),
      subtype: subtype ?? getDefaultOvertimeSubtype(schedule, start),
    };
  }

  function assertSubmittable({ enterpriseId, requesterId, workDay, start, end }) {
    const filter = {
      enterpriseId,
      userId: requesterId,
      firstDate: addDaysToDate(workDay, -OVERLAP_SEARCH_DAYS),
      lastDate: addDaysToDate(workDay, OVERLAP_SEARCH_DAYS),
    };
    const conflict = store
      .listRequests(filter, ['pending', 'approved'])
      .find((other) => other.start < end && start < other.end);
    if (conflict) throw new FieldError('start', 'overtimeOverlaps', { date: conflict.date });
  }

  /**
   * Returns `{ id, userId, subtype, date, start, end, hours, reason, approverNames }` for `filter`, which is
   * `{ enterpriseId, userId, firstDate, lastDate }`. `date` is the work day of `start`. Checks no access.
   */
  function listApprovedOvertime(filter) {
    return store
      .listRequests(filter, ['approved'])
      .map((overtime) => ({ ...overtime, hours: countOvertimeHours(overtime) }));
  }

  return { deriveFields, assertSubmittable, listApprovedOvertime };
}
