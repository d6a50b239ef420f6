import { getAttendance } from '../api/attendanceApi';
import { getExemptMembers, getShift, getWorkSchedule, listShifts } from '../api/workScheduleApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

/** Loads the `view` of `getAttendance` for the selected enterprise. */
export function useAttendance(view, query = {}) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['attendance', view, query],
    load: ({ cursor }) => getAttendance(enterprise.id, view, { ...query, cursor }),
    refreshOn: ['punch.new', 'request.updated', 'enterprise.updated'],
  });
}

function useAttendanceRules(name, loadRules) {
  const enterprise = useEnterprise();
  return useResource({
    key: [name],
    load: () => loadRules(enterprise.id),
    refreshOn: ['enterprise.updated'],
  });
}

export const useWorkSchedule = () => useAttendanceRules('workSchedule', getWorkSchedule);
export const useShifts = () => useAttendanceRules('shifts', listShifts);
export const useExemptMembers = () => useAttendanceRules('exemptMembers', getExemptMembers);

export function useShift(shiftId) {
  return useResource({ key: ['shift', shiftId], load: () => getShift(shiftId), needsFreshData: true });
}
