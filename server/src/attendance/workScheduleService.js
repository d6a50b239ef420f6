import { shiftSchema } from '@daybench/rules/attendance/attendanceSchemas';
import {
  buildMemberPeriods,
  DEFAULT_ASSIGNMENT,
  STANDARD_SHIFT_ID,
} from '@daybench/rules/attendance/memberPeriods';
import { DEFAULT_SHIFT } from '@daybench/rules/attendance/workSchedule';
import { getZonedDate } from '@daybench/rules/time';
import { parseInput } from '../platform/errors.js';
import { createWorkScheduleStore } from './workScheduleStore.js';

/** Hours and assignments are versioned by date, so that a change never rewrites earlier days. */
export function createWorkScheduleService({ database, clock, services }) {
  const store = createWorkScheduleStore(database);

  function getCurrentDate(enterpriseId) {
    return getZonedDate(clock.now(), services.enterprises.getEnterprise(enterpriseId).timeZone);
  }

  function saveHoursFromToday(enterpriseId, shiftId, hours) {
    store.saveHours({ ...hours, enterpriseId, shiftId, effectiveDate: getCurrentDate(enterpriseId) });
  }

  /** `changes` holds `shiftId` or `isExempt`. */
  function saveAssignmentsFromToday(enterpriseId, userIds, changes) {
    const effectiveDate = getCurrentDate(enterpriseId);
    for (const userId of userIds) {
      const assignment = store.listAssignments(enterpriseId, userId).at(-1) ?? DEFAULT_ASSIGNMENT;
      store.saveAssignment({ ...assignment, ...changes, enterpriseId, userId, effectiveDate });
    }
  }

  function getCurrentHours(enterpriseId, shiftId = STANDARD_SHIFT_ID) {
    const { effectiveDate, ...hours } = store.listHours(enterpriseId, shiftId).at(-1);
    return hours;
  }

  /** Applies the shift fields among `changes`, and ignores the others. */
  function updateHours(user, enterpriseId, changes) {
    services.members.requireAdmin(user, enterpriseId);
    if (!Object.keys(DEFAULT_SHIFT).some((field) => field in changes)) return;
    const hours = parseInput(shiftSchema, { ...getCurrentHours(enterpriseId), ...changes });
    saveHoursFromToday(enterpriseId, STANDARD_SHIFT_ID, hours);
    services.setup.confirmStep(user, enterpriseId, 'hours');
  }

  /**
   * Returns a function from a user id to that member's work schedule; see rules/attendance/workSchedule.js.
   * Members who were never assigned share one schedule object.
   */
  function loadSchedules(enterpriseId) {
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const calendar = store.getCalendar(enterpriseId);
    const hoursByShiftId = new Map();
    let standardSchedule;

    function buildSchedule(assignments) {
      for (const shiftId of [STANDARD_SHIFT_ID, ...assignments.map((assignment) => assignment.shiftId)]) {
        if (!hoursByShiftId.has(shiftId)) hoursByShiftId.set(shiftId, store.listHours(enterpriseId, shiftId));
      }
      return { timeZone, calendar, periods: buildMemberPeriods(hoursByShiftId, assignments) };
    }

    return (userId) => {
      const assignments = store.listAssignments(enterpriseId, userId);
      if (assignments.length > 0) return buildSchedule(assignments);
      standardSchedule ??= buildSchedule([]);
      return standardSchedule;
    };
  }

  function getSchedule(enterpriseId, userId) {
    return { userId, ...loadSchedules(enterpriseId)(userId) };
  }

  function viewOwnSchedule(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return getSchedule(enterpriseId, user.id);
  }

  /** A null `working` removes the mark, so that each shift's weekdays apply to `date` again. */
  function setCalendarDay(user, enterpriseId, date, working) {
    services.members.requireAdmin(user, enterpriseId);
    if (working === null) store.deleteCalendarDay(enterpriseId, date);
    else store.saveCalendarDay(enterpriseId, date, working);
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    return { date, working };
  }

  return {
    createDefaultHours: (enterpriseId) => saveHoursFromToday(enterpriseId, STANDARD_SHIFT_ID, DEFAULT_SHIFT),
    saveHoursFromToday,
    saveAssignmentsFromToday,
    getCurrentDate,
    getCurrentHours,
    updateHours,
    loadSchedules,
    getSchedule,
    viewOwnSchedule,
    setCalendarDay,
  };
}
