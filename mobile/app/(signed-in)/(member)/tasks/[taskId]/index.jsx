import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TaskDetail } from '../../../../../src/components/tasks/TaskDetail';
import { Screen } from '../../../../../src/components/ui/Screen';
import { goBack } from '../../../../../src/navigation/navigationActions';

export default function TaskScreen() {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams();
  return (
    <Screen title={t('tasks.detailTitle')}>
      <TaskDetail key={taskId} taskId={taskId} onDeleted={() => goBack('/tasks')} />
    </Screen>
  );
}
