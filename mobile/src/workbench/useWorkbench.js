import { getWorkbench } from '../api/workbenchApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export function useWorkbench() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['workbench'],
    load: () => getWorkbench(enterprise.id),
    refreshOn: ['punch.new', 'request.updated', 'task.updated', 'enterprise.updated'],
  });
}
