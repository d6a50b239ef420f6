import { getWorkbench } from '../api/workbenchApi';
import { useResource } from '../data/useResource';
import { useDeviceStore } from '../device/deviceStore';
import { SCHEDULE_EVENT_TYPES } from '../schedule/scheduleResources';
import { useEnterprise } from '../session/sessionStore';

export function useWorkbench() {
  const enterprise = useEnterprise();
  const timeZone = useDeviceStore((state) => state.timeZone);
  return useResource({
    key: ['workbench', timeZone],
    load: () => getWorkbench(enterprise.id, { timeZone }),
    refreshOn: ['punch.new', ...SCHEDULE_EVENT_TYPES],
  });
}
