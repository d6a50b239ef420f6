import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateTask } from '../../../../../src/api/taskListApi';
import { TaskForm } from '../../../../../src/components/tasks/TaskForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { goBack } from '../../../../../src/navigation/navigationActions';
import { useTask } from '../../../../../src/tasks/taskResources';

export default function EditTaskScreen() {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams();
  const resource = useTask(taskId, { needsFreshData: true });
  return (
    <Screen title={t('tasks.edit')}>
      <ResourceContent resource={resource}>
        {(task) => (
          <TaskForm
            task={task}
            submitLabel={t('common.save')}
            saveTask={(input) => updateTask(taskId, input)}
            onSaved={() => goBack(`/tasks/${taskId}`)}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
