import { listTasks } from '../api/taskListApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export function useTasks() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['tasks'],
    load: (page) => listTasks(enterprise.id, page),
    refreshOn: ['task.updated'],
  });
}
