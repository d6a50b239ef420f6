import { evaluateDay } from '@daybench/rules/attendance/attendanceDay';
import { planWorkDay } from '@daybench/rules/attendance/workDaySummary';
import { getWorkDay } from '@daybench/rules/attendance/workSchedule';
import { groupBy } from '@daybench/rules/groupBy';
import { addDaysToDate, listDates, toEpochMs } from '@daybench/rules/time';
import { iterateInTimeSlices } from '../platform/timeSlices.js';
import { createPunchStore } from './punchStore.js';

function toMembership({ joinedAt, leftAt }) {
  return { start: toEpochMs(joinedAt), end: leftAt ? toEpochMs(leftAt) : Infinity };
}

function sumHoursOnDate(overtime, date) {
  return overtime.reduce((sum, request) => sum + (request.date === date ? request.hours : 0), 0);
}

/** Joins schedules, punches and requests into evaluated days. Checks no access. */
export function createAttendanceDayService({ database, clock, services }) {
  const store = createPunchStore(database);

  /** Returns a function from a user id to the plans of the dates, which people with the same hours share. */
  function loadPlans({ enterpriseId, firstDate, lastDate }) {
    const getSchedule = services.workSchedules.loadSchedules(enterpriseId);
    const dates = listDates(firstDate, lastDate);
    const plansByPeriods = new Map();
    return (userId) => {
      const schedule = getSchedule(userId);
      const periodsKey = JSON.stringify(schedule.periods);
      const plans = plansByPeriods.get(periodsKey) ?? dates.map((date) => planWorkDay(schedule, date));
      plansByPeriods.set(periodsKey, plans);
      return plans;
    };
  }

  function listUserIds({ enterpriseId, userId }) {
    return userId ? [userId] : services.members.listPresentAndFormerIds(enterpriseId);
  }

  /**
   * Yields `{ person, days, overtime }` for the member `filter.userId` or, without one, for every member and leaver.
   * `userIds` narrows that to a page.
   * One person's days are built at a time, and other calls run in between, so a large enterprise delays nobody.
   */
  async function* evaluateMembers(filter, { userIds, hasPunchDetails = false } = {}) {
    const getPlans = loadPlans(filter);
    const listPunches = hasPunchDetails ? store.listMemberPunches : store.listMemberPunchTimes;
    const firstPunchInstant = store.findFirstPunchInstant(filter.enterpriseId);
    const firstPunchTime = firstPunchInstant ? toEpochMs(firstPunchInstant) : Infinity;
    const now = clock.now();

    for await (const userId of iterateInTimeSlices(userIds ?? listUserIds(filter))) {
      const person = services.members.findMemberHistory(filter.enterpriseId, userId);
      if (!person) continue;
      const personFilter = { ...filter, userId };
      const punchesByDate = groupBy(listPunches(personFilter), ({ workDay }) => workDay);
      const leaveRanges = services.leave.listApprovedLeave(personFilter);
      const overtime = services.overtime.listApprovedOvertime(personFilter);
      const memberships = person.periods.map(toMembership);
      const days = getPlans(userId).map((plan) => {
        const punches = punchesByDate.get(plan.date) ?? [];
        const overtimeHours = sumHoursOnDate(overtime, plan.date);
        return evaluateDay({ plan, punches, leaveRanges, overtimeHours, memberships, firstPunchTime, now });
      });
      yield { person, days, overtime };
    }
  }

  /** Returns `{ id, userId, at, kind, date }` for each pending correction whose work day `date` is in the range. */
  function listPendingCorrections({ firstDate, lastDate, ...filter }) {
    const getSchedule = services.workSchedules.loadSchedules(filter.enterpriseId);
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
