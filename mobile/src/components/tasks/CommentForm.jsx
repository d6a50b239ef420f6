import { taskCommentSchema } from '@daybench/rules/tasks/taskSchemas';
import { useTranslation } from 'react-i18next';
import { postTaskComment } from '../../api/taskListApi';
import { useServerForm } from '../../data/useServerForm';
import { onSessionEnd } from '../../session/sessionLifecycle';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { SubmitError } from '../ui/SubmitError';

// An unsent comment is still there after a look at another task.
const draftsByTaskId = new Map();
onSessionEnd(() => draftsByTaskId.clear());

export function CommentForm({ taskId }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: taskCommentSchema,
    defaultValues: { comment: draftsByTaskId.get(taskId) ?? '' },
    action: (input) => postTaskComment(taskId, input),
    onSuccess: () => {
      draftsByTaskId.delete(taskId);
      form.reset({ comment: '' });
    },
  });

  return (
    <>
      <FormField
        form={form}
        name="comment"
        label={t('tasks.comment')}
        multiline
        onChange={(text) => draftsByTaskId.set(taskId, text)}
      />
      <SubmitError submission={form} />
      <ActionButton
        variant="secondary"
        icon="send-outline"
        label={t('tasks.sendComment')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
