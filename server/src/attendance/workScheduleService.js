import { shiftSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { DEFAULT_SHIFT } from '@daybench/rules/attendance/workSchedule';
import { getZonedDate } from '@daybench/rules/time';
import { parseInput } from '../platform/errors.js';
import { createWorkScheduleStore } from './workScheduleStore.js';

export function createWorkScheduleService({ database, clock, services }) {
  const store = createWorkScheduleStore(database);

  /** Hours are versioned by date, so that a change never rewrites earlier days. */
  function saveHoursFromToday(enterpriseId, shift) {
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    store.savePeriod({ ...shift, enterpriseId, effectiveDate: getZonedDate(clock.now(), timeZone) });
  }

  function getCurrentHours(enterpriseId) {
    const { effectiveDate, ...shift } = store.listPeriods(enterpriseId).at(-1);
    return shift;
  }

  /** Applies the shift fields among `changes`, and ignores the others. */
  function updateHours(user, enterpriseId, changes) {
    services.members.requireAdmin(user, enterpriseId);
    if (!Object.keys(DEFAULT_SHIFT).some((field) => field in changes)) return;
    saveHoursFromToday(
      enterpriseId,
      parseInput(shiftSchema, { ...getCurrentHours(enterpriseId), ...changes }),
    );
  }

  /** Returns the work schedule of the member `userId`; see rules/attendance/workSchedule.js. */
  function getSchedule(enterpriseId, userId) {
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    return {
      userId,
      timeZone,
      periods: store.listPeriods(enterpriseId),
      calendar: store.getCalendar(enterpriseId),
    };
  }

  function viewOwnSchedule(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return getSchedule(enterpriseId, user.id);
  }

  function setCalendarDay(user, enterpriseId, date, working) {
    services.members.requireAdmin(user, enterpriseId);
    store.saveCalendarDay(enterpriseId, date, working);
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
    return { date, working };
  }

  return {
    createDefaultHours: (enterpriseId) => saveHoursFromToday(enterpriseId, DEFAULT_SHIFT),
    getCurrentHours,
    updateHours,
    getSchedule,
    viewOwnSchedule,
    setCalendarDay,
  };
}
