import { TASK_SCOPES, TASK_STATUSES } from '@daybench/rules/tasks/taskSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TaskDetail } from '../../../../src/components/tasks/TaskDetail';
import { TaskRow } from '../../../../src/components/tasks/TaskRow';
import { ChoiceChips } from '../../../../src/components/ui/ChoiceChips';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SearchField } from '../../../../src/components/ui/SearchField';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';
import { SplitView } from '../../../../src/components/ui/SplitView';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useDebouncedValue } from '../../../../src/data/useDebouncedValue';
import { useIsWide } from '../../../../src/navigation/useIsWide';
import { useTasks } from '../../../../src/tasks/taskResources';
import { useTaskToggle } from '../../../../src/tasks/useTaskToggle';
import { SPACING } from '../../../../src/theme/tokens';

const TASK_ICON = 'checkbox-marked-circle-outline';

const openTaskForm = () => router.push('/tasks/new');

export default function TaskListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isWide = useIsWide();
  const [scope, setScope] = useState(TASK_SCOPES.includes(params.scope) ? params.scope : 'all');
  const [status, setStatus] = useState('all');
  const [typedText, setTypedText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const searchText = useDebouncedValue(typedText.trim());
  const tasks = useTasks({ scope, status, searchText });
  const toggle = useTaskToggle();
  const openTask = (id) => (isWide ? setSelectedId(id) : router.push(`/tasks/${id}`));
  const emptyState =
    status === 'all' && searchText === ''
      ? { icon: TASK_ICON, message: t('tasks.empty'), actionLabel: t('tasks.create'), onAction: openTaskForm }
      : { icon: 'magnify', message: t('tasks.noMatch') };

  const filters = (
    <View style={styles.filters}>
      <SearchField label={t('tasks.search')} value={typedText} onChange={setTypedText} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <ChoiceChips
          options={['all', ...TASK_STATUSES].map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </ScrollView>
      <SubmitError submission={toggle} />
    </View>
  );
  const list = (
    <>
      <SegmentedTabs
        options={TASK_SCOPES.map((value) => ({ value, label: t(`tasks.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <ResourceList
        resource={tasks}
        header={filters}
        renderItem={(task) => (
          <TaskRow
            task={task}
            isSelected={isWide && task.id === selectedId}
            onPress={() => openTask(task.id)}
            onToggle={() => toggle.submit(task)}
          />
        )}
        empty={emptyState}
      />
    </>
  );

  return (
    <Screen
      isFullWidth
      title={t('tasks.title')}
      actions={<IconAction isFilled icon="plus" label={t('tasks.new')} onPress={openTaskForm} />}
    >
      <SplitView
        list={list}
        detail={
          selectedId && (
            <TaskDetail key={selectedId} taskId={selectedId} onDeleted={() => setSelectedId(null)} />
          )
        }
        emptyDetail={{ icon: TASK_ICON, message: t('tasks.chooseOne') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
