import { canEditTask } from '@daybench/rules/tasks/taskRules';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteTask, updateTask } from '../../api/taskListApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useSubmit } from '../../data/useSubmit';
import { useMarkRecordRead } from '../../notifications/useMarkRecordRead';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { useTask, useTaskActivity } from '../../tasks/taskResources';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { ResourceContent } from '../ui/ResourceContent';
import { ResourceView } from '../ui/ResourceView';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { ChecklistItemRow } from './ChecklistItemRow';
import { CommentForm } from './CommentForm';
import { TaskStatusActions } from './TaskStatusActions';
import { TaskSummary } from './TaskSummary';
import { TaskTimeline } from './TaskTimeline';

export function TaskDetail({ taskId, onDeleted }) {
  const { t } = useTranslation();
  const member = { userId: useCurrentUser().id, role: useEnterprise().role };
  const resource = useTask(taskId);
  const activity = useTaskActivity(taskId);
  useMarkRecordRead(`/tasks/${taskId}`);
  const statusChange = useSubmit((status) => updateTask(taskId, { status }), { onSuccess: resource.setData });
  const deletion = useConfirmedSubmit(() => deleteTask(taskId), { onSuccess: onDeleted });

  const question = {
    title: t('tasks.deleteTitle'),
    message: t('tasks.deleteWarning'),
    confirmLabel: t('common.delete'),
  };

  const menuItems = [
    {
      label: t('tasks.editOrReassign'),
      icon: 'pencil-outline',
      onPress: () => router.push(`/tasks/${taskId}/edit`),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deletion.confirm(question),
    },
  ];

  function renderFooter({ status }) {
    return (
      <>
        <SubmitError submission={deletion} />
        <SubmitError submission={statusChange} />
        <TaskStatusActions
          status={status}
          isBusy={statusChange.isSubmitting}
          onChange={statusChange.submit}
        />
      </>
    );
  }

  function renderChecklist(items) {
    const progress = `${items.filter((item) => item.isDone).length}/${items.length}`;
    return (
      <Panel isList title={t('tasks.fields.checklist')} action={<AppText tone="neutral">{progress}</AppText>}>
        {items.map((item) => (
          <ChecklistItemRow key={item.id} taskId={taskId} item={item} onTaskChange={resource.setData} />
        ))}
      </Panel>
    );
  }

  return (
    <ResourceContent resource={resource}>
      {(task) => (
        <ScrollContent
          footer={renderFooter(task)}
          onRefresh={() => Promise.all([resource.reload(), activity.reload()])}
        >
          <TaskSummary task={task} menuItems={canEditTask(task, member) ? menuItems : []} />
          {task.checklist.length > 0 && renderChecklist(task.checklist)}
          <Panel title={t('tasks.activity')}>
            <ResourceView resource={activity}>
              {() => <TaskTimeline task={task} activity={activity} />}
            </ResourceView>
            <CommentForm taskId={taskId} />
          </Panel>
        </ScrollContent>
      )}
    </ResourceContent>
  );
}
