import {
  findHalfDayRange,
  getDateHalfDayRange,
  includesHalfDay,
  listLeaveYears,
  listWorkingHalfDays,
  parseHalfDay,
} from '@daybench/rules/requests/leaveHalfDays';
import { FieldError } from '../platform/errors.js';
import { createLeaveStore } from './leaveStore.js';

const MAX_LISTED_ABSENCES = 20;

export function createLeaveService({ database, services }) {
  const store = createLeaveStore(database);

  const getRequesterSchedule = (request) =>
    services.workSchedules.getSchedule(request.enterpriseId, request.requesterId);

  function deriveFields(request) {
    const range = findHalfDayRange(getRequesterSchedule(request), request.start, request.end);
    if (!range) throw new FieldError('end', 'leaveHasNoWorkingTime');
    return range;
  }

  function assertSubmittable(request) {
    const halfDays = listWorkingHalfDays(getRequesterSchedule(request), request);
    if (halfDays.length === 0) throw new FieldError('end', 'leaveHasNoWorkingTime');
    const existingLeave = store.listActiveLeave(request);
    const conflict = halfDays.find((halfDay) =>
      existingLeave.some((leave) => includesHalfDay(leave, halfDay)),
    );
    if (conflict) throw new FieldError('start', 'leaveOverlaps', { date: parseHalfDay(conflict).date });
  }

  /**
   * Returns `{ id, userId, subtype, firstHalfDay, lastHalfDay, approverNames }` for each approved leave that
   * touches the dates, of `userId` or, when it is omitted, of everyone. Checks no access.
   */
  function listApprovedLeave({ enterpriseId, userId, firstDate, lastDate }) {
    return store.listApprovedLeave({ enterpriseId, userId, ...getDateHalfDayRange(firstDate, lastDate) });
  }

  /** What informs the decision on pending leave: the allowance that remains, and who else is away. */
  function getDecisionContext(user, request) {
    const balances = listLeaveYears(getRequesterSchedule(request), request).flatMap(({ year, days }) =>
      services.allowances
        .listMemberBalances(request.enterpriseId, request.requesterId, year)
        .filter((balance) => balance.subtype === request.subtype)
        .map((balance) => ({
          ...balance,
          year,
          requestedDays: days,
          pendingDays: balance.pendingDays - days,
        })),
    );
    if (user.id === request.requesterId) return { balances };

    const { role } = services.members.requireMember(user, request.enterpriseId);
    const absences = store.listAbsences({ ...request, viewerId: user.id, viewerRole: role });
    return { balances, absences: absences.slice(0, MAX_LISTED_ABSENCES), absenceCount: absences.length };
  }

  return { deriveFields, assertSubmittable, listApprovedLeave, getDecisionContext };
}
