import { useTranslation } from 'react-i18next';
import { updateTask } from '../api/taskListApi';
import { useSubmit } from '../data/useSubmit';
import { showSuccessToast } from '../feedback/toasts';

/** A useSubmit that completes the given task, or reopens it if it is done. */
export function useTaskToggle() {
  const { t } = useTranslation();
  return useSubmit((task) => updateTask(task.id, { status: task.status === 'done' ? 'todo' : 'done' }), {
    getTarget: (task) => task.id,
    onSuccess: ({ status, title }) =>
      showSuccessToast(status === 'done' ? t('tasks.completed', { title }) : t('tasks.reopened', { title })),
  });
}
