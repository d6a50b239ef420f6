import { MAX_SHIFT_COUNT } from '@daybench/rules/attendance/attendanceSchemas';
import { STANDARD_SHIFT_ID } from '@daybench/rules/attendance/memberPeriods';
import { FieldError, NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createShiftStore } from './shiftStore.js';

function toActivePeople(assignments) {
  return assignments
    .filter(({ isActive }) => isActive)
    .map(({ userId, name, avatarUrl }) => ({ userId, name, avatarUrl }));
}

/** Shifts other than the enterprise's standard hours, who is on them, and who is exempt from punching. */
export function createShiftService({ database, services }) {
  const store = createShiftStore(database);

  function addDetails(shift) {
    return {
      ...shift,
      ...services.workSchedules.getCurrentHours(shift.enterpriseId, shift.id),
      members: toActivePeople(store.listShiftMembers(shift)),
    };
  }

  function requireShift(user, shiftId) {
    const shift = store.findShift(shiftId);
    if (!shift) throw new NotFoundError();
    services.members.requireMember(user, shift.enterpriseId);
    return shift;
  }

  /** Applies `exit` to `previousMembers`, and then `entry` to `memberIds`. */
  function replaceMembers(enterpriseId, memberIds, { previousMembers, entry, exit }) {
    services.members.assertActiveMembers(enterpriseId, memberIds, 'memberIds');
    const previousIds = previousMembers.map(({ userId }) => userId);
    services.workSchedules.saveAssignmentsFromToday(enterpriseId, previousIds, exit);
    services.workSchedules.saveAssignmentsFromToday(enterpriseId, memberIds, entry);
    services.enterprises.publishEnterpriseUpdate(enterpriseId);
  }

  function replaceShiftMembers({ id, enterpriseId }, memberIds) {
    replaceMembers(enterpriseId, memberIds, {
      previousMembers: store.listShiftMembers({ id, enterpriseId }),
      entry: { shiftId: id },
      exit: { shiftId: STANDARD_SHIFT_ID },
    });
  }

  function saveShift({ id, enterpriseId }, { name, memberIds, ...hours }) {
    const sameNameShift = store.findShiftByName(enterpriseId, name);
    if (sameNameShift && sameNameShift.id !== id) throw new FieldError('name', 'shiftNameTaken');
    const shift = { id, enterpriseId, name };
    store.saveShift(shift);
    services.workSchedules.saveHoursFromToday(enterpriseId, id, hours);
    replaceShiftMembers(shift, memberIds);
    return addDetails(shift);
  }

  function listShifts(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageNewestFirst(query, (page) => store.listShifts({ enterpriseId, ...page }), addDetails);
  }

  function createShift(user, enterpriseId, input) {
    services.members.requireAdmin(user, enterpriseId);
    if (store.countShifts(enterpriseId) >= MAX_SHIFT_COUNT)
      throw new FieldError('name', 'tooManyShifts', { limit: MAX_SHIFT_COUNT });
    return saveShift({ id: createId(), enterpriseId }, input);
  }

  function updateShift(user, shiftId, input) {
    const shift = requireShift(user, shiftId);
    services.members.requireAdmin(user, shift.enterpriseId);
    return saveShift(shift, input);
  }

  function deleteShift(user, shiftId) {
    const shift = requireShift(user, shiftId);
    services.members.requireAdmin(user, shift.enterpriseId);
    replaceShiftMembers(shift, []);
    store.deleteShift(shiftId);
  }

  function viewExemptMembers(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return { members: toActivePeople(store.listExemptMembers(enterpriseId)) };
  }

  function setExemptMembers(user, enterpriseId, memberIds) {
    services.members.requireAdmin(user, enterpriseId);
    replaceMembers(enterpriseId, memberIds, {
      previousMembers: store.listExemptMembers(enterpriseId),
      entry: { isExempt: true },
      exit: { isExempt: false },
    });
    return viewExemptMembers(user, enterpriseId);
  }

  return {
    viewShift: (user, shiftId) => addDetails(requireShift(user, shiftId)),
    listShifts,
    createShift,
    updateShift,
    deleteShift,
    viewExemptMembers,
    setExemptMembers,
  };
}
