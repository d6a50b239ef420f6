import { useTranslation } from 'react-i18next';
import { postTaskComment } from '../../api/taskListApi';
import { removeSentText, saveDraft, useDraft } from '../../data/draftStore';
import { useSubmit } from '../../data/useSubmit';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';
import { TextField } from '../ui/TextField';

export function CommentForm({ taskId }) {
  const { t } = useTranslation();
  const draftId = `tasks/${taskId}`;
  const draft = useDraft(draftId);
  const sending = useSubmit((comment) => postTaskComment(taskId, { comment }), {
    onSuccess: (entry, comment) => removeSentText(draftId, comment),
  });

  return (
    <>
      <TextField
        label={t('tasks.comment')}
        multiline
        value={draft}
        error={sending.error?.fields?.comment}
        onChange={(text) => saveDraft(draftId, text)}
      />
      <SubmitError submission={sending} />
      <ActionButton
        variant="secondary"
        icon="send-outline"
        label={t('tasks.sendComment')}
        disabled={draft.trim() === ''}
        isBusy={sending.isSubmitting}
        onPress={() => sending.submit(draft)}
      />
    </>
  );
}
