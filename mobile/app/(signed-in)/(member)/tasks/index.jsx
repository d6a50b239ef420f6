import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TaskRow } from '../../../../src/components/tasks/TaskRow';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { useTasks } from '../../../../src/tasks/useTasks';

const openTaskForm = () => router.push('/tasks/new');

export default function TaskListScreen() {
  const { t } = useTranslation();
  const tasks = useTasks();
  return (
    <Screen
      title={t('tasks.title')}
      actions={<IconAction isFilled icon="plus" label={t('tasks.new')} onPress={openTaskForm} />}
    >
      <ResourceList
        resource={tasks}
        renderItem={(task) => <TaskRow task={task} />}
        empty={{
          icon: 'checkbox-marked-circle-outline',
          message: t('tasks.empty'),
          actionLabel: t('tasks.create'),
          onAction: openTaskForm,
        }}
      />
    </Screen>
  );
}
