import { getWorkDay, isWorkingDay } from '@daybench/rules/attendance/workSchedule';
import { getHalfDayInterval, toHalfDay } from '@daybench/rules/requests/leaveHalfDays';
import { addDaysToDate, toIso } from '@daybench/rules/time';

/** Proposes the whole of the next working day. */
export function getDefaultLeaveValues({ schedule, approvers }, now) {
  let date = addDaysToDate(getWorkDay(schedule, now), 1);
  while (!isWorkingDay(schedule, date)) date = addDaysToDate(date, 1);
  return {
    subtype: 'annual',
    start: toHalfDay(date, 1),
    end: toHalfDay(date, 2),
    reason: '',
    approverIds: approvers,
  };
}

export function toLeaveInput({ start, end, approverIds, ...values }, schedule) {
  return {
    ...values,
    type: 'leave',
    start: toIso(getHalfDayInterval(schedule, start).start),
    end: toIso(getHalfDayInterval(schedule, end).end),
    approverIds: approverIds.map((approver) => approver.userId),
  };
}
