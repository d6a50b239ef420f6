import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTaskToggle } from '../../tasks/useTaskToggle';
import { TaskRow } from '../tasks/TaskRow';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

export function NextTasksPanel({ tasks }) {
  const { t } = useTranslation();
  const toggle = useTaskToggle();
  if (tasks.length === 0) return null;
  return (
    <>
      <Panel isList title={t('workbench.nextTasks')}>
        {tasks.map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            onPress={() => router.push(`/tasks/${task.id}`)}
            onToggle={() => toggle.submit(task)}
          />
        ))}
      </Panel>
      <SubmitError submission={toggle} />
    </>
  );
}
