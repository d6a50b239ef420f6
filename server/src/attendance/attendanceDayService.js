import { evaluateDay } from '@daybench/rules/attendance/attendanceDay';
import { planWorkDay } from '@daybench/rules/attendance/workDaySummary';
import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { groupBy } from '@daybench/rules/groupBy';
import { addDaysToDate, listDates, toEpochMs } from '@daybench/rules/time';
import { createPunchStore } from './punchStore.js';

const groupByUserId = (records) => groupBy(records, ({ userId }) => userId);

function toMembership({ joinedAt, leftAt }) {
  return { start: toEpochMs(joinedAt), end: leftAt ? toEpochMs(leftAt) : Infinity };
}

function sumHoursOnDate(overtime, date) {
  return overtime.reduce((sum, request) => sum + (request.date === date ? request.hours : 0), 0);
}

/** Joins schedules, punches and requests into evaluated days. Checks no access. */
export function createAttendanceDayService({ database, clock, services }) {
  const store = createPunchStore(database);

  /** Returns a function from a user id to the plans of the dates, which are built once for each schedule. */
  function loadPlans({ enterpriseId, userId: onlyUserId, firstDate, lastDate }) {
    const getSchedule = services.workSchedules.loadSchedules(enterpriseId, onlyUserId);
    const dates = listDates(firstDate, lastDate);
    const plansBySchedule = new WeakMap();
    return (userId) => {
      const schedule = getSchedule(userId);
      const plans = plansBySchedule.get(schedule) ?? dates.map((date) => planWorkDay(schedule, date));
      plansBySchedule.set(schedule, plans);
      return plans;
    };
  }

  /**
   * Yields `{ person, days }` for the member `filter.userId` or, without one, for every member and leaver.
   * `people`, entries of `listMemberHistory`, narrows that to a page.
   * One person's days are built at a time, so that time and memory grow linearly with the enterprise.
   */
  function* evaluateMembers(filter, { people, hasPunchDetails = false } = {}) {
    const getPlans = loadPlans(filter);
    const listPunches = hasPunchDetails ? store.listMemberPunches : store.listMemberPunchTimes;
    const leaveByUserId = groupByUserId(services.leave.listApprovedLeave(filter));
    const overtimeByUserId = groupByUserId(services.overtime.listApprovedOvertime(filter));
    const firstPunchInstant = store.findFirstPunchInstant(filter.enterpriseId);
    const firstPunchTime = firstPunchInstant ? toEpochMs(firstPunchInstant) : Infinity;
    const now = clock.now();

    for (const person of people ?? services.members.listMemberHistory(filter.enterpriseId, filter.userId)) {
      const { userId } = person;
      const punchesByDate = groupBy(listPunches({ ...filter, userId }), ({ workDay }) => workDay);
      const leaveRanges = leaveByUserId.get(userId) ?? [];
      const overtime = overtimeByUserId.get(userId) ?? [];
      const memberships = person.periods.map(toMembership);
      const days = getPlans(userId).map((plan) => {
        const punches = punchesByDate.get(plan.date) ?? [];
        const overtimeHours = sumHoursOnDate(overtime, plan.date);
        return evaluateDay({ plan, punches, leaveRanges, overtimeHours, memberships, firstPunchTime, now });
      });
      yield { person, days };
    }
  }

  /** Returns `{ id, userId, at, kind, date }` for each pending correction whose work day `date` is in the range. */
  function listPendingCorrections({ firstDate, lastDate, ...filter }) {
    const getSchedule = services.workSchedules.loadSchedules(filter.enterpriseId, filter.userId);
    // A work day reaches into the calendar dates beside it.
    return services.corrections
      .listPendingCorrections({
        ...filter,
        firstDate: addDaysToDate(firstDate, -1),
        lastDate: addDaysToDate(lastDate, 1),
      })
      .map((correction) => ({
        ...correction,
        date: getWorkDay(getSchedule(correction.userId), correction.at),
      }))
      .filter(({ date }) => firstDate <= date && date <= lastDate);
  }

  return { evaluateMembers, listPendingCorrections };
}
