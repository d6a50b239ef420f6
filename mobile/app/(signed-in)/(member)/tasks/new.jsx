import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createTask } from '../../../../src/api/taskListApi';
import { TaskForm } from '../../../../src/components/tasks/TaskForm';
import { Screen } from '../../../../src/components/ui/Screen';
import { showSuccessToast } from '../../../../src/feedback/toasts';
import { goBack } from '../../../../src/navigation/navigationActions';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';

export default function NewTaskScreen() {
  const { t } = useTranslation();
  const { title, description } = useLocalSearchParams();
  const user = useCurrentUser();
  const enterprise = useEnterprise();

  function handleSaved() {
    showSuccessToast(t('tasks.created'));
    goBack('/tasks');
  }

  return (
    <Screen title={t('tasks.new')}>
      <TaskForm
        task={{ title, description, assigneeId: user.id, assigneeName: user.name }}
        submitLabel={t('common.create')}
        saveTask={(input) => createTask(enterprise.id, input)}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
