import { getTask, listTaskActivity, listTasks } from '../api/taskListApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['task.updated', 'enterprise.updated'];

/** `status` is a task status, or 'all'. */
export function useTasks({ scope, status, searchText }) {
  const enterprise = useEnterprise();
  const query = { scope, status: status === 'all' ? undefined : status, q: searchText };
  return useResource({
    key: ['tasks', scope, status, searchText],
    load: ({ cursor }) => listTasks(enterprise.id, { ...query, cursor }),
    refreshOn,
    isTransient: searchText !== '',
  });
}

export function useTask(taskId, options) {
  return useResource({ key: ['task', taskId], load: () => getTask(taskId), refreshOn, ...options });
}

export function useTaskActivity(taskId) {
  return useResource({
    key: ['taskActivity', taskId],
    load: (page) => listTaskActivity(taskId, page),
    refreshOn,
  });
}
