import {
  countLeaveDays,
  findHalfDayRange,
  includesHalfDay,
  listWorkingHalfDays,
  parseHalfDay,
  toHalfDay,
} from '@daybench/rules/requests/leaveHalfDays';
import { FieldError } from '../platform/errors.js';
import { createLeaveStore } from './leaveStore.js';

export function createLeaveService({ database, services }) {
  const store = createLeaveStore(database);

  /** Returns the half-day range of new leave. Throws if it counts no working time or overlaps other leave. */
  function resolveLeaveRange(enterpriseId, userId, { start, end }) {
    const schedule = services.workSchedules.getSchedule(enterpriseId, userId);
    const range = findHalfDayRange(schedule, start, end);
    const halfDays = range ? listWorkingHalfDays(schedule, range) : [];
    if (halfDays.length === 0) throw new FieldError('end', 'leaveHasNoWorkingTime');

    const existingLeave = store.listActiveLeave({ enterpriseId, userId, ...range });
    const conflict = halfDays.find((halfDay) =>
      existingLeave.some((leave) => includesHalfDay(leave, halfDay)),
    );
    if (conflict) throw new FieldError('start', 'leaveOverlaps', { date: parseHalfDay(conflict).date });
    return range;
  }

  /** Counted on every read, because an admin can later mark a date off or working. */
  function countDays(request) {
    return countLeaveDays(
      services.workSchedules.getSchedule(request.enterpriseId, request.requesterId),
      request,
    );
  }

  /**
   * Returns `{ id, userId, subtype, firstHalfDay, lastHalfDay }` for each approved leave that touches the dates,
   * of `userId` or, when it is omitted, of everyone. Checks no access.
   */
  function listApprovedLeave({ enterpriseId, userId, firstDate, lastDate }) {
    const range = { firstHalfDay: toHalfDay(firstDate, 1), lastHalfDay: toHalfDay(lastDate, 2) };
    return store
      .listActiveLeave({ enterpriseId, userId, ...range })
      .filter((leave) => leave.status === 'approved');
  }

  return { resolveLeaveRange, countDays, listApprovedLeave };
}
