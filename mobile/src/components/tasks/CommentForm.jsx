import { taskCommentSchema } from '@daybench/rules/tasks/taskSchemas';
import { useTranslation } from 'react-i18next';
import { postTaskComment } from '../../api/taskListApi';
import { useServerForm } from '../../data/useServerForm';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { SubmitError } from '../ui/SubmitError';

const EMPTY_VALUES = { comment: '' };

export function CommentForm({ taskId }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: taskCommentSchema,
    defaultValues: EMPTY_VALUES,
    action: (input) => postTaskComment(taskId, input),
    onSuccess: () => form.reset(EMPTY_VALUES),
  });
  useDiscardConfirmation(form);

  return (
    <>
      <FormField form={form} name="comment" label={t('tasks.comment')} multiline />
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
