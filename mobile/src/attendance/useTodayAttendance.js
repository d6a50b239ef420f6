import { getTodayAttendance } from '../api/attendanceApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export function useTodayAttendance() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['attendance', 'today'],
    load: () => getTodayAttendance(enterprise.id),
    refreshOn: ['punch.new', 'request.updated', 'enterprise.updated'],
  });
}
